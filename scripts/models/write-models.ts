import { copyFile, writeFile } from "node:fs/promises"
import path from "node:path"
import type { ModelSources } from "../setup/model-sources"
import { publishedCharacters } from "./characters"
import { editDetector } from "./detector-graph"
import { Graph } from "./graph"

export async function writeModels(sources: ModelSources, folder: string): Promise<void> {
  const detector = await Graph.load(sources.detector)
  editDetector(detector)
  await writeFile(path.join(folder, "detector.onnx"), detector.encode())
  await copyFile(sources.recogniser, path.join(folder, "recogniser.onnx"))
  const classes = ["", ...(await publishedCharacters(sources)), " "]
  await writeFile(path.join(folder, "characters.bin"), classes.join("\n"))
}
