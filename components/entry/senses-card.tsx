import { View } from "react-native"
import { Card } from "@/components/ui/card"
import { Tag } from "@/components/ui/tag"
import { Text } from "@/components/ui/text"
import { describePartOfSpeech } from "@/lib/dictionary/parts-of-speech"
import type { WordMatch } from "@/lib/lookup/core/types"
import { cn } from "@/lib/theme/cn"

/** The sense meant here comes first. As in a printed dictionary, a part of speech is named where it changes. */
export function SensesCard({ word: { entry, grammatical } }: { word: WordMatch }) {
  const { senses } = entry
  const numbered = senses.map(({ gloss, pos }, index) => ({
    number: index + 1,
    meaning: gloss.join("; "),
    wordClass: [...new Set(pos.map(describePartOfSpeech))].join(" · "),
  }))
  // A particle's senses are not ranked.
  const isMeant = (number: number) => number === 1 && senses.length > 1 && !grammatical
  return (
    <Card title="Meanings">
      {numbered.map(({ number, meaning, wordClass }, index) => (
        <View key={number} className="gap-1">
          {wordClass !== numbered[index - 1]?.wordClass && (
            <Text className="text-muted text-sm">{wordClass}</Text>
          )}
          <View className="flex-row gap-1">
            {senses.length > 1 && <Text className="min-w-6 text-muted">{number}.</Text>}
            <View className="flex-1 items-start gap-1">
              <Text selectable className={cn(isMeant(number) && "font-semibold")}>
                {meaning}
              </Text>
              {isMeant(number) && <Tag label="Likeliest here" />}
            </View>
          </View>
        </View>
      ))}
    </Card>
  )
}
