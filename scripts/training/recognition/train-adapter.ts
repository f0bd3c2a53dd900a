import { writeFile } from "node:fs/promises"
import { command, report } from "../../command"
import { encodeAdapter } from "../../models/adapter"
import { TRAINED_FILES } from "../../models/classes"
import { userPath } from "../../paths"
import { findModelSources } from "../../setup/model-sources"
import { type Example, examplesIn, openFrozenModel } from "./examples"
import { fitAdapter } from "./fit-adapter"
import { Random } from "./random"
import { spareRareClasses } from "./rare-classes"

const EPOCHS = 3

command(async () => {
  const folders = process.argv.slice(2).map(userPath)
  if (folders.length === 0) throw new Error("Name the folders that make-lines.ts wrote.")
  const model = await openFrozenModel(await findModelSources())
  const random = new Random(1)
  const examples: Example[] = []
  for (const folder of folders) {
    for await (const example of examplesIn(folder, model, random)) {
      if (examples.push(example) % 1000 === 0) report(`${examples.length} lines read`)
    }
  }
  const adapter = await fitAdapter(examples, model, EPOCHS, random)
  spareRareClasses(adapter, model.classes.adapted, examples)
  await writeFile(TRAINED_FILES.adapter, encodeAdapter(adapter))
})
