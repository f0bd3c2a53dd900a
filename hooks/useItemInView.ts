import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef } from "react"

/** Items that were never drawn have guessed heights, so a far jump lands near and is corrected. */
const MOST_JUMPS = 4
/** Scroll positions are rounded to whole pixels. */
const SLACK = 0.5

function isInView<Item>(list: FlashListRef<Item>, index: number): boolean {
  const item = list.getLayout(index)
  if (!item) return true
  const top = item.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset()
  const room = Math.max(0, list.getWindowSize().height - item.height)
  return top >= -SLACK && top <= room + SLACK
}

/** A ref for a list, which brings an item (-1 for none) to its top unless it is wholly in view. */
export function useItemInView<Item>(index: number) {
  const list = useRef<FlashListRef<Item>>(null)
  useEffect(() => {
    if (index < 0) return
    let wanted = true
    async function reveal() {
      for (let jump = 0; jump < MOST_JUMPS; jump++) {
        // A row grows when it is picked, and is measured a frame later.
        await new Promise(requestAnimationFrame)
        if (!wanted || !list.current || isInView(list.current, index)) return
        await list.current.scrollToIndex({ index, animated: false })
      }
    }
    reveal()
    return () => {
      wanted = false
    }
  }, [index])
  return list
}
