import { readdir } from "node:fs/promises"
import path from "node:path"
import { command, report } from "../command"
import { DICTIONARY_FILE, MODELS, PROJECT } from "../paths"
import { assetFaults, missingApiFaults, strayCodeFaults } from "./bundle-faults"
import { type Bundle, exportBundles } from "./exported"
import { compileForHermes } from "./hermes"
import { sizesOf, sumOf, tableOf } from "./sizes"

const MOST_MEGABYTES = 55

async function dataFiles(): Promise<string[]> {
  const models = (await readdir(MODELS)).filter((name) => !name.startsWith("."))
  return [DICTIONARY_FILE, ...models.map((name) => path.join(MODELS, name))].map((file) =>
    path.relative(PROJECT, file).replaceAll(path.sep, "/"),
  )
}

async function faultsOf(bundle: Bundle): Promise<string[]> {
  const bytecode = { source: "Hermes bytecode", file: compileForHermes(bundle.file) }
  const sizes = await sizesOf([bytecode, ...bundle.assets])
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
  const faults: string[] = []
  for (const bundle of await exportBundles()) faults.push(...(await faultsOf(bundle)))
  if (faults.length > 0) throw new Error(`\n${faults.join("\n")}\n\nSee docs/phone.md.`)
  report("\nBoth phone bundles are sound.")
})
