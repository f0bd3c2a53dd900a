import { create } from "zustand"
import {
  type CorrectedText,
  type Correction,
  corrected,
  correctionOf,
  targetOf,
} from "@/lib/editor/corrections"
import type { Rect } from "@/lib/geometry/rect"
import type { Turn } from "@/lib/geometry/turn"
import { TooMuchText } from "@/lib/ocr/core/too-much-text"
import type { OcrCharacter } from "@/lib/ocr/core/types"
import { ModelsUnavailable, recognise } from "@/lib/ocr/recogniser"
import type { RecognisedCrop } from "@/lib/results/outlines"
import type { StillCapture } from "./capture"
import { useEditorLookup } from "./lookup"
import { useModes } from "./modes"

/** The recognised character that is being corrected, and what now stands for it. */
export type Correcting = { character: OcrCharacter; text: string }

type Editor = {
  /** Crops and boxes are in the picture as it came. Only what is shown is turned. */
  turn: Turn
  turnedByHand: boolean
  recognised: RecognisedCrop | null
  corrections: Correction[]
  /** What was recognised, with the corrections. */
  mended: CorrectedText | null
  correcting: Correcting | null
  /** 0–1 while a recognition runs. */
  progress: number | null
}

const UNTOUCHED: Editor = {
  turn: 0,
  turnedByHand: false,
  recognised: null,
  corrections: [],
  mended: null,
  correcting: null,
  progress: null,
}

/** What the Still editor has made of its picture. */
export const useEditor = create<Editor>(() => UNTOUCHED)

/** The last recognition asked for. */
let latest: { capture: StillCapture; crop: Rect; control: AbortController } | null = null

function show(recognised: RecognisedCrop, corrections: Correction[]): Promise<void> {
  const mended = corrected(recognised, corrections)
  useEditor.setState({ recognised, corrections, mended })
  return useEditorLookup.getState().show(mended.text, mended.furigana)
}

/** A recognition that is still running gives way, and its result is dropped. */
export async function recogniseCrop(
  capture: StillCapture,
  crop: Rect,
  { mayTurn = true } = {},
): Promise<void> {
  latest?.control.abort()
  latest = { capture, crop, control: new AbortController() }
  const { signal } = latest.control
  const lookup = useEditorLookup.getState()
  const onProgress = (progress: number) => {
    if (!signal.aborted) useEditor.setState({ progress })
  }
  useEditor.setState({ progress: 0, correcting: null })
  lookup.beginRecognising()
  try {
    const { direction } = useModes.getState()
    const { turn, turnedByHand, corrections } = useEditor.getState()
    const options = { signal, onProgress, captureId: capture.id, likelyTurn: turn }
    const result = await recognise(capture.imageUri, crop, direction, options)
    if (signal.aborted) return
    const followsPrint = mayTurn && !turnedByHand && result.text !== ""
    useEditor.setState({ progress: null, turn: followsPrint ? result.turn : turn })
    await show({ crop, result }, corrections)
  } catch (error) {
    if (signal.aborted) return
    useEditor.setState({ progress: null })
    const explained = error instanceof ModelsUnavailable || error instanceof TooMuchText
    lookup.fail(explained ? error.message : undefined)
  }
}

/**
 * After the first recognition, the results follow the crop and the direction by themselves. A
 * picture that has been read does not turn under the finger for that.
 */
export function recogniseAgain(crop?: Rect): void {
  const mayTurn = !useEditor.getState().recognised?.result.text
  if (latest) recogniseCrop(latest.capture, crop ?? latest.crop, { mayTurn })
}

useModes.subscribe(({ direction }, before) => {
  if (direction !== before.direction) recogniseAgain()
})

/** A quarter turn clockwise. The new way up is tried first, in case recognition chose wrongly. */
export function rotatePicture(): void {
  useEditor.setState(({ turn }) => ({ turn: ((turn + 90) % 360) as Turn, turnedByHand: true }))
  recogniseAgain()
}

/** Keeps the results that were there before. */
export function cancelRecognition(): void {
  latest?.control.abort()
  useEditor.setState({ progress: null })
  useEditorLookup.getState().settle()
}

export function resetEditor(): void {
  cancelRecognition()
  latest = null
  useEditor.setState(UNTOUCHED)
  useEditorLookup.getState().reset()
}

export function beginCorrection(offset: number): void {
  const { mended, progress } = useEditor.getState()
  const character = mended?.sources.get(offset)
  if (!mended || !character || progress !== null) return
  const text = mended.blocks
    .flatMap(({ characters }) => characters)
    .filter((each) => mended.sources.get(each.offset) === character)
    .map((each) => each.text)
    .join("")
  useEditor.setState({ correcting: { character, text } })
  useEditorLookup.getState().pickAt(offset)
}

/** An empty text deletes the character. */
export async function correctTo(text: string): Promise<void> {
  const { recognised, corrections, correcting } = useEditor.getState()
  if (!recognised || !correcting) return
  const { character } = correcting
  const others = corrections.filter((each) => targetOf(recognised, each) !== character)
  useEditor.setState({ correcting: { character, text } })
  await show(recognised, [...others, correctionOf(recognised, character, text)])
  // The word that the character now belongs to shows whether the choice was right.
  const sources = [...(useEditor.getState().mended?.sources ?? [])]
  useEditorLookup.getState().pickAt(sources.find(([, source]) => source === character)?.[0] ?? null)
}

export function endCorrection(): void {
  useEditor.setState({ correcting: null })
}
