import { Redirect, useLocalSearchParams } from "expo-router"
import { KanjiDetail } from "@/components/entry/kanji-detail"
import { WordDetail } from "@/components/entry/word-detail"
import { isKanjiRow } from "@/lib/results/findings"
import { useVisits } from "@/stores/entries"

export default function EntryScreen() {
  const id = useLocalSearchParams().visit
  const visit = useVisits(({ visits }) => visits.find((kept) => kept.id === id))
  if (!visit) return <Redirect href="/" />

  const { result, sourceText } = visit
  return isKanjiRow(result) ? (
    <KanjiDetail kanji={result} sourceText={sourceText} />
  ) : (
    <WordDetail word={result} sourceText={sourceText} />
  )
}
