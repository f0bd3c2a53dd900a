import { createHash } from "node:crypto"
import { readFile } from "node:fs/promises"
import { onnx } from "onnx-proto"
import { parse } from "yaml"
import type { ModelSources } from "@/tools/build/downloads/model-sources"
import { Graph } from "./graph"

/** Of PP-OCRv6's list, with a line feed after every entry. */
const LIST_SHA256 = "b5f2bfe2bdd9448429e3e82b51c789775d9b42f2403d082b00662eb77e401c5d"
/** The blank and the space. */
const UNLISTED_CLASSES = 2

async function listIn(config: string): Promise<string[]> {
  // Every entry is text, also those that look like numbers or booleans.
  const settings = parse(await readFile(config, "utf8"), { schema: "failsafe" })
  const characters: string[] | undefined = settings?.PostProcess?.character_dict
  if (!characters) throw new Error(`${config} has no PostProcess.character_dict.`)
  return characters
}

async function listInside(recogniser: string): Promise<string[]> {
  const { metadataProps } = onnx.ModelProto.decode(await readFile(recogniser))
  const list = metadataProps.find(({ key }) => key === "character")?.value
  if (!list) throw new Error(`${recogniser} lists no characters. Put its inference.yml beside it.`)
  return list.replace(/\n$/, "").split("\n")
}

async function classCountOf(recogniser: string): Promise<number> {
  const graph = await Graph.load(recogniser)
  const lastLayer = graph.nodes.findLast(({ opType }) => opType === "MatMul")
  return Number(graph.dimsOf(lastLayer?.input[1] ?? "")?.at(-1) ?? 0)
}

/**
 * The recogniser's characters, without the blank before them and the space after them. Classes go
 * by position, so with one entry missing 高い魚 would be read as 髙い魛.
 */
export async function publishedCharacters({ recogniser, config }: ModelSources): Promise<string[]> {
  const characters = await (config ? listIn(config) : listInside(recogniser))
  const refusal = (fault: string) =>
    new Error(`The list of characters in ${config ?? recogniser} ${fault}. Fetch the file again.`)

  const wanted = (await classCountOf(recogniser)) - UNLISTED_CLASSES
  if (characters.length !== wanted) {
    throw refusal(`has ${characters.length} entries, where the recogniser needs ${wanted}`)
  }
  const list = `${characters.join("\n")}\n`
  if (createHash("sha256").update(list).digest("hex") !== LIST_SHA256) {
    throw refusal("is not that of PP-OCRv6 small")
  }
  return characters
}
