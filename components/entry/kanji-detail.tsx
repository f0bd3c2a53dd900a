import { View } from "react-native"
import { Card } from "@/components/ui/card"
import { Text } from "@/components/ui/text"
import { toHepburn } from "@/lib/japanese/hepburn"
import type { KanjiRow } from "@/lib/lookup/core/types"
import { kanjiTagsOf, NO_KANJI_ENTRY } from "@/lib/results/wording"
import { useSettings } from "@/stores/settings"
import { DetailPage } from "./detail-page"

type ReadingsProps = { title: string; hint: string; readings: string[] }

function ReadingsCard({ title, hint, readings }: ReadingsProps) {
  const showRomaji = useSettings((settings) => settings.showRomaji)
  if (readings.length === 0) return null
  return (
    <Card title={title}>
      <View className="flex-row flex-wrap gap-2">
        {readings.map((reading) => (
          <View key={reading} className="items-center rounded-lg border border-rule px-3 py-1">
            <Text selectable className="text-lg">
              {reading}
            </Text>
            {showRomaji && <Text className="text-muted text-xs">{toHepburn(reading)}</Text>}
          </View>
        ))}
      </View>
      <Text className="text-muted text-xs">{hint}</Text>
    </Card>
  )
}

type Props = { kanji: KanjiRow; sourceText: string }

export function KanjiDetail({ kanji, sourceText }: Props) {
  const { entry } = kanji
  if (!entry) {
    return (
      <DetailPage result={kanji} sourceText={sourceText} tags={[]}>
        <Text className="py-6 text-center text-muted">{NO_KANJI_ENTRY}</Text>
      </DetailPage>
    )
  }
  return (
    <DetailPage result={kanji} sourceText={sourceText} tags={kanjiTagsOf(entry)}>
      {entry.meanings.length > 0 && (
        <Card title="Meanings">
          <Text selectable className="text-lg">
            {entry.meanings.join(", ")}
          </Text>
        </Card>
      )}
      <ReadingsCard
        title="On-yomi"
        hint="From Chinese. Mostly used in words of several kanji."
        readings={entry.onyomi}
      />
      <ReadingsCard
        title="Kun-yomi"
        hint="Native Japanese. What follows a dot is written in kana."
        readings={entry.kunyomi}
      />
    </DetailPage>
  )
}
