import path from "node:path"
import type { TextLine } from "@/lib/ocr/core/text-line"
import { asideFeaturesAmong } from "@/lib/ocr/filter/main-text"
import { gapsAmong } from "@/lib/ocr/layout/gaps"
import { rowEndsAmong } from "@/lib/ocr/layout/groups"
import { checkTrained } from "@/tools/build/manifest"
import { TRAINED } from "@/tools/node/paths"

export const layoutFileOf = (name: string) => path.join(TRAINED, `${name}.json`)

/** The names of the features that each file's trees ask for, as the app works them out today. */
export function layoutFeatureNames() {
  const lineAt = (x: number, y: number): TextLine => {
    const box = { x, y, w: 0, h: 0 }
    const characters = [{ text: "字", box, posteriors: new Map(), confidence: 1, runnersUp: [] }]
    return { centre: box, length: 10, thickness: 10, angle: 0, vertical: false, characters }
  }
  const [line, ahead, below] = [lineAt(10, 10), lineAt(30, 10), lineAt(10, 25)]
  const paper = { width: 40, height: 40, data: new Uint8Array(40 * 40 * 4) }
  const language = () => 0
  return {
    "main-text-trees": Object.keys(asideFeaturesAmong([line], paper)(line)),
    "layout-trees": [
      ...gapsAmong([line, ahead], language),
      ...rowEndsAmong([[line], [below]], language),
    ].map(({ features }) => Object.keys(features)),
  }
}

export function checkLayoutTrees(): void {
  for (const [name, features] of Object.entries(layoutFeatureNames())) {
    checkTrained(layoutFileOf(name), features)
  }
}
