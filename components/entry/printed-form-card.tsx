import CornerDownRight from "lucide-react-native/icons/corner-down-right"
import { View } from "react-native"
import { Card } from "@/components/ui/card"
import { Icon } from "@/components/ui/icon"
import { Text } from "@/components/ui/text"
import type { WordMatch } from "@/lib/lookup/core/types"
import { printedFormOf } from "@/lib/results/wording"
import { useSettings } from "@/stores/settings"

/** How the word stands on the page, and the steps that lead there from the dictionary's form. */
export function PrintedFormCard({ word }: { word: WordMatch }) {
  const showRomaji = useSettings((settings) => settings.showRomaji)
  const { entry, surface, surfaceReading, surfaceRomaji, steps } = word
  if (surface === entry.headword && !printedFormOf(word)) return null

  const numbered = steps.map((step, order) => ({ ...step, order }))
  return (
    <Card title="As printed">
      <View>
        <Text selectable className="font-bold text-xl">
          {surface}
        </Text>
        {surfaceReading !== surface && <Text>{surfaceReading}</Text>}
        {showRomaji && <Text className="text-muted text-sm">{surfaceRomaji}</Text>}
      </View>
      {steps.length > 0 && (
        <View className="gap-2 border-rule border-t pt-3">
          <Text className="text-muted text-sm">From {entry.headword}</Text>
          {numbered.map(({ order, name, meaning }) => (
            <View key={order} className="flex-row gap-2">
              <View className="pt-0.5">
                <Icon icon={CornerDownRight} size={16} colour="muted" />
              </View>
              <View className="flex-1 flex-row flex-wrap items-baseline gap-x-2">
                <Text className="shrink font-medium">{name}</Text>
                <Text className="shrink text-muted text-sm">{meaning}</Text>
              </View>
            </View>
          ))}
        </View>
      )}
    </Card>
  )
}
