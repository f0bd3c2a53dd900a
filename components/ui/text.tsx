import { Children, type ReactNode } from "react"
import { Text as PlainText, type TextProps } from "react-native"
import { cn } from "@/lib/theme/cn"
import type { JapaneseFont } from "@/lib/theme/fonts"

const JAPANESE = /[\u3000-\u30ff\u3400-\u9fff\uf900-\ufaff\uff00-\uffef]/
const HEAVY = /\bfont-(semibold|bold|extrabold)\b/

function holdsJapanese(children: ReactNode): boolean {
  return Children.toArray(children).some((part) => typeof part === "string" && JAPANESE.test(part))
}

type Props = TextProps & {
  /** Forces the Japanese face, for text whose Japanese is in nested elements. */
  japanese?: boolean
}

/** All text. Japanese gets its own face, since a system's may draw Chinese forms (直, 骨). */
export function Text({ className = "", style, japanese, ...props }: Props) {
  const fontFamily: JapaneseFont = HEAVY.test(className) ? "JapaneseBold" : "JapaneseRegular"
  // The weight is in the font's file; asking for it again makes Android drop the font.
  const face = { fontFamily, fontWeight: "normal", includeFontPadding: false } as const
  return (
    <PlainText
      className={cn("text-base text-ink", className)}
      style={[(japanese ?? holdsJapanese(props.children)) && face, style]}
      {...props}
    />
  )
}
