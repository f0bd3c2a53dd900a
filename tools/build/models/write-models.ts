import { copyFile, readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import type { ModelFile } from "@/lib/ocr/runtime/model-runtime"
import type { ModelSources } from "@/tools/build/downloads/model-sources"
import { checkTrained } from "@/tools/build/manifest"
import { CORRECTION, LANGUAGE_MODEL, publishedClasses } from "./classes"
import { decodeCorrection } from "./correction"
import { editDetector } from "./detector-graph"
import { storeWeightsAsHalves } from "./float16-weights"
import { Graph } from "./graph"
import { editRecogniser } from "./recogniser-graph"

export async function writeModels(sources: ModelSources, folder: string): Promise<void> {
  const placeOf = (file: ModelFile) => path.join(folder, file)

  const detector = await Graph.load(sources.detector)
  editDetector(detector)
  storeWeightsAsHalves(detector)
  await writeFile(placeOf("detector.onnx"), detector.encode())

  for (const { file, madeFor } of [CORRECTION, LANGUAGE_MODEL]) checkTrained(file, madeFor)
  const correction = decodeCorrection(await readFile(CORRECTION.file))
  const recogniser = await Graph.load(sources.recogniser)
  editRecogniser(recogniser, await publishedClasses(sources), correction)
  storeWeightsAsHalves(recogniser)
  await writeFile(placeOf("recogniser.onnx"), recogniser.encode())
  await writeFile(placeOf("characters.bin"), correction.classes.join("\n"))
  await copyFile(LANGUAGE_MODEL.file, placeOf("language.bin"))
}
