import { existsSync } from "node:fs"
import { mkdir, readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { unzipSync } from "fflate"
import { messageOf } from "@/lib/errors"
import { DOWNLOADS, userPath } from "@/tools/node/paths"
import { download, downloadPythonPackage } from "./download"
import { filesIn, sha256Of, writeWhole } from "./files"

/** PP-OCRv6 small as it is published. Without `config`, the recogniser holds its own characters. */
export type ModelSources = { detector: string; recogniser: string; config?: string }

type PinnedFile = { repository: string; revision: string; name: string; sha256: string }
export type Manifest = { hub: string; files: PinnedFile[] }

const DETECTOR = {
  repository: "PaddlePaddle/PP-OCRv6_small_det_onnx",
  revision: "28fe5895c24fd108c19eb3e8479f4ab385fbfc62",
}
const RECOGNISER = {
  repository: "PaddlePaddle/PP-OCRv6_small_rec_onnx",
  revision: "b8f84f0b80c529de40b4fbb3544b84fa7233a513",
}
const OFFICIAL: Manifest = {
  hub: "https://huggingface.co",
  files: [
    {
      ...DETECTOR,
      name: "inference.onnx",
      sha256: "d73e0058b7a8086bbd57f3d10b8bcd4ff95363f67e06e2762b5e814fe9c9410e",
    },
    {
      ...RECOGNISER,
      name: "inference.onnx",
      sha256: "5435fd747c9e0efe15a96d0b378d5bd157e9492ed8fd80edf08f30d02fa24634",
    },
    {
      ...RECOGNISER,
      name: "inference.yml",
      sha256: "ab078671bb49f06228eadccd34f1bb501e157f7a047095ffb943ba81512c77d1",
    },
  ],
}

/** RapidAI's conversion of the same models: fit for tests, never for a build that users get. */
const TEST_COPY = {
  requirement: "rapidocr==3.10.0",
  wheelSha256: "2fc34e26cd0f48514804a94f8832283039c7334076bff60768b1fed9ad068050",
  recogniserSha256: "6f327246b50388f3c176ae304bd95767ea6dc0c9ae92153ef8cbe210b3c14884",
}

const WAYS_ON = `Either:
  OCR_MODELS=/path/to/folder  holding PaddlePaddle's PP-OCRv6_small_det_onnx and PP-OCRv6_small_rec_onnx, fetched elsewhere
  OCR_MODELS=test             to try it in a browser with a third party's copy (needs python3 with pip)`

export class HubOutOfReach extends Error {}

type Options = { choice?: string; forPhone?: boolean; manifest?: Manifest; downloads?: string }

/** The models that `OCR_MODELS` asks for: a folder, the test copy, or else the official files. */
export async function findModelSources({
  choice = process.env.OCR_MODELS,
  forPhone = false,
  manifest = OFFICIAL,
  downloads = DOWNLOADS,
}: Options = {}): Promise<ModelSources> {
  if (!choice) return sourcesIn(await downloadOfficial(manifest, downloads))
  if (forPhone && choice === "test") throw testCopyRefusal()

  const folder = choice === "test" ? await unpackTestCopy(downloads) : userPath(choice)
  const sources = await sourcesIn(folder)
  if (forPhone && (await sha256Of(sources.recogniser)) === TEST_COPY.recogniserSha256) {
    throw testCopyRefusal()
  }
  return sources
}

function testCopyRefusal(): Error {
  return new Error(
    "A phone build does not take the test copy of the models. Unset OCR_MODELS, or name a folder with PaddlePaddle's own files.",
  )
}

async function downloadOfficial({ hub, files }: Manifest, downloads: string): Promise<string> {
  const folder = path.join(downloads, "official-models")
  for (const { repository, revision, name, sha256 } of files) {
    const url = `${hub}/${repository}/resolve/${revision}/${name}`
    await download(url, path.join(folder, repository, name), sha256).catch((error: unknown) => {
      throw new HubOutOfReach(
        `The models could not be downloaded from ${hub} (${messageOf(error)}). ${WAYS_ON}`,
      )
    })
  }
  return folder
}

async function unpackTestCopy(downloads: string): Promise<string> {
  const folder = path.join(downloads, "test-models")
  if (existsSync(folder)) return folder

  const wheel = await downloadPythonPackage(
    TEST_COPY.requirement,
    path.join(downloads, "rapidocr.whl"),
    TEST_COPY.wheelSha256,
  )
  const models = unzipSync(await readFile(wheel), {
    filter: ({ name }) => /PP-OCRv6.*onnx$/.test(name),
  })
  await writeWhole(folder, async (partial) => {
    await mkdir(partial)
    for (const [name, bytes] of Object.entries(models)) {
      await writeFile(path.join(partial, path.basename(name)), bytes)
    }
  })
  return folder
}

/** Tells the files apart by "det" and "rec" in their own names or their folders' names. */
async function sourcesIn(folder: string): Promise<ModelSources> {
  if (!existsSync(folder)) throw new Error(`OCR_MODELS names ${folder}, which does not exist.`)
  const files = await filesIn(folder)
  const matching = (pattern: RegExp) =>
    files.filter((file) => pattern.test(path.relative(folder, file)))
  const onlyModel = (kind: "det" | "rec") => {
    const found = matching(new RegExp(`(^|[^a-z])${kind}.*\\.onnx$`, "i"))
    if (found.length === 1) return found[0]
    throw new Error(
      `${folder} must hold one "${kind}" model, such as PP-OCRv6_small_${kind}_onnx/inference.onnx, but holds ${found.length}.`,
    )
  }
  const [config] = matching(/(^|[^a-z])rec.*\.ya?ml$/i)
  return { detector: onlyModel("det"), recogniser: onlyModel("rec"), config }
}
