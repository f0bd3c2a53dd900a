import { View } from "react-native"
import { Text } from "@/components/ui/text"
import type { WordMatch } from "@/lib/lookup/core/types"
import { meaningsOf, printedFormOf, readingOf } from "@/lib/results/wording"
import { useSettings } from "@/stores/settings"
import { EntryFrame, type RowButton } from "./entry-row"

type Props = RowButton & { word: WordMatch; meaningLines: number }

/** A word as a row. A particle or an ending takes one grey line, to leave room for the rest. */
export function WordSummary({ word, meaningLines, ...button }: Props) {
  const romaji = useSettings((settings) => (settings.showRomaji ? word.romaji : undefined))
  const { entry, grammatical } = word
  const reading = readingOf(entry)
  const printedForm = printedFormOf(word)
  return (
    <EntryFrame variant={grammatical ? "quiet" : "word"} headword={entry.headword} {...button}>
      {grammatical ? (
        <Text numberOfLines={1} className="text-muted text-sm">
          {[reading, romaji, meaningsOf(entry)].filter(Boolean).join(" · ")}
        </Text>
      ) : (
        <>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            {reading ? <Text className="shrink leading-[22px]">{reading}</Text> : null}
            {romaji ? <Text className="shrink text-muted text-sm">{romaji}</Text> : null}
          </View>
          <Text numberOfLines={meaningLines} className="text-sm">
            {meaningsOf(entry)}
          </Text>
        </>
      )}
      {printedForm ? (
        <Text className="text-[13px] text-muted leading-[18px]">{printedForm}</Text>
      ) : null}
    </EntryFrame>
  )
}
