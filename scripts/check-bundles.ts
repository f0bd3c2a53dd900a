import { readdir } from "node:fs/promises"
import path from "node:path"
import { assetFaults, missingApiFaults, strayCodeFaults } from "@/tests/phone/bundles/bundle-faults"
import { type Bundle, type BundledAsset, exportBundles } from "@/tests/phone/bundles/exported"
import { compileWith, HERMESC } from "@/tests/phone/bundles/hermes"
import { sizesOf, sumOf, tableOf } from "@/tests/phone/bundles/sizes"
import { command, report } from "@/tools/node/command"
import { DICTIONARY_FILE, MODELS, PROJECT } from "@/tools/node/paths"

const MOST_MEGABYTES = 55

async function dataFiles(): Promise<string[]> {
  const models = (await readdir(MODELS)).filter((name) => !name.startsWith("."))
  return [DICTIONARY_FILE, ...models.map((name) => path.join(MODELS, name))].map((file) =>
    path.relative(PROJECT, file).replaceAll(path.sep, "/"),
  )
}

async function programOf({ file }: Bundle): Promise<BundledAsset> {
  if (HERMESC) return { source: "Hermes bytecode", file: await compileWith(HERMESC, file) }
  report("NOT COMPILED: React Native ships no Hermes compiler for this machine.")
  return { source: "JavaScript", file }
}

async function faultsOf(bundle: Bundle): Promise<string[]> {
  const sizes = await sizesOf([await programOf(bundle), ...bundle.assets])
  const total = sumOf("in all", sizes)
  report(`\n${bundle.platform}\n${tableOf([...sizes, total])}`)

  const assetSources = bundle.assets.map(({ source }) => source)
  const faults = [
    ...missingApiFaults(bundle),
    ...strayCodeFaults(bundle.map.sources),
    ...assetFaults(assetSources, await dataFiles()),
  ]
  if (total.compressed > MOST_MEGABYTES) faults.push(`it is over ${MOST_MEGABYTES} MB compressed`)
  // If Tailwind's output is late or lost, the export still succeeds, with no styles at all.
  if (!bundle.code.includes('"--page":{')) faults.push("it holds no styles")
  return [...new Set(faults)].map((fault) => `${bundle.platform}: ${fault}`)
}

command(async () => {
  const bundles = await exportBundles()
  const faults = (await Promise.all(bundles.map(faultsOf))).flat()
  if (faults.length > 0) throw new Error(`\n${faults.join("\n")}\n\nSee docs/phone.md.`)
  report("\nBoth phone bundles are sound.")
})
