import { create } from "zustand"
import { characterAt, choicesFor, withCorrection } from "@/lib/editor/corrections"
import type { Rect } from "@/lib/geometry/rect"
import { TooMuchText } from "@/lib/ocr/core/too-much-text"
import type { OcrResult } from "@/lib/ocr/core/types"
import { ModelsUnavailable, recognise } from "@/lib/ocr/recogniser"
import type { StillCapture } from "./capture"
import { useEditorLookup } from "./lookup"
import { useReadingChoices } from "./reading-choices"

/** The choices are fixed when they open, so that they keep their places while each is tried. */
export type Correction = { offset: number; choices: string[] }

export type StillResult = { crop: Rect; result: OcrResult }

type StillReading = {
  reading: StillResult | null
  /** 0–1 while a recognition runs. */
  progress: number | null
  correction: Correction | null
}

const NOTHING_READ: StillReading = { reading: null, progress: null, correction: null }

/** What the Still editor has read from its picture. */
export const useStillReading = create<StillReading>(() => NOTHING_READ)

/** The last recognition asked for, unless it was cancelled. */
let latest: { capture: StillCapture; crop: Rect; control: AbortController } | null = null

/** Reads a crop. A recognition that is still running gives way, and its result is dropped. */
export async function readCrop(capture: StillCapture, crop: Rect): Promise<void> {
  latest?.control.abort()
  latest = { capture, crop, control: new AbortController() }
  const { signal } = latest.control
  const lookup = useEditorLookup.getState()
  const onProgress = (progress: number) => {
    if (!signal.aborted) useStillReading.setState({ progress })
  }
  useStillReading.setState({ progress: 0, correction: null })
  lookup.beginRecognising()
  try {
    const { direction } = useReadingChoices.getState()
    const options = { signal, onProgress, captureId: capture.id }
    const result = await recognise(capture.imageUri, crop, direction, options)
    if (signal.aborted) return
    useStillReading.setState({ ...NOTHING_READ, reading: { crop, result } })
    await lookup.show(result.text)
  } catch (error) {
    if (signal.aborted) return
    useStillReading.setState({ progress: null })
    const explained = error instanceof ModelsUnavailable || error instanceof TooMuchText
    lookup.fail(explained ? error.message : undefined)
  }
}

/** Once Recognise has been pressed, the results follow the crop and the direction by themselves. */
export function readAgain(crop?: Rect): void {
  if (latest) readCrop(latest.capture, crop ?? latest.crop)
}

useReadingChoices.subscribe(({ direction }, before) => {
  if (direction !== before.direction) readAgain()
})

/** Keeps the results that were there before. */
export function cancelReading(): void {
  latest?.control.abort()
  latest = null
  useStillReading.setState({ progress: null })
  useEditorLookup.getState().settle()
}

export function forgetReading(): void {
  cancelReading()
  useStillReading.setState(NOTHING_READ)
  useEditorLookup.getState().reset()
}

export function beginCorrection(offset: number): void {
  const { reading, progress } = useStillReading.getState()
  if (!reading || progress !== null) return
  const character = characterAt(reading.result, offset)
  if (!character) return
  useStillReading.setState({ correction: { offset, choices: choicesFor(character) } })
  useEditorLookup.getState().pickAt(offset)
}

export async function correctTo(choice: string): Promise<void> {
  const { reading, correction } = useStillReading.getState()
  if (!reading || !correction) return
  const result = withCorrection(reading.result, correction.offset, choice)
  useStillReading.setState({ reading: { ...reading, result } })
  const lookup = useEditorLookup.getState()
  await lookup.show(result.text)
  // The word that the character now belongs to shows whether the choice was right.
  lookup.pickAt(correction.offset)
}

export function endCorrection(): void {
  useStillReading.setState({ correction: null })
}
