import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { stringify } from "yaml"
import { findModelSources } from "@/tools/build/downloads/model-sources"
import { publishedCharacters } from "./characters"
import { checkModels } from "./check"

const folder = mkdtempSync(path.join(tmpdir(), "characters-"))
let sources, list

beforeAll(async () => {
  sources = await findModelSources()
  list = await publishedCharacters(sources)
})
afterAll(() => rmSync(folder, { recursive: true }))

/** As in the official `inference.yml`, where digits and signs may stand unquoted. */
function fromConfig(characters) {
  const config = path.join(folder, "inference.yml")
  const settings = { PostProcess: { name: "CTCLabelDecode", character_dict: characters } }
  writeFileSync(config, stringify(settings, { schema: "failsafe" }))
  return publishedCharacters({ ...sources, config })
}

test("takes the list from inference.yml", async () => {
  expect(await fromConfig(list)).toEqual(list)
})

test("refuses a list that is one entry short of the last layer", async () => {
  await expect(fromConfig(list.toSpliced(list.indexOf("食") + 1, 1))).rejects.toThrow(
    "has 18707 entries, where the recogniser needs 18708",
  )
})

test("refuses a list of the right length that is not the pinned one", async () => {
  await expect(fromConfig(list.with(list.indexOf("魚"), "魛"))).rejects.toThrow("is not that of")
})

test("the closing check fails for models that read a row but skip a column's marks", async () => {
  const pipeline = async ({ width, height }) => ({
    text: width > height ? "食べました" : "高い魚を買た",
  })
  await expect(checkModels(pipeline)).rejects.toThrow('was read as "高い魚を買た"')
})
