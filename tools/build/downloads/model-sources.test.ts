import { createHash } from "node:crypto"
import { once } from "node:events"
import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs"
import { createServer } from "node:http"
import { tmpdir } from "node:os"
import path from "node:path"
import { filesIn } from "./files"
import { findModelSources, HubOutOfReach } from "./model-sources"

jest.mock("@/tools/node/command")

const PUBLISHED = [
  { repository: "maker/small_det_onnx", name: "inference.onnx", content: "detector" },
  { repository: "maker/small_rec_onnx", name: "inference.onnx", content: "recogniser" },
  { repository: "maker/small_rec_onnx", name: "inference.yml", content: "config" },
].map((file) => ({
  ...file,
  revision: "abc",
  sha256: createHash("sha256").update(file.content).digest("hex"),
}))

let downloads, server, manifest, answer
const fromHub = () => findModelSources({ choice: "", manifest, downloads })

beforeEach(async () => {
  downloads = mkdtempSync(path.join(tmpdir(), "models-"))
  answer = jest.fn((response, content) => response.end(content))
  server = createServer((request, response) => {
    const asked = ({ repository, name }) => request.url === `/${repository}/resolve/abc/${name}`
    answer(response, PUBLISHED.find(asked).content)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  manifest = { hub: `http://127.0.0.1:${server.address().port}`, files: PUBLISHED }
})

afterEach(() => {
  server.close().closeAllConnections()
  rmSync(downloads, { recursive: true })
})

test("downloads the pinned files once", async () => {
  await fromHub()
  for (const [role, file] of Object.entries(await fromHub())) {
    expect(readFileSync(file, "utf8")).toBe(role)
  }
  expect(answer).toHaveBeenCalledTimes(3)
})

test.each([
  ["a refusal", (response) => response.writeHead(403).end(), /HTTP 403/],
  ["another file", (response) => response.end("other"), /SHA-256/],
  [
    "a broken connection",
    (response) =>
      response.writeHead(200, { "content-length": 99 }).write("de", () => response.destroy()),
    /terminated/,
  ],
])("%s leaves no file, and gives both ways on", async (_, fault, cause) => {
  answer.mockImplementation(fault)
  const error = await fromHub().catch((thrown) => thrown)
  expect(error).toBeInstanceOf(HubOutOfReach)
  expect(error.message).toMatch(cause)
  expect(error.message).toMatch(/OCR_MODELS=\/path.*\n.*OCR_MODELS=test/)
  expect(await filesIn(downloads)).toEqual([])
})

test("a test copy left in place is not used unasked", async () => {
  mkdirSync(path.join(downloads, "test-models"))
  for (const name of ["det.onnx", "rec.onnx"]) {
    writeFileSync(path.join(downloads, "test-models", name), "copy")
  }
  expect((await findModelSources({ choice: "test", downloads })).detector).toMatch("test-models")

  answer.mockImplementation((response) => response.writeHead(403).end())
  await expect(fromHub()).rejects.toBeInstanceOf(HubOutOfReach)
})

test("a phone build refuses the test copy", async () => {
  await expect(findModelSources({ choice: "test", forPhone: true })).rejects.toThrow(/phone build/)
})

test("a folder without the models says what it should hold", async () => {
  await expect(findModelSources({ choice: downloads })).rejects.toThrow(/must hold one "det" model/)
})
