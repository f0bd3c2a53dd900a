import { TextInput as PlainTextInput, type TextInputProps } from "react-native"
import { usePalette } from "@/hooks/usePalette"
import { cn } from "@/lib/theme/cn"
import type { JapaneseFont } from "@/lib/theme/fonts"

/** Japanese may be typed at any moment, and a face that changed under the cursor would jump. */
const fontFamily: JapaneseFont = "JapaneseRegular"

export function TextInput({ className, ...props }: Omit<TextInputProps, "style">) {
  return (
    <PlainTextInput
      placeholderTextColor={usePalette().muted}
      className={cn("min-h-11 text-[16px] text-ink", className)}
      style={{ fontFamily, includeFontPadding: false }}
      {...props}
    />
  )
}
