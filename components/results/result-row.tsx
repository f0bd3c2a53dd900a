import ChevronRight from "lucide-react-native/icons/chevron-right"
import { memo } from "react"
import { ScrollView, View } from "react-native"
import { KanjiSummary } from "@/components/entry/kanji-summary"
import { WordSummary } from "@/components/entry/word-summary"
import { Icon } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import type { WordMatch } from "@/lib/lookup/core/types"
import { identityOf, isKanjiRow, type LookupRow } from "@/lib/results/findings"
import { readingOf } from "@/lib/results/wording"
import { cn } from "@/lib/theme/cn"
import { openEntry } from "@/stores/entries"

const PILL = "min-h-8 flex-row items-center gap-1.5 rounded-full px-3"
const TARGET = "min-h-11 justify-center active:opacity-60"

function OtherReading({ word, onPress }: { word: WordMatch; onPress(): void }) {
  const name = [word.entry.headword, readingOf(word.entry)].filter(Boolean).join(" ")
  const [meaning] = word.entry.senses[0].gloss
  return (
    <Pressable
      role="button"
      aria-label={`Or ${name}, ${meaning}`}
      className={TARGET}
      onPress={onPress}
    >
      <View className={cn(PILL, "border border-rule bg-page")}>
        <Text className="text-sm">{name}</Text>
        <Text numberOfLines={1} className="max-w-28 text-muted text-xs">
          {meaning}
        </Text>
      </View>
    </Pressable>
  )
}

/** Under the picked row: the way to its detail, and the other ways to read the same spot. */
function PickedChoices({ row, sourceText }: { row: LookupRow; sourceText: string }) {
  const others = isKanjiRow(row) ? [] : row.alternatives
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mt-1"
      contentContainerClassName="items-center gap-2 px-4"
    >
      <Pressable role="button" className={TARGET} onPress={() => openEntry(row, sourceText)}>
        <View className={cn(PILL, "bg-main pr-2")}>
          <Text className="font-medium text-on-main text-sm">Details</Text>
          <Icon icon={ChevronRight} size={16} colour="on-main" />
        </View>
      </Pressable>
      {others.length > 0 && <Text className="text-sm">or</Text>}
      {others.map((word) => (
        <OtherReading
          key={identityOf(word)}
          word={word}
          onPress={() => openEntry(word, sourceText)}
        />
      ))}
    </ScrollView>
  )
}

type Props = {
  row: LookupRow
  sourceText: string
  picked: boolean
  /** How many lines a long meaning or list of readings may take. */
  lines: number
  onPress(row: LookupRow): void
}

export const ResultRow = memo(function ResultRow(props: Props) {
  const { row, sourceText, picked, lines, onPress } = props
  const button = { testID: "result-row", "aria-selected": picked, onPress: () => onPress(row) }
  const light = isKanjiRow(row) ? "bg-kanji-mark/40" : "bg-word-mark/40"
  return (
    <View className={cn("border-rule border-b", picked ? light : "bg-page")}>
      {isKanjiRow(row) ? (
        <KanjiSummary kanji={row} lines={lines} {...button} />
      ) : (
        <WordSummary word={row} meaningLines={lines} {...button} />
      )}
      {picked && <PickedChoices row={row} sourceText={sourceText} />}
    </View>
  )
})
