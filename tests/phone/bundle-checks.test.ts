import { mkdtempSync, rmSync, statSync, writeFileSync } from "node:fs"
import { tmpdir } from "node:os"
import path from "node:path"
import { transformSync } from "esbuild"
import { assetFaults, missingApiFaults, strayCodeFaults } from "@/tests/phone/bundles/bundle-faults"
import { compileWith, HERMESC } from "@/tests/phone/bundles/hermes"
import { MISSING_APIS } from "@/tests/phone/bundles/missing-apis"

/** Minifies one file, with a source map, as the bundler would. */
function faultsIn(source, sourcefile = "/lib/planted.ts") {
  const { code, map } = transformSync(source, { sourcefile, sourcemap: true, minify: true })
  return missingApiFaults({ code, map: JSON.parse(map) })
}

describe("the scan for missing APIs", () => {
  test.each(Object.values(MISSING_APIS).flat())("catches a planted %s", (api) => {
    const use = api.startsWith(".") ? `value${api}()` : `use(${api})`
    expect(faultsIn(`const value = load()\n${use}`)).toEqual([
      `/lib/planted.ts:2 uses ${api}, which a phone lacks`,
    ])
  })

  test.each([
    "new globalThis.Intl.Segmenter('ja')",
    "globalThis.crypto.randomUUID()",
    "crypto?.randomUUID()",
    "rows?.toSorted()",
    "rows['toSorted']()",
    "byWord.values().map(String)",
    "text.matchAll(pattern).toArray()",
    "new RegExp(pattern, 'gv')",
    "new TextDecoder('utf-16le')",
  ])("catches %s", (source) => {
    expect(faultsIn(source)).toHaveLength(1)
  })

  test.each([
    "use(globalThis.crypto?.randomUUID?.() ?? fallback())",
    "use(typeof Buffer)",
    "use((document) => document.title)",
    "use('Object.groupBy')",
    "Object.keys(table).map(String)",
    "use([...byWord.values()].map(String))",
    "new TextDecoder('utf-8')",
  ])("lets %s pass", (source) => {
    expect(faultsIn(source)).toEqual([])
  })

  test("excuses a library only for the uses that have been read", () => {
    const zustand = "/node_modules/zustand/middleware.js"
    expect(faultsIn("use(localStorage)", zustand)).toEqual([])
    expect(faultsIn("use(indexedDB)", zustand)).toHaveLength(1)
  })
})

const whereItRuns = HERMESC ? describe : describe.skip

whereItRuns("the Hermes compiler", () => {
  const folder = mkdtempSync(path.join(tmpdir(), "kanji-camera-"))
  afterAll(() => rmSync(folder, { recursive: true }))

  function compile(source) {
    writeFileSync(path.join(folder, "planted.js"), source)
    return compileWith(HERMESC, path.join(folder, "planted.js"))
  }

  test("takes Unicode scripts and lookbehind", async () => {
    expect(statSync(await compile("print(/(?<=お)\\p{Script=Han}/u)")).size).toBeGreaterThan(0)
  })

  test.each(["/[\\p{L}--[a-z]]/v", "/(?i:a)b/", "/(?<a>x)|(?<a>y)/"])(
    "refuses %s",
    async (pattern) => {
      await expect(compile(`print(${pattern})`)).rejects.toThrow("Invalid regular expression")
    },
  )
})

test("code for Node, a browser or tests is caught", () => {
  const strays = [
    "/tools/node/database.ts",
    "/tests/support/canned-recogniser.ts",
    "/app/index.test.tsx",
    "/lib/pictures/bitmap.web.ts",
    "/node_modules/onnxruntime-web/dist/ort.js",
  ]
  const sound = ["/lib/pictures/bitmap.native.ts", "/node_modules/onnxruntime-common/index.js"]
  expect(strayCodeFaults([...sound, ...strays]).map((fault) => fault.split(" ")[0])).toEqual(strays)
})

test("an asset that is missing, misplaced or would collide on Android is caught", () => {
  const wanted = ["models/reader.onnx", "models/reader.bin", "dictionary.db"]
  expect(assetFaults(["models/reader.onnx", "models/reader.bin", "sqlite.wasm"], wanted)).toEqual([
    "dictionary.db is not packaged",
    "models/reader.bin would take another file's resource name on Android",
    "sqlite.wasm is for a browser",
  ])
})
