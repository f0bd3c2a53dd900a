import { NAME_KINDS } from "@/lib/dictionary/names"
import { writeNamesTable } from "@/tools/build/dictionary/names"
import { recordTrained } from "@/tools/build/manifest"
import { command, report } from "@/tools/node/command"
import { NAMES_TABLE } from "@/tools/node/paths"
import { gatherEvidence } from "@/tools/train/names/gather"
import { readMozc } from "@/tools/train/names/mozc"
import {
  asTrainingInput,
  fetchPackage,
  JMNEDICT,
  MOZC,
  POSTCODES,
} from "@/tools/train/names/packages"
import { selectNames } from "@/tools/train/names/select"
import { readAddresses, readJmnedict } from "@/tools/train/names/sources"

command(async () => {
  const mozc = readMozc(await fetchPackage(MOZC))
  const jmnedict = readJmnedict(await fetchPackage(JMNEDICT))
  const addresses = readAddresses(await fetchPackage(POSTCODES))
  const names = selectNames(gatherEvidence({ mozc, jmnedict, addresses }), mozc)
  writeNamesTable(names)
  recordTrained(NAMES_TABLE, {
    command: "npm run train:names",
    madeFor: NAME_KINDS,
    inputs: [MOZC, JMNEDICT, POSTCODES].map(asTrainingInput),
  })
  for (const kind of NAME_KINDS) {
    report(`${kind}: ${names.filter((name) => name.kind === kind).length}`)
  }
})
