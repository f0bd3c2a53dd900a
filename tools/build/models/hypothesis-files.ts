// The network and the trees that choose among rival readings. They are trained here from nothing.
import { copyFile } from "node:fs/promises"
import path from "node:path"
import { CLASSIFIER_STRIP, SCRIPTS } from "@/lib/ocr/classify/input-shape"
import type { ModelFile } from "@/lib/ocr/runtime/model-runtime"
import { evidenceOf } from "@/lib/ocr/select/features"
import { checkTrained } from "@/tools/build/manifest"
import { PROJECT, TRAINED } from "@/tools/node/paths"

export const CLASSIFIER = {
  file: path.join(TRAINED, "line-classifier.onnx"),
  madeFor: { CLASSIFIER_STRIP, SCRIPTS },
}

export const SCORER = { file: path.join(TRAINED, "line-scorer.json"), madeFor: featureNames() }

/** When one of these changes, the files are checked and copied again. */
export const HYPOTHESIS_INPUTS = [
  CLASSIFIER.file,
  SCORER.file,
  path.join(PROJECT, "lib", "ocr", "classify", "input-shape.ts"),
  path.join(PROJECT, "lib", "ocr", "select", "features.ts"),
]

export async function copyHypothesisFiles(folder: string): Promise<void> {
  for (const { file, madeFor } of [CLASSIFIER, SCORER]) checkTrained(file, madeFor)
  await copyFile(CLASSIFIER.file, path.join(folder, "classifier.onnx" satisfies ModelFile))
}

/** Any line has them all, in order. */
function featureNames(): string[][] {
  const box = { x: 0, y: 0, w: 1, h: 1 }
  const { line, glyphs } = evidenceOf(
    {
      ...{ centre: box, length: 1, thickness: 1, angle: 0, vertical: false },
      characters: [{ text: "字", box, posteriors: new Map(), confidence: 1, runnersUp: [] }],
      appearance: { steps: [], turns: [] },
    },
    {
      crop: { width: 1, height: 1 },
      ink: { points: [], spacing: 1 },
      language: () => 0,
      rivals: [],
      anchor: undefined,
    },
  )
  return [line, ...glyphs].map((features) => Object.keys(features))
}
