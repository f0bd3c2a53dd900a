import { writeFile } from "node:fs/promises"
import { parseArgs } from "node:util"
import { findModelSources } from "@/tools/build/downloads/model-sources"
import { encodeAdapter } from "@/tools/build/models/adapter"
import { TRAINED_FILES } from "@/tools/build/models/classes"
import { command, report } from "@/tools/node/command"
import { userPath } from "@/tools/node/paths"
import { Random } from "@/tools/train/random"
import { type Example, examplesIn, openFrozenModel } from "./examples"
import { fitAdapter } from "./fit-adapter"
import { spareRareClasses } from "./rare-classes"

const EPOCHS = 4

command(async () => {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { out: { type: "string", default: TRAINED_FILES.adapter } },
  })
  if (positionals.length !== 1) throw new Error("Usage: train-adapter.ts LINES [--out FILE]")
  const model = await openFrozenModel(await findModelSources())
  const random = new Random(1)
  const examples: Example[] = []
  for await (const example of examplesIn(userPath(positionals[0]), model, random)) {
    if (examples.push(example) % 1000 === 0) report(`${examples.length} lines read`)
  }
  const adapter = await fitAdapter(examples, model, EPOCHS, random)
  spareRareClasses(adapter, model.classes.adapted, examples)
  await writeFile(userPath(values.out), encodeAdapter(adapter))
})
