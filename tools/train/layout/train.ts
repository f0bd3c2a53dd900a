import { readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { mapValues } from "es-toolkit/object"
import { forestOf, type Tree } from "@/lib/ocr/core/boosted-trees"
import { openLanguageModel } from "@/lib/ocr/recognise/language-model"
import { findDictionarySources } from "@/tools/build/downloads/dictionary-sources"
import { sha256Of } from "@/tools/build/downloads/files"
import { recordTrained, type TrainingInput } from "@/tools/build/manifest"
import { layoutFeatureNames, layoutFileOf } from "@/tools/build/models/layout-trees"
import { prepareModels } from "@/tools/build/models/prepare"
import { report } from "@/tools/node/command"
import { MODELS } from "@/tools/node/paths"
import { fontInputs, type Split } from "@/tools/train/scenes/fonts"
import { kindsIn } from "@/tools/train/scenes/scene"
import { vocabularyInputs } from "@/tools/train/scenes/vocabulary"
import { boost, type Example } from "./boosting"
import { asideExamplesOf, layoutExamplesOf } from "./examples"
import { gatherKanjiReadings } from "./kanji-readings"
import { readScenes } from "./read-scenes"

const SEED = 31

const MAIN_TEXT = {
  scenes: { training: 3600, "held-out": 500 },
  kinds: kindsIn({
    packet: 10,
    greeting: 8,
    glossed: 5,
    wayfinding: 3,
    cut: 4,
    story: 5,
    bubble: 4,
    notice: 2,
    menu: 1,
    spaced: 1,
    banner: 1,
  }),
  rounds: 150,
}

const LAYOUT = {
  scenes: { training: 9000, "held-out": 2000 },
  kinds: kindsIn({
    menu: 4,
    table: 4,
    receipt: 3,
    particulars: 3,
    items: 3,
    buttons: 2,
    spaced: 5,
    wayfinding: 3,
    packet: 4,
    board: 4,
    placard: 4,
    lockup: 3,
    story: 1,
    page: 4,
    gutter: 1,
    notice: 3,
    cut: 2,
    bubble: 4,
    can: 4,
    arc: 1,
  }),
  rounds: { sameRow: 140, space: 60, runsOn: 100 },
}

async function write(name: string, content: unknown, madeFor: unknown, inputs: TrainingInput[]) {
  const file = layoutFileOf(name)
  await writeFile(file, `${JSON.stringify(content)}\n`)
  recordTrained(file, { command: `npm run train:layout -- ${name}`, madeFor, inputs })
}

function fit(name: string, training: Example[], heldOut: Example[], rounds: number): Tree[] {
  const trees = boost(training, rounds)
  const forest = forestOf(trees)
  const missed = (label: boolean) => {
    const examples = heldOut.filter((each) => each.label === label)
    const wrong = examples.filter(({ features }) => forest(features) > 0.5 !== label)
    return `${wrong.length} of ${examples.length} ${label ? "yeses" : "noes"}`
  }
  report(
    `${name}: ${training.length} examples. Held out, it misses ${missed(true)} and ${missed(false)}.`,
  )
  return trees
}

async function sceneInputs(modelFiles: string[]): Promise<TrainingInput[]> {
  const models = modelFiles.map(async (name) => ({
    name,
    source: "generated/models, written by npm run setup",
    sha256: await sha256Of(path.join(MODELS, name)),
  }))
  return [...fontInputs("training"), ...(await vocabularyInputs()), ...(await Promise.all(models))]
}

/** Each writes the file of its name in `assets/trained`. */
export const TRAININGS = {
  async "kanji-readings"() {
    const sources = await findDictionarySources()
    const [jmdict] = await vocabularyInputs()
    const kanjidic = {
      ...jmdict,
      name: "KANJIDIC2",
      source: "https://www.edrdg.org/kanjidic/kanjidic2.xml.gz",
      sha256: await sha256Of(sources.kanjidic),
    }
    await write("kanji-readings", await gatherKanjiReadings(sources), "plainKana", [
      jmdict,
      kanjidic,
    ])
  },

  async "main-text-trees"() {
    await prepareModels()
    const inputs = await sceneInputs(["detector.onnx", "recogniser.onnx", "language.bin"])
    const examplesOf = async (split: Split) => {
      const examples: Example[] = []
      const set = { split, count: MAIN_TEXT.scenes[split], seed: SEED, kinds: MAIN_TEXT.kinds }
      for await (const scene of readScenes(set)) examples.push(...asideExamplesOf(scene))
      return examples
    }
    const training = await examplesOf("training")
    const trees = fit("aside", training, await examplesOf("held-out"), MAIN_TEXT.rounds)
    await write("main-text-trees", trees, layoutFeatureNames()["main-text-trees"], inputs)
  },

  async "layout-trees"() {
    await prepareModels()
    const language = openLanguageModel(await readFile(path.join(MODELS, "language.bin")))
    const examplesOf = (split: Split) =>
      layoutExamplesOf(
        { split, count: LAYOUT.scenes[split], seed: SEED, kinds: LAYOUT.kinds },
        language,
      )
    const [training, heldOut] = [await examplesOf("training"), await examplesOf("held-out")]
    const trees = mapValues(LAYOUT.rounds, (rounds, name) =>
      fit(name, training[name], heldOut[name], rounds),
    )
    const names = layoutFeatureNames()["layout-trees"]
    await write("layout-trees", trees, names, await sceneInputs(["language.bin"]))
  },
}
