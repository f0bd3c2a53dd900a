import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { checkTrained, recordTrained } from "./manifest"

let file

beforeEach(() => {
  file = path.join(mkdtempSync(path.join(tmpdir(), "trained-")), "weights.bin")
  writeFileSync(file, "weights")
  recordTrained(file, { command: "npm run train:x", madeFor: ["あ", "い"], inputs: [] })
})

afterEach(() => rmSync(path.dirname(file), { recursive: true }))

test("a trained file passes only for the classes that it was made for", () => {
  expect(() => checkTrained(file, ["あ", "い"])).not.toThrow()
  expect(() => checkTrained(file, ["い", "あ"])).toThrow(/other features.*npm run train:x/)
})

test("a file that has changed since its manifest is refused", () => {
  writeFileSync(file, "other weights")
  expect(() => checkTrained(file, ["あ", "い"])).toThrow(/not the file/)
})
