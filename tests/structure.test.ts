import { existsSync, readdirSync, readFileSync, statSync } from "node:fs"
import path from "node:path"
import { preProcessFile } from "typescript"
import { PROJECT } from "@/tools/node/paths"

/** The app's folders, from the top. Each may import only those after it. */
const LAYERS = ["app", "components", "hooks", "stores", "db", "lib"]

const SOURCES = [...LAYERS, "scripts", "tools"]
  .flatMap((top) =>
    readdirSync(path.join(PROJECT, top), { recursive: true }).map((name) => `${top}/${name}`),
  )
  .filter((file) => /\.tsx?$/.test(file) && !file.includes(".test."))

function folderOf(target) {
  const place = path.join(PROJECT, target)
  return existsSync(place) && statSync(place).isDirectory() ? target : path.dirname(target)
}

const IMPORTS = SOURCES.flatMap((file) =>
  preProcessFile(readFileSync(path.join(PROJECT, file), "utf8"))
    .importedFiles.map(({ fileName }) => fileName)
    .filter((name) => /^(@\/|\.)/.test(name))
    .map((name) => (name[0] === "@" ? name.slice(2) : path.join(path.dirname(file), name)))
    .map((target) => ({ file, from: path.dirname(file), to: folderOf(target) })),
).filter(({ from, to }) => from !== to && to !== "." && !to.startsWith("assets"))

const describeImport = ({ file, to }) => `${file} imports ${to}/`

test("the app imports only from lower layers", () => {
  const layerOf = (folder) => LAYERS.indexOf(folder.split("/")[0])
  const upwards = IMPORTS.filter(
    ({ from, to }) => layerOf(from) >= 0 && layerOf(to) < layerOf(from),
  )
  expect(upwards.map(describeImport)).toEqual([])
})

test("no folders import each other in a circle", () => {
  let tangled = IMPORTS
  for (let before; before !== tangled.length; ) {
    before = tangled.length
    const importers = new Set(tangled.map(({ from }) => from))
    const imported = new Set(tangled.map(({ to }) => to))
    tangled = tangled.filter(({ from, to }) => imported.has(from) && importers.has(to))
  }
  expect(tangled.map(describeImport)).toEqual([])
})
