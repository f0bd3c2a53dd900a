import { createHash } from "node:crypto"
import { readFileSync, writeFileSync } from "node:fs"
import path from "node:path"
import { z } from "zod"
import { filesIn } from "@/tools/build/downloads/files"
import { PROJECT, TRAINED } from "@/tools/node/paths"

const INPUT = z.object({
  name: z.string(),
  /** Where to get it: a package's registry and name, an address, or a path in the project. */
  source: z.string(),
  version: z.string().optional(),
  sha256: z.string().optional(),
  format: z.string().optional(),
  licence: z.string().optional(),
})

const MANIFEST = z.object({
  command: z.string(),
  sha256: z.string(),
  madeFor: z.string(),
  inputs: z.array(INPUT),
})

export type TrainingInput = z.infer<typeof INPUT>

type Training = {
  /** What rebuilds the file: `npm run train:lookup`. */
  command: string
  /** Whatever the file's numbers go by, as JSON: the features' names, or the list of classes. */
  madeFor: unknown
  inputs: TrainingInput[]
}

function hashOf(content: string | Uint8Array): string {
  return createHash("sha256").update(content).digest("hex")
}

function manifestOf(file: string): string {
  return path.join(path.dirname(file), `${path.parse(file).name}.manifest.json`)
}

/** Writes the manifest beside a trained file that has just been written. */
export function recordTrained(file: string, { command, madeFor, inputs }: Training): void {
  const manifest = {
    command,
    sha256: hashOf(readFileSync(file)),
    madeFor: hashOf(JSON.stringify(madeFor)),
    inputs,
  }
  writeFileSync(manifestOf(file), `${JSON.stringify(manifest, null, 2)}\n`)
}

/** Weights go by position, so a file made for other features or classes would misread quietly. */
export function checkTrained(file: string, madeFor: unknown): void {
  const manifest = MANIFEST.parse(JSON.parse(readFileSync(manifestOf(file), "utf8")))
  const refuse = (reason: string) => {
    const name = path.relative(TRAINED, file)
    throw new Error(`${name} ${reason}. Rebuild it with: ${manifest.command}`)
  }
  if (manifest.sha256 !== hashOf(readFileSync(file))) {
    refuse("is not the file that its manifest describes")
  }
  if (manifest.madeFor !== hashOf(JSON.stringify(madeFor))) {
    refuse("was made for other features or classes")
  }
}

/** A file or a folder of the project, as an input. */
export async function projectInput(name: string, place: string): Promise<TrainingInput> {
  const contents = (await filesIn(place)).map((file) => readFileSync(file))
  return { name, source: path.relative(PROJECT, place), sha256: hashOf(Buffer.concat(contents)) }
}
