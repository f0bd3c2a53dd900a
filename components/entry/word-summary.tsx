import { Text } from "@/components/ui/text"
import type { WordMatch } from "@/lib/lookup/types"
import { meaningsOf, printedFormOf, readingOf } from "@/lib/results/wording"
import { useSettings } from "@/stores/settings"
import { EntryFrame, EntryRow, type RowButton } from "./entry-row"

type Props = RowButton & { word: WordMatch; meaningLines: number }

/** A word as a row. A particle or an ending takes one grey line, to leave room for the rest. */
export function WordSummary({ word, meaningLines, ...button }: Props) {
  const romaji = useSettings((settings) => (settings.showRomaji ? word.romaji : undefined))
  const { entry } = word
  const printedForm = printedFormOf(word)
  if (!word.grammatical) {
    return (
      <EntryRow
        kind="word"
        headword={entry.headword}
        reading={readingOf(entry)}
        romaji={romaji}
        meaning={meaningsOf(entry)}
        meaningLines={meaningLines}
        remark={printedForm}
        {...button}
      />
    )
  }
  return (
    <EntryFrame kind="quiet" headword={entry.headword} {...button}>
      <Text numberOfLines={1} className="text-muted text-sm">
        {[readingOf(entry), romaji, meaningsOf(entry)].filter(Boolean).join(" · ")}
      </Text>
      {printedForm && <Text className="text-muted text-xs">{printedForm}</Text>}
    </EntryFrame>
  )
}
