import { readFile } from "node:fs/promises"
import { onnx } from "onnx-proto"
import { parse } from "yaml"
import type { ModelSources } from "@/tools/build/downloads/model-sources"

/** The recogniser's characters, without the blank before them and the space after them. */
export async function publishedCharacters({ recogniser, config }: ModelSources): Promise<string[]> {
  if (config) {
    // Every entry is text, also those that look like numbers or booleans.
    const settings = parse(await readFile(config, "utf8"), { schema: "failsafe" })
    const characters: string[] | undefined = settings?.PostProcess?.character_dict
    if (!characters) throw new Error(`${config} has no PostProcess.character_dict.`)
    return characters
  }
  const { metadataProps } = onnx.ModelProto.decode(await readFile(recogniser))
  const list = metadataProps.find(({ key }) => key === "character")?.value
  if (!list) throw new Error(`${recogniser} lists no characters. Put its inference.yml beside it.`)
  return list.replace(/\n$/, "").split("\n")
}
