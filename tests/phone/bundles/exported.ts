import { readFile } from "node:fs/promises"
import type { SourceMapPayload } from "node:module"
import path from "node:path"
import { PROJECT } from "@/tools/node/paths"
import { METRO_WORKERS, runProgram } from "@/tools/node/run-program"

const FOLDER = ".cache/phone"

/** `source` is the file that it was copied from, given from the project's root. */
export type BundledAsset = { source: string; file: string }

export type Bundle = {
  platform: string
  file: string
  code: string
  map: SourceMapPayload
  assets: BundledAsset[]
}

type Metadata = { fileMetadata: Record<string, { bundle: string; assets: { path: string }[] }> }
type AssetMap = Record<string, { files: string[]; fileHashes: string[] }>

const exported = (name: string) => path.join(PROJECT, FOLDER, name)
const readJson = async (name: string) => JSON.parse(await readFile(exported(name), "utf8"))

/** Exports what a release build holds for each phone, as JavaScript so that it can be scanned. */
export async function exportBundles(): Promise<Bundle[]> {
  // Like a release build, which leaves shrinking to Hermes.
  const output = `--no-minify --no-bytecode --source-maps --dump-assetmap --output-dir ${FOLDER}`
  runProgram(`npx expo export -p android -p ios ${METRO_WORKERS} ${output}`)
  const { fileMetadata }: Metadata = await readJson("metadata.json")
  const assetMap: AssetMap = await readJson("assetmap.json")
  const sourceByHash = new Map(
    Object.values(assetMap).flatMap(({ files, fileHashes }) =>
      files.map((file, index) => [fileHashes[index], path.relative(PROJECT, file)]),
    ),
  )
  return Promise.all(
    Object.entries(fileMetadata).map(async ([platform, { bundle, assets }]) => ({
      platform,
      file: exported(bundle),
      code: await readFile(exported(bundle), "utf8"),
      map: await readJson(`${bundle}.map`),
      assets: [...new Set(assets.map((asset) => asset.path))].map((name) => ({
        source: (sourceByHash.get(path.basename(name)) ?? name).replaceAll(path.sep, "/"),
        file: exported(name),
      })),
    })),
  )
}
