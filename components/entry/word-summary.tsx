import { View } from "react-native"
import { Tag } from "@/components/ui/tag"
import { Text } from "@/components/ui/text"
import type { Sense } from "@/lib/dictionary/types"
import type { WordMatch } from "@/lib/lookup/core/types"
import {
  likelySensesOf,
  meaningsOf,
  printedFormOf,
  readingOf,
  withoutLongBrackets,
} from "@/lib/results/wording"
import { cn } from "@/lib/theme/cn"
import { useSettings } from "@/stores/settings"
import { EntryFrame, type RowButton } from "./entry-row"

/** A line for each. The first may take two, and is the one meant here if they are ranked. */
function Senses({ senses, ranked }: { senses: Sense[]; ranked: boolean }) {
  const lines = senses.map(({ gloss }, at) => ({ gloss, number: at + 1 }))
  return lines.map(({ gloss, number }) => (
    <View key={number} className="flex-row">
      {lines.length > 1 && <Text className="min-w-4 text-muted text-sm">{number}</Text>}
      <Text
        numberOfLines={number === 1 ? 2 : 1}
        className={cn("flex-1 text-sm", ranked && number === 1 && "font-semibold")}
      >
        {gloss.map(withoutLongBrackets).join(", ")}
      </Text>
    </View>
  ))
}

type Props = RowButton & {
  word: WordMatch
  meaningLines: number
  /** How many of its senses to list, in place of their summary. */
  senseCount?: number
}

export function WordSummary({ word, meaningLines, senseCount, ...button }: Props) {
  const romaji = useSettings((settings) => (settings.showRomaji ? word.romaji : undefined))
  const { entry, grammatical, nameKind } = word
  const reading = readingOf(entry)
  const printedForm = printedFormOf(word)
  return (
    <EntryFrame variant={grammatical ? "quiet" : "word"} headword={entry.headword} {...button}>
      <View className="flex-row flex-wrap items-baseline gap-x-2">
        {reading ? (
          <Text numberOfLines={2} className="shrink leading-[22px]">
            {reading}
          </Text>
        ) : null}
        {romaji ? (
          <Text numberOfLines={1} className="shrink text-muted text-sm">
            {romaji}
          </Text>
        ) : null}
        {nameKind ? <Tag label={nameKind} /> : null}
      </View>
      {senseCount ? (
        <Senses senses={likelySensesOf(entry, senseCount)} ranked={!grammatical} />
      ) : (
        <Text numberOfLines={meaningLines} className="text-sm">
          {meaningsOf(entry)}
        </Text>
      )}
      {printedForm ? (
        <Text className="text-[13px] text-muted leading-[18px]">{printedForm}</Text>
      ) : null}
    </EntryFrame>
  )
}
