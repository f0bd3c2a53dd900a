import { copyFile, readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import type { ModelFile } from "@/lib/ocr/runtime/model-runtime"
import type { ModelSources } from "@/tools/build/downloads/model-sources"
import { decodeAdapter } from "./adapter"
import { loadClasses, TRAINED_FILES } from "./classes"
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

  const classes = await loadClasses(sources)
  const recogniser = await Graph.load(sources.recogniser)
  editRecogniser(recogniser, classes, decodeAdapter(await readFile(TRAINED_FILES.adapter)))
  storeWeightsAsHalves(recogniser)
  await writeFile(placeOf("recogniser.onnx"), recogniser.encode())
  const texts = [...classes.adapted, ...classes.fixed].map(({ text }) => text)
  await writeFile(placeOf("characters.bin"), texts.join("\n"))
  await copyFile(TRAINED_FILES.language, placeOf("language.bin"))
}
