import { execFileSync } from "node:child_process"
import { existsSync, readFileSync } from "node:fs"
import path from "node:path"
import type { TrainingInput } from "@/tools/build/manifest"
import { PROJECT } from "@/tools/node/paths"

const REQUIREMENTS = path.join(PROJECT, "tools", "train", "requirements.txt")
const ENVIRONMENT = path.join(PROJECT, ".cache", "python")

/** Runs a script with the pinned packages: in `TRAINING_PYTHON`, or else in one made in `.cache`. */
export function runPython(script: string, ...words: string[]): void {
  const python = process.env.TRAINING_PYTHON ?? path.join(ENVIRONMENT, "bin", "python")
  if (!existsSync(python)) run("python3", "-m", "venv", ENVIRONMENT)
  run(python, "-m", "pip", "install", "--quiet", "--requirement", REQUIREMENTS)
  run(python, "-B", script, ...words)
}

function run(program: string, ...words: string[]): void {
  execFileSync(program, words, { stdio: "inherit" })
}

/** What a trained file's manifest says of the Python packages. */
export function pythonInputs(): TrainingInput[] {
  return readFileSync(REQUIREMENTS, "utf8")
    .trim()
    .split("\n")
    .map((row) => row.split("=="))
    .map(([name, version]) => ({ name, source: `PyPI: ${name}`, version }))
}
