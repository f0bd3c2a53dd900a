import { useWindowDimensions, View } from "react-native"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { isKanji } from "@/lib/japanese/characters"
import { clamp } from "@/lib/numbers"
import { emsOf } from "@/lib/results/text-lines"

/** A long headword shrinks to stay on one line, and wraps once its kanji are a thumb wide. */
export const HEADWORD_SIZE = { largest: 60, smallest: 44 }
const MARGIN = 16

type Props = { text: string; onKanji?(literal: string): void }

/** The banner's large word. A line under a kanji says that it can be tapped. */
export function Headword({ text, onKanji }: Props) {
  const room = useWindowDimensions().width - 2 * MARGIN
  const { smallest, largest } = HEADWORD_SIZE
  const fontSize = clamp(Math.floor(room / emsOf(text)), smallest, largest)
  const characters = Array.from(text, (character, place) => ({ character, place }))

  function draw(character: string, place?: number) {
    return (
      <Text
        key={place}
        japanese
        aria-hidden
        maxFontSizeMultiplier={1}
        className="font-bold text-white"
        style={{ fontSize, lineHeight: Math.round(fontSize * 1.25) }}
      >
        {character}
      </Text>
    )
  }

  return (
    <View className="flex-row flex-wrap justify-center pb-1">
      <View accessible role="heading" aria-label={text} className="absolute inset-0" />
      {characters.map(({ character, place }) =>
        onKanji && isKanji(character) ? (
          <Pressable
            key={place}
            role="button"
            aria-label={`Look up ${character}`}
            className="active:opacity-60"
            onPress={() => onKanji(character)}
          >
            {draw(character)}
            <View className="absolute inset-x-1.5 -bottom-0.5 h-0.5 rounded-full bg-white/60" />
          </Pressable>
        ) : (
          draw(character, place)
        ),
      )}
    </View>
  )
}
