import Check from "lucide-react-native/icons/check"
import Delete from "lucide-react-native/icons/delete"
import Keyboard from "lucide-react-native/icons/keyboard"
import { useState } from "react"
import { ScrollView, View } from "react-native"
import { useDerivedValue } from "react-native-reanimated"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { IconButton } from "@/components/ui/icon-button"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { TextInput } from "@/components/ui/text-input"
import { choicesFor } from "@/lib/editor/choices"
import { magnifying } from "@/lib/editor/viewport"
import { placeInside, type Rect } from "@/lib/geometry/rect"
import { type Turn, turnedRect, turnedSize } from "@/lib/geometry/turn"
import type { Picture } from "@/lib/pictures/picture"
import { cn } from "@/lib/theme/cn"
import { type Correcting, correctTo, endCorrection } from "@/stores/editor"
import { Tray } from "./tray"
import { ZoomedPicture } from "./zoomed-picture"

const TILE = 48
const ACTION = "min-h-11 grow px-2 py-1"

/** The print itself, enlarged, since a learner tells look-alikes apart by eye. */
function AsPrinted({ picture, turn, place }: { picture: Picture; turn: Turn; place: Rect }) {
  const placed = magnifying(turnedSize(picture.size, turn), turnedRect(place, turn), TILE)
  const frame = useDerivedValue(() => placed, [placed])
  return (
    <View aria-hidden className="overflow-hidden rounded-lg" style={{ width: TILE, height: TILE }}>
      <ZoomedPicture picture={picture} turn={turn} frame={frame} />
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

type TypingProps = { text: string; onClose(): void }

function TypingDialog({ text, onClose }: TypingProps) {
  const [typed, setTyped] = useState(text)
  function confirm() {
    correctTo(typed.trim().normalize("NFC"))
    onClose()
  }
  return (
    <ConfirmDialog
      title="What is printed here?"
      message="Replace the character, or add a missing one before or after it."
      confirmLabel="Correct"
      onConfirm={confirm}
      onCancel={onClose}
    >
      <TextInput
        autoFocus
        aria-label="Printed characters"
        autoCapitalize="none"
        enterKeyHint="done"
        className="m-px min-h-14 rounded-md border border-muted/50 px-3 text-[24px]"
        value={typed}
        onChangeText={setTyped}
        onSubmitEditing={confirm}
      />
    </ConfirmDialog>
  )
}

type Props = Correcting & { picture: Picture; turn: Turn; crop: Rect }

/** Stays open after a choice, so that each can be tried against the results below. */
export function CorrectionTray({ picture, turn, crop, character, text }: Props) {
  const [typing, setTyping] = useState(false)
  const offered = choicesFor(character)
  const choices = text === "" || offered.includes(text) ? offered : [text, ...offered]
  const footer = (
    <View className="flex-row flex-wrap gap-2 pt-1">
      <Button
        variant="quiet"
        label="Type or add"
        icon={Keyboard}
        className={ACTION}
        onPress={() => setTyping(true)}
      />
      <Button
        variant="quiet"
        label="Delete"
        icon={Delete}
        className={ACTION}
        disabled={text === ""}
        onPress={() => correctTo("")}
      />
    </View>
  )
  return (
    <Tray footer={footer}>
      <AsPrinted picture={picture} turn={turn} place={placeInside(crop, character.box)} />
      <ScrollView
        horizontal
        role="radiogroup"
        aria-label="Which character is printed?"
        className="flex-1 border-rule border-l"
        contentContainerClassName="gap-1 pl-2"
      >
        {choices.map((choice) => (
          <Choice key={choice} character={choice} chosen={choice === text} />
        ))}
      </ScrollView>
      <IconButton label="Done" icon={Check} onPress={endCorrection} />
      {typing && <TypingDialog text={text} onClose={() => setTyping(false)} />}
    </Tray>
  )
}
