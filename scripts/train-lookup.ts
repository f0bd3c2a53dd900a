import { writeFile } from "node:fs/promises"
import { parseArgs } from "node:util"
import { ensureDictionary } from "@/tools/build/dictionary/prepare"
import { command, report } from "@/tools/node/command"
import { openNodeDatabase } from "@/tools/node/database"
import { DEFAULT_CASES, LOOKUP_WEIGHTS, userPath } from "@/tools/node/paths"
import { cachedDictionaryOver } from "@/tools/train/lookup/cached-dictionary"
import { readCorpora } from "@/tools/train/lookup/corpora"
import { scoreHeldOut } from "@/tools/train/lookup/held-out"
import { inputsOf, recordWeights } from "@/tools/train/lookup/manifest"
import { fitWeights, trainingSetOf } from "@/tools/train/lookup/train-weights"

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { "held-out": { type: "boolean" } },
  })
  const folder = positionals[0] ? userPath(positionals[0]) : DEFAULT_CASES
  await ensureDictionary()
  const dictionary = await cachedDictionaryOver(openNodeDatabase())
  const { all, kept, heldOut } = await readCorpora(dictionary, folder)
  if (values["held-out"]) {
    const weights = fitWeights(await trainingSetOf(dictionary, kept))
    const { figures, misses } = await scoreHeldOut(
      { ...dictionary, readWeights: async () => weights },
      heldOut,
      folder,
    )
    for (const miss of misses) console.log(JSON.stringify(miss))
    return console.table(figures)
  }
  const inputs = await inputsOf(folder)
  await writeFile(LOOKUP_WEIGHTS, fitWeights(await trainingSetOf(dictionary, all)))
  recordWeights(inputs)
  report(`Wrote ${LOOKUP_WEIGHTS}. \`npm run setup\` puts them into the dictionary.`)
})
