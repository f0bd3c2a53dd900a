import { View } from "react-native"
import { Text } from "@/components/ui/text"
import type { KanjiRow } from "@/lib/lookup/core/types"
import { NO_KANJI_ENTRY } from "@/lib/results/wording"
import { EntryFrame, type RowButton } from "./entry-row"

type ReadingsProps = { label: string; readings: string[]; lines: number }

function Readings({ label, readings, lines }: ReadingsProps) {
  if (readings.length === 0) return null
  return (
    <View className="flex-row items-baseline gap-1">
      <Text className="min-w-7 text-muted text-xs">{label}</Text>
      <Text numberOfLines={lines} className="flex-1 text-sm">
        {readings.join("、")}
      </Text>
    </View>
  )
}

type Props = RowButton & { kanji: KanjiRow; lines: number }

export function KanjiSummary({ kanji: { literal, entry }, lines, ...button }: Props) {
  if (!entry) {
    return (
      <EntryFrame variant="quiet" headword={literal} {...button}>
        <Text className="text-muted text-sm">{NO_KANJI_ENTRY}</Text>
      </EntryFrame>
    )
  }
  return (
    <EntryFrame variant="kanji" headword={literal} {...button}>
      <Text numberOfLines={lines} className="font-medium text-sm">
        {entry.meanings.join(", ")}
      </Text>
      <Readings label="On" readings={entry.onyomi} lines={lines} />
      <Readings label="Kun" readings={entry.kunyomi} lines={lines} />
    </EntryFrame>
  )
}
