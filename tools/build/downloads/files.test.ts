import { spawnSync } from "node:child_process"
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { buildIfChanged } from "./files"

let folder, input, output
const copyInput = jest.fn(async (into) =>
  writeFileSync(path.join(into, "built"), readFileSync(input)),
)
const built = () => readFileSync(path.join(output, "built"), "utf8")

beforeEach(async () => {
  folder = mkdtempSync(path.join(tmpdir(), "set-up-"))
  input = path.join(folder, "input")
  output = path.join(folder, "output")
  writeFileSync(input, "first")
  await buildIfChanged(output, [input], copyInput)
  copyInput.mockClear()
})
afterEach(() => rmSync(folder, { recursive: true }))

test("builds again only when an input has changed", async () => {
  await buildIfChanged(output, [input], copyInput)
  expect(copyInput).not.toHaveBeenCalled()

  writeFileSync(input, "second")
  await buildIfChanged(output, [input], copyInput)
  expect(built()).toBe("second")
})

test("a build that stops halfway leaves the last one whole, and is tried again", async () => {
  writeFileSync(input, "second")
  const stopHalfway = async (into) => {
    await copyInput(into)
    throw new Error("stopped")
  }
  await expect(buildIfChanged(output, [input], stopHalfway)).rejects.toThrow("stopped")
  expect(built()).toBe("first")
  expect(readdirSync(folder).sort()).toEqual(["input", "output"])

  await buildIfChanged(output, [input], copyInput)
  expect(built()).toBe("second")
})

test("a killed run's draft is cleared, and a running one's is left alone", async () => {
  const killed = spawnSync(process.execPath, ["--version"]).pid
  for (const pid of [killed, process.ppid]) writeFileSync(`${output}.${pid}.partial`, "")
  writeFileSync(input, "second")
  await buildIfChanged(output, [input], copyInput)
  expect(readdirSync(folder).sort()).toEqual(["input", "output", `output.${process.ppid}.partial`])
})
