import ChevronRight from "lucide-react-native/icons/chevron-right"
import { memo } from "react"
import { ScrollView, View } from "react-native"
import { KanjiSummary } from "@/components/entry/kanji-summary"
import { WordSummary } from "@/components/entry/word-summary"
import { IconButton } from "@/components/ui/icon-button"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import type { WordMatch, WordRow } from "@/lib/lookup/core/types"
import { identityOf, isKanjiRow, type LookupRow } from "@/lib/results/findings"
import { readingOf, shortGlossOf } from "@/lib/results/wording"
import { cn } from "@/lib/theme/cn"

/** For a picked kanji's meanings, and for each kind of its readings. */
const OPEN_LINES = 3

/** So that a picked word's whole row fits under four lines of text. Its entry has the rest. */
function senseCountOf(word: WordRow, roomy: boolean): number {
  if (roomy) return 4
  return word.alternatives.length > 0 ? 2 : 3
}

export type RowActions = {
  onPress(row: LookupRow): void
  onOpen(row: LookupRow): void
  onChoose(word: WordMatch): void
}

type AlternativeProps = { word: WordMatch; close: boolean; onPress(): void }

function Alternative({ word, close, onPress }: AlternativeProps) {
  const name = [word.entry.headword, readingOf(word.entry)].filter(Boolean).join(" ")
  const meaning = shortGlossOf(word.entry.senses[0], word.entry.readings[0])
  return (
    <Pressable
      role="button"
      aria-label={`Or ${name}, ${meaning}`}
      className="min-h-11 justify-center active:opacity-60"
      onPress={onPress}
    >
      <View
        className={cn(
          "min-h-8 flex-row items-center gap-1.5 rounded-full border bg-page px-3",
          close ? "border-caution" : "border-rule",
        )}
      >
        <Text className="text-sm">{name}</Text>
        <Text numberOfLines={1} className="max-w-36 text-muted text-xs">
          {meaning}
        </Text>
      </View>
    </Pressable>
  )
}

type AlternativesProps = { row: WordRow; picked: boolean; onChoose(word: WordMatch): void }

/** The other ways to read the spot: all of them under the picked row, and a close one under any. */
function Alternatives({ row: { alternatives, closeCall }, picked, onChoose }: AlternativesProps) {
  const offered = picked ? alternatives : alternatives.slice(0, closeCall ? 1 : 0)
  if (offered.length === 0) return null
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      className="-mt-2"
      contentContainerClassName="items-center gap-2 px-4"
    >
      <Text className={cn("text-sm", closeCall ? "font-medium text-caution" : "text-ink")}>
        {closeCall ? "or maybe" : "or"}
      </Text>
      {offered.map((word, at) => (
        <Alternative
          key={identityOf(word)}
          word={word}
          close={closeCall && at === 0}
          onPress={() => onChoose(word)}
        />
      ))}
    </ScrollView>
  )
}

type Props = RowActions & {
  row: LookupRow
  picked: boolean
  /** There is room for a long meaning or list of readings to take a second line. */
  roomy: boolean
}

export const ResultRow = memo(function ResultRow(props: Props) {
  const { row, picked, roomy, onPress, onOpen, onChoose } = props
  const lines = roomy ? 2 : 1
  const button = {
    testID: "result-row",
    "aria-selected": picked,
    repeatable: true,
    className: cn(picked && "items-start pr-10"),
    onPress: () => onPress(row),
  }
  const light = isKanjiRow(row) ? "bg-kanji-mark/40" : "bg-word-mark/40"
  return (
    <View className={cn("border-rule border-b", picked ? light : "bg-page")}>
      {isKanjiRow(row) ? (
        <KanjiSummary kanji={row} lines={picked ? OPEN_LINES : lines} {...button} />
      ) : (
        <>
          <WordSummary
            word={row}
            senseCount={picked ? senseCountOf(row, roomy) : 0}
            meaningLines={lines}
            {...button}
          />
          <Alternatives row={row} picked={picked} onChoose={onChoose} />
        </>
      )}
      {picked && (
        <IconButton
          label="Details"
          icon={ChevronRight}
          className="absolute top-1.5 right-1"
          onPress={() => onOpen(row)}
        />
      )}
    </View>
  )
})
