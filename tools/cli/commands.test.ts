import { spawnSync } from "node:child_process"
import { mkdtempSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { FIXTURES, PROJECT } from "@/tools/node/paths"
import { predict } from "./read-cases"

const folder = mkdtempSync(path.join(tmpdir(), "commands-"))
afterAll(() => rmSync(folder, { recursive: true }))

const run = (line) => spawnSync(line, { shell: true, cwd: PROJECT, encoding: "utf8" })
const lineOf = (text) => Buffer.from(`${JSON.stringify({ text })}\n`)

function lookUp(lines, pipe = "") {
  const file = path.join(folder, "texts.jsonl")
  writeFileSync(file, Buffer.concat(lines))
  return run(`npm run -s lookup -- --texts "${file}" ${pipe}`)
}

test.each(["read", "lookup"])("%s --help prints its usage", (name) => {
  expect(run(`npm run -s ${name} -- --help`)).toMatchObject({
    status: 0,
    stdout: expect.stringMatching(`^Usage:\n  npm run -s ${name}`),
  })
})

test("a closed pipe ends the command quietly", () => {
  const { stdout, stderr } = lookUp(Array(3000).fill(lineOf("本を読む")), "| head -1")
  expect({ text: JSON.parse(stdout).text, stderr }).toEqual({ text: "本を読む", stderr: "" })
})

const SHIFT_JIS = Buffer.from('{"text":"\x96\x7b"}\n', "latin1")

test.each([
  ["is not UTF-8", SHIFT_JIS],
  ["at most 20000 characters", lineOf("本".repeat(20_001))],
])("a line is refused by its number, before any output: %s", (cause, line) => {
  expect(lookUp([lineOf("本"), line])).toMatchObject({
    status: 1,
    stdout: "",
    stderr: expect.stringMatching(`texts.jsonl:2 .*${cause}`),
  })
})

test.each([
  { x: 10, y: 20, w: 300, h: 40 },
  { x: -0.2, y: 0, w: 0.5, h: 1 },
  { x: 0.5, y: 0.5, w: 0, h: 0.2 },
])("a case whose rect is %j is an error", async (rect) => {
  const image = path.join(FIXTURES, "setup", "column.png")
  const { error } = await predict(async () => ({ text: "" }), { id: 1, image, rect })
  expect(error).toMatch("fractions 0–1")
})
