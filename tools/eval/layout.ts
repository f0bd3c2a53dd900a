import { sumBy } from "es-toolkit/math"
import type { Furigana } from "@/lib/japanese/furigana"
import { plainKana } from "@/lib/ocr/filter/kanji-readings"
import { createPipeline } from "@/lib/ocr/pipeline"
import { prepareModels } from "@/tools/build/models/prepare"
import { nodeRuntime } from "@/tools/node/model-runtime"
import { type Kind, pixelsOf } from "@/tools/train/scenes/scene"
import { scenesOf } from "@/tools/train/scenes/scene-set"
import type { Benchmark } from "./suite"

const GROUPS: Record<string, Kind[]> = {
  "Signs and packets": ["packet", "wayfinding", "placard"],
  "Tables and menus": ["menu", "table", "particulars"],
  "Spaced print and buttons": ["spaced", "items", "buttons"],
  "Blocks side by side": ["board", "gutter"],
  "Furigana and cut boxes": ["glossed", "cut", "bubble"],
}
const SCENES_A_GROUP = 90

type Text = { text: string; furigana: Furigana[] }

const percent = (part: number, whole: number) => `${((100 * part) / whole).toFixed(0)}%`
const withSpaces = ({ text }: Text) => text.normalize("NFKC")
const bare = (text: Text) => withSpaces(text).replace(/\s/g, "")
const sorted = (text: Text) => [...bare(text)].sort().join("")

/** How many of the true furigana a found one covers rightly. Neighbours may be found as one. */
function coveredBy({ start, end, kana }: Furigana, read: Text, truth: Text): number {
  const runs = truth.furigana.flatMap((_, from, all) =>
    all.slice(from).map((_, more) => all.slice(from, from + more + 1)),
  )
  const isSame = (run: Furigana[]) =>
    truth.text.slice(run[0].start, run[run.length - 1].end) === read.text.slice(start, end) &&
    plainKana(run.map((each) => each.kana).join("")) === plainKana(kana)
  return runs.find(isSame)?.length ?? 0
}

/** Reads held-out scenes, and leaves misread characters out of what it says about layout. */
export const layoutBenchmark: Benchmark = async () => {
  await prepareModels()
  const pipeline = await createPipeline(nodeRuntime())
  const all: { read: Text; truth: Text }[] = []
  console.log(
    "| Scenes | Every character right | Of those, in order | And spaces and breaks right |",
  )
  for (const [name, kinds] of Object.entries(GROUPS)) {
    const results: typeof all = []
    for await (const truth of scenesOf({
      split: "held-out",
      count: SCENES_A_GROUP,
      seed: 77,
      kinds,
    })) {
      results.push({ truth, read: await pipeline(await pixelsOf(truth.jpeg), "auto") })
    }
    const [whole, ordered, joined] = [sorted, bare, withSpaces].map(
      (form) => results.filter(({ read, truth }) => form(read) === form(truth)).length,
    )
    console.log(
      `| ${name} | ${percent(whole, results.length)} | ${percent(ordered, whole)} | ${percent(joined, whole)} |`,
    )
    all.push(...results)
  }

  const printed = sumBy(all, ({ truth }) => truth.furigana.length)
  const given = all.flatMap(({ read, truth }) =>
    read.furigana.map((each) => coveredBy(each, read, truth)),
  )
  const found = percent(sumBy(given, Number), printed)
  const right = percent(given.filter(Boolean).length, given.length)
  console.log(
    `Of ${printed} printed furigana, ${found} are given. Of those given, ${right} are right.`,
  )
}
