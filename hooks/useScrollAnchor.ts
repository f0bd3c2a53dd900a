import type { FlashListProps, FlashListRef } from "@shopify/flash-list"
import { useRef, useState } from "react"
import { follow, type Place } from "@/lib/results/alignment"

/** Scroll positions are rounded to whole pixels. */
const SLACK = 1

/** A place in the text, and how far the list is scrolled past the top of the item that shows it. */
type Anchor = { place: Place; inset: number }

type Content<Item> = {
  text: string
  items: Item[]
  /** The item that shows a place in the text, or else the next. */
  indexAt(offset: number): number
  /** Told where the user has scrolled to, whenever another item reaches the top. */
  onScrolledTo?(place: Place): void
}

/**
 * Keeps a list scrolled to the same print while its items change, as when the camera drifts or
 * the mode is switched. FlashList's own anchor is an item, which these changes take away.
 */
export function useScrollAnchor<Item extends { start: number }>(content: Content<Item>) {
  const list = useRef<FlashListRef<Item>>(null)
  const [state] = useState(() => ({
    anchor: null as Anchor | null,
    /** What was last laid out. */
    items: content.items,
    /** The offsets that the list was sent to, since the user last scrolled it. Empty after that. */
    asked: [] as number[],
    offset: 0,
  }))
  const { text, items, indexAt } = content

  function layoutOf(index: number) {
    const layout = list.current?.getLayout(index)
    const top = (layout?.y ?? 0) + (list.current?.getFirstItemOffset() ?? 0)
    return layout && { top, bottom: top + layout.height }
  }

  /** Items that were never drawn have guessed heights, so this is repeated at each layout. */
  function hold({ again = false } = {}) {
    const { anchor, asked } = state
    const item = anchor && layoutOf(indexAt(anchor.place.start))
    const offset = anchor && item ? Math.max(0, Math.floor(item.top + anchor.inset)) : 0
    if (!again && Math.abs(offset - (asked.at(-1) ?? state.offset)) < SLACK) return
    state.asked = [...asked, offset]
    list.current?.scrollToOffset({ offset, animated: false })
  }

  function onCommitLayoutEffect() {
    if (items !== state.items) {
      state.items = items
      const { anchor } = state
      // If the anchor's own print has left, whatever comes after it takes its place.
      const place = anchor && follow({ ...anchor.place, end: anchor.place.text.length }, text)
      state.anchor = anchor && place && { ...anchor, place }
      state.asked = [state.offset]
    }
    if (state.asked.length > 0) hold()
  }

  const onScroll: FlashListProps<Item>["onScroll"] = ({ nativeEvent }) => {
    const { contentOffset, contentSize, layoutMeasurement } = nativeEvent
    // In a browser, a screen under another has no size.
    if (!list.current || layoutMeasurement.height === 0) return
    const offset = contentOffset.y
    const furthest = Math.max(0, contentSize.height - layoutMeasurement.height)
    state.offset = offset
    if (state.asked.some((asked) => Math.abs(Math.min(asked, furthest) - offset) <= SLACK)) return

    state.asked = []
    const index = Math.max(0, list.current.getFirstVisibleIndex())
    const [item, layout] = [items[index], layoutOf(index)]
    if (!item || !layout) return
    const place = { text, start: item.start, end: item.start + 1 }
    if (place.start !== state.anchor?.place.start) content.onScrolledTo?.(place)
    state.anchor = offset > 0 ? { place, inset: offset - layout.top } : null
  }

  /** Brings a place's item to the top, unless it is wholly in view. Either way it then stays put. */
  function reveal(wanted: Place | null) {
    const place = wanted && follow(wanted, text)
    if (!place) return
    const item = layoutOf(indexAt(place.start))
    const height = item ? (list.current?.getWindowSize().height ?? 0) : 0
    const offset = state.asked.at(-1) ?? state.offset
    const inView = item && item.top >= offset - SLACK && item.bottom <= offset + height + SLACK
    state.anchor = { place, inset: inView ? offset - item.top : 0 }
    state.asked = [...state.asked, offset]
    hold()
  }

  const listProps = {
    ref: list,
    data: items,
    maintainVisibleContentPosition: { disabled: true },
    onCommitLayoutEffect,
    // A phone's list cannot be sent past the end of content that has yet to grow.
    onContentSizeChange: () => state.asked.length > 0 && hold({ again: true }),
    onScroll,
  }
  return { listProps, reveal }
}
