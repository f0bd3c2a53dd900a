import { writeFile } from "node:fs/promises"
import path from "node:path"
import { groupBy, partition } from "es-toolkit/array"
import { MODEL_MADE_FOR } from "@/lib/lookup/senses/features"
import { packSenseModel } from "@/lib/lookup/senses/model"
import { dictionaryInput } from "@/tools/build/dictionary/prepare"
import { findDictionarySources } from "@/tools/build/downloads/dictionary-sources"
import { sha256Of } from "@/tools/build/downloads/files"
import { projectInput, recordTrained } from "@/tools/build/manifest"
import { openDictionary } from "@/tools/cli/entries"
import { command, report } from "@/tools/node/command"
import { DEFAULT_CASES, LOOKUP_WEIGHTS, SENSE_MODEL, userPath } from "@/tools/node/paths"
import { EVERYDAY_TEXTS } from "@/tools/train/everyday/notation"
import { gatherExamples } from "@/tools/train/senses/examples"
import { accuracyOf, fitSenseWeights } from "@/tools/train/senses/fit"
import { distilGlossVectors, ENCODER_INPUTS } from "@/tools/train/senses/gloss-vectors"

const INDEXED_SENTENCES = "readings/sense-training.jsonl.gz"

command(async () => {
  const cases = process.argv[2] ? userPath(process.argv[2]) : DEFAULT_CASES
  const indexed = path.join(cases, INDEXED_SENTENCES)
  const { jmdict } = await findDictionarySources()
  const dictionary = await openDictionary()
  const inputs = [
    await projectInput("Everyday texts, model-labelled", EVERYDAY_TEXTS),
    await projectInput("The lattice's weights, which cut the texts into words", LOOKUP_WEIGHTS),
    {
      name: "Tanaka Corpus, 19,987 sentences with senses (Yasuhito Tanaka, Tatoeba, EDRDG)",
      source: `${INDEXED_SENTENCES} in the folder of cases, from the EDRDG's examples.utf`,
      sha256: await sha256Of(indexed),
      format: "JSON lines: a text, and words with their span, JMdict id and sense's glosses",
      licence: "CC BY 2.0 FR",
    },
    await dictionaryInput(),
    ...ENCODER_INPUTS,
  ]
  const vectors = await distilGlossVectors(jmdict)
  const examples = await gatherExamples(dictionary, vectors, indexed)

  const [heldOut, rest] = partition(examples, (example) => example.heldOut)
  const trial = fitSenseWeights(rest)
  for (const [among, tests] of Object.entries(groupBy(heldOut, (example) => example.among))) {
    const [before, after] = [new Int32Array(1), trial].map((slots) =>
      accuracyOf(slots, tests).toFixed(1),
    )
    report(
      `${tests.length} held-out choices among ${among}: ${before}% right in JMdict's order, ${after}% in the model's.`,
    )
  }

  await writeFile(SENSE_MODEL, packSenseModel({ vectors, slots: fitSenseWeights(examples) }))
  recordTrained(SENSE_MODEL, { command: "npm run train:senses", madeFor: MODEL_MADE_FOR, inputs })
  report(`Wrote ${SENSE_MODEL}. \`npm run setup\` puts it into the dictionary.`)
})
