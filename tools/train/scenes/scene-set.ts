import { appendFile, mkdir, writeFile } from "node:fs/promises"
import path from "node:path"
import { WHOLE } from "@/lib/geometry/rect"
import { report } from "@/tools/node/command"
import type { Split } from "./fonts"
import { KIND_MIX, type Kind, photograph, stageScene } from "./scene"
import { loadMaterials } from "./studio"

export type SceneSet = { split: Split; count: number; seed?: number; kinds?: Kind[] }

const SCENES_A_SEED = 1_000_000
/** Shares no factor with the mix's length, so that any stretch of a set holds all sorts. */
const KIND_STRIDE = 17

/** A longer set begins with the scenes of a shorter one. */
export async function* stagedScenesOf({ split, count, seed = 1, kinds = KIND_MIX }: SceneSet) {
  const materials = await loadMaterials(split)
  for (let index = 0; index < count; index++) {
    const kind = kinds[(index * KIND_STRIDE) % kinds.length]
    const staged = stageScene(kind, materials, seed * SCENES_A_SEED + index)
    yield { id: `${kind}-${index}`, kind, ...staged }
  }
}

export async function* scenesOf(set: SceneSet) {
  for await (const { id, kind, design, view, random } of stagedScenesOf(set)) {
    yield { id, kind, ...(await photograph(design, view, random)) }
  }
}

/** Writes `cases.jsonl` and `images/`, as `npm run read` and the scorer take them. */
export async function writeScenes(folder: string, set: SceneSet): Promise<void> {
  const cases = path.join(folder, "cases.jsonl")
  await mkdir(path.join(folder, "images"), { recursive: true })
  await writeFile(cases, "")
  let written = 0
  for await (const { id, kind, jpeg, ...truth } of scenesOf(set)) {
    const image = `images/${id}.jpg`
    const vertical = truth.lines.find(({ role }) => role === "main")?.line.vertical
    const direction = vertical ? "vertical" : "horizontal"
    const labels = { tags: [kind], source: "npm run scenes", labelledBy: "generated" }
    const each = { id, image, rect: WHOLE, direction, ...labels, ...truth }
    await writeFile(path.join(folder, image), jpeg)
    await appendFile(cases, `${JSON.stringify(each, rounded)}\n`)
    if (++written % 500 === 0) report(`${written} scenes`)
  }
}

function rounded(_: string, value: unknown): unknown {
  return typeof value === "number" ? Number(value.toPrecision(5)) : value
}
