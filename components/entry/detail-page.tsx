import { StatusBar } from "expo-status-bar"
import Bookmark from "lucide-react-native/icons/bookmark"
import BookmarkCheck from "lucide-react-native/icons/bookmark-check"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import Copy from "lucide-react-native/icons/copy"
import type { ReactNode } from "react"
import { ScrollView, useWindowDimensions, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Tag } from "@/components/ui/tag"
import { Text } from "@/components/ui/text"
import { useIsSaved } from "@/hooks/useIsSaved"
import { goBack } from "@/lib/navigation"
import { isKanjiRow } from "@/lib/results/findings"
import { emsOf } from "@/lib/results/text-lines"
import type { Subject } from "@/lib/saved/draft"
import { copyText } from "@/lib/sharing/copy"
import { classes } from "@/lib/theme/classes"
import { saveEntry } from "@/stores/saved"

/** A long headword shrinks to stay on one line, and wraps once it is this small. */
const HEADWORD_SIZE = { largest: 60, smallest: 28 }
/** Keeps the headword clear of the Back button, with a margin to match on the other side. */
const BESIDE_THE_HEADWORD = 64

function Headword({ text }: { text: string }) {
  const room = useWindowDimensions().width - 2 * BESIDE_THE_HEADWORD
  const fitting = Math.floor(room / emsOf(text))
  const fontSize = Math.max(HEADWORD_SIZE.smallest, Math.min(HEADWORD_SIZE.largest, fitting))
  return (
    <Text
      japanese
      selectable
      role="heading"
      maxFontSizeMultiplier={1}
      className="text-center font-bold text-white"
      style={{ fontSize, lineHeight: Math.round(fontSize * 1.25), maxWidth: room }}
    >
      {text}
    </Text>
  )
}

type Props = {
  subject: Subject
  sourceText: string
  /** Under the headword. */
  caption?: ReactNode
  tags: string[]
  children: ReactNode
}

/** A banner in the entry's colour, cards that scroll with it, and the actions by the thumb. */
export function DetailPage({ subject, sourceText, caption, tags, children }: Props) {
  const { top, bottom } = useSafeAreaInsets()
  const saved = useIsSaved(subject)
  const headword = isKanjiRow(subject) ? subject.literal : subject.entry.headword
  const accent = isKanjiRow(subject) ? "bg-kanji" : "bg-word"
  return (
    <View className="flex-1 bg-page">
      <StatusBar style="light" />
      <View className={accent} style={{ height: top }} />
      <View className="absolute left-3 z-10" style={{ top: top + 12 }}>
        <IconButton kind="floating" label="Back" glyph={ChevronLeft} onPress={goBack} />
      </View>
      <ScrollView>
        <View className={classes("items-center gap-3 px-4 py-5", accent)}>
          <View className="items-center">
            <Headword text={headword} />
            {caption}
          </View>
          {tags.length > 0 && (
            <View className="flex-row flex-wrap justify-center gap-2">
              {tags.map((label) => (
                <Tag key={label} label={label} onAccent />
              ))}
            </View>
          )}
        </View>
        <View className="gap-4 p-4">{children}</View>
      </ScrollView>
      <View
        className="flex-row gap-3 border-rule border-t px-4 pt-3"
        style={{ paddingBottom: bottom + 12 }}
      >
        <Button
          kind="outline"
          label="Copy"
          glyph={Copy}
          className="flex-1"
          onPress={() => copyText(headword)}
        />
        <Button
          label="Save"
          aria-label={saved ? "Save (already saved)" : undefined}
          glyph={saved ? BookmarkCheck : Bookmark}
          className="flex-1"
          onPress={() => saveEntry(subject, sourceText)}
        />
      </View>
    </View>
  )
}
