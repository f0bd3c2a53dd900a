import { compact } from "es-toolkit/array"
import { upperFirst } from "es-toolkit/string"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { View } from "react-native"
import { Card } from "@/components/ui/card"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import { useKanjiOf } from "@/hooks/useKanjiOf"
import type { WordMatch, WordRow } from "@/lib/lookup/core/types"
import { identityOf } from "@/lib/results/findings"
import { readingOf } from "@/lib/results/wording"
import { openEntry } from "@/stores/entries"
import { useSettings } from "@/stores/settings"
import { DetailPage } from "./detail-page"
import { KanjiSummary } from "./kanji-summary"
import { PrintedFormCard } from "./printed-form-card"
import { SensesCard } from "./senses-card"
import { WordSummary } from "./word-summary"

const OPENS = <Icon icon={ChevronRight} size={18} colour="muted" />

function Pronunciation({ word: { entry, romaji } }: { word: WordMatch }) {
  const showRomaji = useSettings((settings) => settings.showRomaji)
  const reading = readingOf(entry)
  return (
    <>
      {reading && (
        <Text selectable className="text-center text-white text-xl">
          {reading}
        </Text>
      )}
      {showRomaji && <Text className="text-center text-white">{romaji}</Text>}
      {entry.readings.length > 1 && (
        <Text className="text-center text-sm text-white">
          also {entry.readings.slice(1).join("、")}
        </Text>
      )}
    </>
  )
}

type Props = { word: WordRow | WordMatch; sourceText: string }

export function WordDetail({ word, sourceText }: Props) {
  const { entry, surface, start, end, nameKind } = word
  // The printed spelling comes first, as it may have kanji that the headword lacks: 有難う.
  const kanjiRows = useKanjiOf(surface + entry.headword)
  const alternatives = "alternatives" in word ? word.alternatives : []

  function openKanji(literal: string) {
    const kanji = kanjiRows.find((row) => row.literal === literal)
    if (kanji) openEntry({ ...kanji, start, end }, sourceText)
  }

  return (
    <DetailPage
      result={word}
      sourceText={sourceText}
      caption={<Pronunciation word={word} />}
      tags={compact([nameKind && upperFirst(nameKind), entry.common && "Common word"])}
      onKanji={openKanji}
    >
      <SensesCard word={word} />
      <PrintedFormCard word={word} />
      {kanjiRows.length > 0 && (
        <Card title="Kanji">
          <View className="-mx-4">
            {kanjiRows.map((kanji) => (
              <KanjiSummary
                key={kanji.literal}
                kanji={kanji}
                lines={1}
                trailing={OPENS}
                onPress={() => openKanji(kanji.literal)}
              />
            ))}
          </View>
        </Card>
      )}
      {alternatives.length > 0 && (
        <Card title="Other readings">
          <View className="-mx-4">
            {alternatives.map((other) => (
              <WordSummary
                key={identityOf(other)}
                word={other}
                meaningLines={2}
                trailing={OPENS}
                onPress={() => openEntry(other, sourceText)}
              />
            ))}
          </View>
        </Card>
      )}
    </DetailPage>
  )
}
