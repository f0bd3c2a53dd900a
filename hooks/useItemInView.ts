import type { FlashListRef } from "@shopify/flash-list"
import { useEffect, useRef } from "react"

function reveal<Item>(list: FlashListRef<Item>, index: number): void {
  const item = list.getLayout(index)
  if (!item) return
  const top = item.y + list.getFirstItemOffset() - list.getAbsoluteLastScrollOffset()
  const room = list.getWindowSize().height - item.height
  if (top < 0 || top > room) list.scrollToIndex({ index, animated: true })
}

/** A ref for a list, which brings an item (-1 for none) to its top unless it is wholly in view. */
export function useItemInView<Item>(index: number) {
  const list = useRef<FlashListRef<Item>>(null)
  useEffect(() => {
    if (index < 0) return
    // A row grows when it is picked, and is measured a frame later.
    const frame = requestAnimationFrame(() => list.current && reveal(list.current, index))
    return () => cancelAnimationFrame(frame)
  }, [index])
  return list
}
