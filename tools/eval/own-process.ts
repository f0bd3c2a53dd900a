import { execFileSync } from "node:child_process"
import path from "node:path"
import { buildSync } from "esbuild"
import { PROJECT } from "@/tools/node/paths"

/** Node's flags for running as Hermes does. */
export const WITHOUT_JIT = ["--jitless", "--no-expose-wasm"]

/** Runs a script in a Node of its own. It is bundled first, since tsx needs WebAssembly. */
export function runInOwnProcess(script: string, args: string[], nodeFlags: string[] = []): void {
  // Two folders deep, where `paths.ts` expects to be.
  const outfile = path.join(PROJECT, ".cache", "scripts", `${path.parse(script).name}.cjs`)
  buildSync({
    entryPoints: [script],
    outfile,
    bundle: true,
    platform: "node",
    packages: "external",
  })
  execFileSync(process.execPath, [...nodeFlags, outfile, ...args], { stdio: "inherit" })
}
