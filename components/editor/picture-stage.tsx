import { useEffect, useEffectEvent, useRef } from "react"
import { View } from "react-native"
import { withTiming } from "react-native-reanimated"
import { AdjustableBox } from "@/components/box/adjustable-box"
import { WordOutlines } from "@/components/results/word-outlines"
import { useOutlines } from "@/hooks/useOutlines"
import { usePictureGestures } from "@/hooks/usePictureGestures"
import type { ViewportControl } from "@/hooks/useViewport"
import { isPan, partInView, revealing } from "@/lib/editor/viewport"
import type { Grip } from "@/lib/geometry/box"
import type { Rect } from "@/lib/geometry/rect"
import type { Turn } from "@/lib/geometry/turn"
import type { Picture } from "@/lib/pictures/picture"
import { outlineAt } from "@/lib/results/outlines"
import { beginCorrection, endCorrection } from "@/stores/editor"
import { useEditorLookup } from "@/stores/lookup"
import { ZoomedPicture } from "./zoomed-picture"

type Props = {
  picture: Picture
  turn: Turn
  control: ViewportControl
  /** On the turned picture. */
  crop: Rect
  onCrop(crop: Rect): void
}

/** The picture with its crop and its outlined words, and every gesture on them. */
export function PictureStage({ picture, turn, control, crop, onCrop }: Props) {
  const { stage, viewport, frame, limits } = control
  const surface = useRef<View>(null)
  const { characters, ...outlines } = useOutlines()

  const { gestures, pan } = usePictureGestures(surface, control, {
    onTap(at) {
      endCorrection()
      useEditorLookup.getState().pickAt(outlineAt(outlines.all, frame.get(), at)?.offset ?? null)
    },
    onHold(at) {
      const character = outlineAt(characters, frame.get(), at)
      if (character) beginCorrection(character.offset)
    },
  })

  function chooseGrip(touched: Grip | null) {
    "worklet"
    return touched && isPan(touched, crop, partInView(stage, viewport.get())) ? null : touched
  }

  const litPlaces = outlines.lit
  const reveal = useEffectEvent((places: Rect[]) => {
    const moved = revealing(stage, viewport.get(), places)
    if (moved) viewport.set(withTiming(moved))
  })
  useEffect(() => reveal(litPlaces.map(({ box }) => box)), [litPlaces])

  return (
    <View ref={surface} testID="stage" className="flex-1" onLayout={control.onLayout}>
      {control.measured && (
        <AdjustableBox
          label="Crop"
          frame={frame}
          box={crop}
          limits={limits}
          onChange={onCrop}
          chooseGrip={chooseGrip}
          onDragElsewhere={pan}
          alongside={gestures}
        >
          <ZoomedPicture picture={picture} turn={turn} frame={frame} />
          <WordOutlines {...outlines} picture={stage.picture} frame={frame} />
        </AdjustableBox>
      )}
    </View>
  )
}
