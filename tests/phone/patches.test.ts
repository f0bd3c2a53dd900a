import fs from "node:fs"
import path from "node:path"
import { PROJECT } from "@/tools/node/paths"
import { syntaxFaults } from "./native-syntax"

const read = (...parts) => fs.readFileSync(path.join(PROJECT, ...parts), "utf8")

const patchedFiles = fs
  .readdirSync(path.join(PROJECT, "patches"))
  .flatMap((patch) => [...read("patches", patch).matchAll(/^\+\+\+ b\/(.*\.(?:kt|swift))$/gm)])
  .map(([, file]) => file)

describe.each(patchedFiles)("%s", (file) => {
  const source = read(file)

  test("parses", () => {
    expect(syntaxFaults(file, source)).toEqual([])
  })

  test.each([
    ["a lost brace", /^\}$/m, ""],
    ["a stray parenthesis", /^( *(?:return|va[lr]|let) .*\))$/m, "$1)"],
  ])("would not parse with %s", (_, place, slip) => {
    expect(syntaxFaults(file, source.replace(place, slip))).not.toEqual([])
  })
})
