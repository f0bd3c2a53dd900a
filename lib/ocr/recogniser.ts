import { oneAtATime } from "@/lib/async/one-at-a-time"
import { rememberSuccess } from "@/lib/async/remember-success"
import type { Rect } from "@/lib/geometry/rect"
import { newId } from "@/lib/ids"
import { toRgba } from "@/lib/pictures/channel-order"
import { openPicture } from "@/lib/pictures/open-picture"
import type { Pixels } from "@/lib/pictures/pixels"
import { stopIfCancelled } from "./core/cancellation"
import type { Direction, OcrResult, Pipeline, RecognisedText, RecogniseOptions } from "./core/types"
import { readInParts } from "./layout/parts"
import { createPipeline } from "./pipeline"
import { platformRuntime } from "./runtime/platform"

/** The models did not load, as opposed to one picture failing. Its message is fit to show. */
export class ModelsUnavailable extends Error {
  constructor(cause: unknown) {
    super("The text reader could not be loaded.", { cause })
  }
}

type Options = RecogniseOptions & { captureId?: string }

const getPipeline = rememberSuccess(() =>
  createPipeline(platformRuntime).catch((cause: unknown) => {
    throw new ModelsUnavailable(cause)
  }),
)

/** Loads the models ahead of the first recognition. After a failure, calling again retries. */
export async function loadModels(): Promise<void> {
  await getPipeline()
}

/** A model runs one input at a time, and a live frame may still be in it when the editor opens. */
const inTurn = oneAtATime()

function read(
  run: (pipeline: Pipeline, options: RecogniseOptions) => Promise<RecognisedText>,
  { captureId = newId(), ...options }: Options = {},
): Promise<OcrResult> {
  return inTurn(async () => {
    const pipeline = await getPipeline()
    stopIfCancelled(options.signal)
    const recognised = await run(pipeline, options)
    return { ...recognised, captureId, recognisedAt: Date.now() }
  })
}

export function recognisePixels(
  pixels: Pixels,
  direction: Direction,
  options?: Options,
): Promise<OcrResult> {
  return read(async (pipeline, given) => pipeline(await toRgba(pixels), direction, given), options)
}

/** Reads the part of a picture that `rect` covers, in fractions of the upright picture. */
export async function recognise(
  imageUri: string,
  rect: Rect,
  direction: Direction,
  options?: Options,
): Promise<OcrResult> {
  const picture = await openPicture(imageUri)
  try {
    return await read(
      (pipeline, given) => readInParts(pipeline, picture, rect, direction, given),
      options,
    )
  } finally {
    picture.release()
  }
}
