import Check from "lucide-react-native/icons/check"
import { ScrollView, View } from "react-native"
import { useDerivedValue } from "react-native-reanimated"
import { IconButton } from "@/components/ui/icon-button"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { characterAt } from "@/lib/editor/corrections"
import { magnifying } from "@/lib/editor/viewport"
import { placeInside, type Rect } from "@/lib/geometry/rect"
import type { Picture } from "@/lib/pictures/picture"
import { cn } from "@/lib/theme/cn"
import { type Correction, correctTo, endCorrection, type StillResult } from "@/stores/still-reading"
import { Tray } from "./tray"
import { ZoomedPicture } from "./zoomed-picture"

const TILE = 48

/** The print itself, enlarged, since a learner tells look-alikes apart by eye. */
function AsPrinted({ picture, place }: { picture: Picture; place: Rect }) {
  const placed = magnifying(picture.size, place, TILE)
  const frame = useDerivedValue(() => placed, [placed])
  return (
    <View aria-hidden className="overflow-hidden rounded-lg" style={{ width: TILE, height: TILE }}>
      <ZoomedPicture picture={picture} frame={frame} />
    </View>
  )
}

function Choice({ character, chosen }: { character: string; chosen: boolean }) {
  return (
    <Pressable
      role="radio"
      aria-checked={chosen}
      onPress={() => correctTo(character)}
      className={cn(
        "min-h-12 min-w-11 items-center justify-center rounded-lg px-2 active:opacity-60",
        chosen ? "bg-main" : "bg-quiet",
      )}
    >
      <Text
        japanese
        maxFontSizeMultiplier={1.5}
        className={cn("text-2xl", chosen && "text-on-main")}
      >
        {character}
      </Text>
    </Pressable>
  )
}

type Props = { picture: Picture; reading: StillResult; correction: Correction }

/** Stays open after a choice, so that each can be tried against the results below. */
export function CorrectionChoices({ picture, reading, correction }: Props) {
  const current = characterAt(reading.result, correction.offset)
  if (!current) return null
  return (
    <Tray>
      <AsPrinted picture={picture} place={placeInside(reading.crop, current.box)} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Which character is printed?"
        className="flex-1 border-rule border-l"
        contentContainerClassName="gap-1 pl-2"
      >
        {correction.choices.map((choice) => (
          <Choice key={choice} character={choice} chosen={choice === current.text} />
        ))}
      </ScrollView>
      <IconButton label="Done" icon={Check} onPress={endCorrection} />
    </Tray>
  )
}
