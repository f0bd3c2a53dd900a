import type { InferenceSession } from "onnxruntime-common"
import sharp from "sharp"
import { databaseOver } from "@/db/database"
import { dictionaryOver } from "@/db/dictionary-queries"
import type { Size } from "@/lib/geometry/rect"
import { slideOf, thumbnailOf } from "@/lib/live/thumbnail"
import { lookUpWords } from "@/lib/lookup/words"
import { median } from "@/lib/numbers"
import { turnedPixels } from "@/lib/ocr/core/turn"
import { createPipeline } from "@/lib/ocr/pipeline"
import { toRgba } from "@/lib/pictures/channel-order"
import type { Pixels } from "@/lib/pictures/pixels"
import { flattenTransparency } from "@/lib/pictures/transparency"
import { readCases } from "@/tools/cli/read-cases"
import { casesFile } from "@/tools/eval/suite"
import { command } from "@/tools/node/command"
import { connectTo } from "@/tools/node/database"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { DICTIONARY_FILE } from "@/tools/node/paths"
import { cropPicture, decodePicture } from "@/tools/node/pictures"

const FRAMES: Record<string, Size> = {
  "the first box": { width: 1152, height: 425 },
  "the whole preview": { width: 1440, height: 1770 },
}
const PHOTO: Size = { width: 3024, height: 4032 }
const TARGET_MS = { skippedFrame: 15, block: 50 }
const REPEATS = 20
/** One crop in this many is enough. */
const SAMPLE_EVERY = 5

/** The processor's time, so that other programs do not count. */
function clock(): number {
  const { user, system } = process.cpuUsage()
  return (user + system) / 1000
}

let blockStart = 0
let longest = 0

function endBlock(): void {
  longest = Math.max(longest, clock() - blockStart)
  blockStart = clock()
}

/** For what Node does on this thread, and a phone on another: models and queries. */
async function offThread<T>(work: () => Promise<T>): Promise<T> {
  endBlock()
  const soFar = longest
  const result = await work()
  longest = soFar
  blockStart = clock()
  return result
}

/** The longest time for which `work` kept a timer from running. */
async function longestBlockOf(work: () => Promise<unknown>): Promise<number> {
  longest = 0
  blockStart = clock()
  const timer = setInterval(endBlock)
  await work()
  endBlock()
  clearInterval(timer)
  return longest
}

function openPipeline() {
  const runtime = nodeRuntime()
  return createPipeline({
    ...runtime,
    async openSession(file) {
      const session = await runtime.openSession(file)
      const run = session.run.bind(session)
      session.run = (feeds: InferenceSession.FeedsType) => offThread(() => run(feeds))
      return session
    },
  })
}

async function resized(image: string, size: Size, alpha = 1): Promise<Pixels> {
  const picture = sharp(image).resize(size).ensureAlpha(alpha)
  return { ...size, data: await picture.raw().toBuffer() }
}

/** The two frames are alike, so that the comparison goes through to the end. */
function skippedFrameMs(frame: Pixels): number {
  const last = thumbnailOf(frame)
  const start = clock()
  for (let count = 0; count < REPEATS; count++) slideOf(last, thumbnailOf(frame))
  return (clock() - start) / REPEATS
}

/** Run by `bench.ts` in a process of its own, so that it can be without a JIT. */
command(async () => {
  const [cases] = process.argv.slice(2)
  const table: Record<string, object> = {}
  function note(name: string, times: number[], target = TARGET_MS.block) {
    const [middle, worst] = [median(times), Math.max(...times)].map(Math.round)
    table[name] = { "median, ms": middle, "worst, ms": worst, "target, ms": target }
  }

  const pages = await readCases(casesFile(cases, "pages"))
  for (const [name, size] of Object.entries(FRAMES)) {
    const times = []
    for (const { image } of pages) times.push(skippedFrameMs(await resized(image, size)))
    note(`a skipped frame of ${name}, in all`, times, TARGET_MS.skippedFrame)
  }

  const photo = await resized(pages[0].image, PHOTO)
  const graphic = await resized(pages[0].image, PHOTO, 0.5)
  const passes = {
    "swapping channels": () => toRgba({ ...photo, blueFirst: true }),
    turning: () => turnedPixels(photo, 90),
    "scanning alpha": () => flattenTransparency(photo),
    "flattening transparency": () => flattenTransparency(graphic),
  }
  for (const [name, pass] of Object.entries(passes)) {
    note(`longest block, 12 MP: ${name}`, [await longestBlockOf(pass)])
  }

  const pipeline = await openPipeline()
  const query = connectTo(DICTIONARY_FILE)
  const dictionary = dictionaryOver(databaseOver((...args) => offThread(() => query(...args))))
  const crops = (await readCases(casesFile(cases, "real"))).filter((_, at) => at % SAMPLE_EVERY < 1)
  for (const [name, set] of Object.entries({ "a crop": crops, "a page": pages })) {
    const [recognising, lookingUp]: number[][] = [[], []]
    for (const { image, rect } of set) {
      const pixels = await cropPicture(await decodePicture(image), rect)
      let text = ""
      recognising.push(
        await longestBlockOf(async () => {
          text = (await pipeline(pixels, "auto")).text
        }),
      )
      lookingUp.push(await longestBlockOf(() => lookUpWords(dictionary, text)))
    }
    note(`longest block, recognising ${name}`, recognising)
    note(`longest block, looking up ${name}`, lookingUp)
  }
  console.table(table)
})
