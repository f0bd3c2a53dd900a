// Measurements that need a process of their own. Run as: node probe.cjs NAME CASES
import sharp from "sharp"
import { median } from "@/lib/numbers"
import { LONGEST_CROP_SIDE, type Pixels } from "@/lib/pictures/pixels"
import { type Case, predict, readCases } from "@/tools/cli/read-cases"
import { casesFile, millisecondsOf } from "@/tools/eval/suite"
import { command } from "@/tools/node/command"
import { cropPicture, decodePicture } from "@/tools/node/pictures"
import { timedPipeline } from "./stages"

const MEGABYTE = 1024 * 1024
const CROPS_IN_A_ROW = 3000
/** One crop in this many is enough for a median. */
const SAMPLE_EVERY = 3

async function cropsIn(cases: string): Promise<Case[]> {
  const sets = ["simulated", "real"].map((set) => readCases(casesFile(cases, set)))
  return (await Promise.all(sets)).flat()
}

async function pageOf(cases: string, height: number): Promise<Pixels> {
  const [{ image }] = await readCases(casesFile(cases, "pages"))
  const page = sharp(image).resize({ height }).ensureAlpha().raw()
  const { data, info } = await page.toBuffer({ resolveWithObject: true })
  return { data, width: info.width, height: info.height }
}

async function withoutJit(cases: string): Promise<string> {
  const { pipeline, timings } = await timedPipeline()
  const crops = (await cropsIn(cases)).filter((_, index) => index % SAMPLE_EVERY === 0)
  for (const crop of crops) await predict(pipeline, crop)
  const script = timings.map((each) => each.script)
  return `Outside the models under --jitless, median crop: ${median(script).toFixed(0)} ms`
}

async function peakMemory(cases: string): Promise<string> {
  const { pipeline } = await timedPipeline()
  await pipeline(await pageOf(cases, LONGEST_CROP_SIDE), "auto")
  const peak = (process.resourceUsage().maxRSS * 1024) / MEGABYTE
  return `Peak memory of the process for a ${LONGEST_CROP_SIDE}-pixel page: ${peak.toFixed(0)} MB`
}

async function memoryGrowth(cases: string): Promise<string> {
  const { pipeline } = await timedPipeline()
  // Decoded beforehand, since the app never runs sharp, whose threads keep memory of their own.
  const crops: Pixels[] = []
  for (const { image, rect } of await cropsIn(cases)) {
    crops.push(await cropPicture(await decodePicture(image), rect))
  }
  const readings: string[] = []
  for (let count = 1; count <= CROPS_IN_A_ROW; count++) {
    await pipeline(crops[count % crops.length], "auto")
    if (count % (CROPS_IN_A_ROW / 5) > 0) continue
    gc?.()
    readings.push(`${(process.memoryUsage.rss() / MEGABYTE).toFixed(0)} MB at ${count}`)
  }
  return `Memory over ${CROPS_IN_A_ROW} crops in a row: ${readings.join(", ")}`
}

/** One page, then ten copies of it at the same size in one picture. */
async function scaling(cases: string): Promise<string> {
  const { pipeline } = await timedPipeline()
  const page = await pageOf(cases, LONGEST_CROP_SIDE / 4)
  const [across, down] = [5, 2]
  const many = { width: page.width * across, height: page.height * down }
  const data = new Uint8Array(many.width * many.height * 4)
  const rowBytes = page.width * 4
  for (let row = 0; row < many.height * across; row++) {
    const from = (Math.floor(row / across) % page.height) * rowBytes
    data.set(page.data.subarray(from, from + rowBytes), row * rowBytes)
  }

  const results: string[] = []
  for (const pixels of [page, { ...many, data }]) {
    let characters = 0
    const ms = await millisecondsOf(async () => {
      characters = (await pipeline(pixels, "auto")).text.length
    })
    results.push(`${characters} characters in ${ms.toFixed(0)} ms`)
  }
  return `One page, and ten in one picture: ${results.join("; ")}`
}

const PROBES = { withoutJit, peakMemory, memoryGrowth, scaling }
export type Probe = keyof typeof PROBES

command(async () => {
  const [name, cases] = process.argv.slice(2)
  console.log(await PROBES[name as Probe](cases))
})
