import { execFile } from "node:child_process"
import path from "node:path"
import { promisify } from "node:util"

const PROGRAMS: Record<string, string | undefined> = {
  "linux x64": "linux64-bin/hermesc",
  "darwin x64": "osx-bin/hermesc",
  "darwin arm64": "osx-bin/hermesc",
  "win32 x64": "win64-bin/hermesc.exe",
}
const program = PROGRAMS[`${process.platform} ${process.arch}`]
const folder = path.dirname(require.resolve("hermes-compiler/package.json"))

/** React Native ships no compiler for Arm Linux. */
export const HERMESC = program && path.join(folder, "hermesc", program)

/** Compiles a script as a release build does, and gives the bytecode's file. */
export async function compileWith(hermesc: string, script: string): Promise<string> {
  const bytecode = `${script}.hbc`
  // With a source map beside it, the bytecode holds no debugging tables.
  const flags = ["-emit-binary", "-O", "-w", "-output-source-map", "-out", bytecode]
  await promisify(execFile)(hermesc, [...flags, script])
  return bytecode
}
