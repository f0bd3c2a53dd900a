import { spawnSync } from "node:child_process"
import path from "node:path"

const PROGRAMS: Record<string, string | undefined> = {
  "linux x64": "linux64-bin/hermesc",
  "darwin x64": "osx-bin/hermesc",
  "darwin arm64": "osx-bin/hermesc",
  "win32 x64": "win64-bin/hermesc.exe",
}

/** Compiles a script as a release build does, and gives the bytecode's file. */
export function compileForHermes(script: string): string {
  const machine = `${process.platform} ${process.arch}`
  const program = PROGRAMS[machine]
  if (!program) throw new Error(`React Native ships no Hermes compiler for ${machine}.`)

  const folder = path.dirname(require.resolve("hermes-compiler/package.json"))
  const bytecode = `${script}.hbc`
  // With a source map beside it, the bytecode holds no debugging tables.
  const flags = ["-emit-binary", "-O", "-w", "-output-source-map", "-out", bytecode]
  const { status, stderr } = spawnSync(path.join(folder, "hermesc", program), [...flags, script], {
    encoding: "utf8",
  })
  if (status !== 0) throw new Error(`Hermes cannot compile ${script}:\n${stderr?.slice(0, 2000)}`)
  return bytecode
}
