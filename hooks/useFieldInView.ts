import { useRef } from "react"
import type { LayoutChangeEvent, ScrollView } from "react-native"

const MARGIN = 8

/** When the keyboard shrinks a form, brings the field being typed in to the top. iOS does not. */
export function useFieldInView() {
  const scroller = useRef<ScrollView>(null)
  const tops = useRef(new Map<string, number>())
  const focused = useRef<string | null>(null)

  function reveal() {
    const top = focused.current === null ? undefined : tops.current.get(focused.current)
    if (top !== undefined) scroller.current?.scrollTo({ y: top - MARGIN })
  }

  return {
    scrollerProps: { ref: scroller, onLayout: reveal },
    /** For a field that is a direct child of the scroller. */
    fieldProps: (name: string) => ({
      onLayout: ({ nativeEvent }: LayoutChangeEvent) =>
        tops.current.set(name, nativeEvent.layout.y),
      onFocus() {
        focused.current = name
      },
      onBlur() {
        if (focused.current === name) focused.current = null
      },
    }),
  }
}
