import { copyFile, writeFile } from "node:fs/promises"
import path from "node:path"
import type { ModelSources } from "../setup/model-sources"
import { publishedCharacters } from "./characters"

export async function writeModels(sources: ModelSources, folder: string): Promise<void> {
  await copyFile(sources.detector, path.join(folder, "detector.onnx"))
  await copyFile(sources.recogniser, path.join(folder, "recogniser.onnx"))
  const classes = ["", ...(await publishedCharacters(sources)), " "]
  await writeFile(path.join(folder, "characters.bin"), classes.join("\n"))
}
