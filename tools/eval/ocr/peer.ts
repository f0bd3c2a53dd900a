import { spawn, spawnSync } from "node:child_process"
import path from "node:path"
import { createInterface } from "node:readline"
import type { Case, Prediction } from "@/tools/cli/read-cases"

const PYTHON = process.env.PEER_PYTHON ?? "python3"

export const NO_PEER = `RapidOCR is left out, since ${PYTHON} cannot import it. To compare with it:
  python3 -m venv .cache/peer && .cache/peer/bin/pip install rapidocr==3.10.0 onnxruntime
  PEER_PYTHON=.cache/peer/bin/python npm run bench`

export type Peer = { predict(each: Case): Promise<Prediction>; stop(): void }

/** RapidOCR, fed one case at a time, so that a busy moment slows both readers alike. */
export function startPeer(cases: string): Peer | undefined {
  if (spawnSync(PYTHON, ["-c", "import rapidocr"]).status !== 0) return undefined
  const script = path.join(cases, "ocr", "rapidocr_peer.py")
  // Through cat, because Node's own pipe is a socket, which cannot be opened as a file.
  const child = spawn("sh", ["-c", 'cat | "$0" "$1" /dev/stdin --tuned', PYTHON, script], {
    stdio: ["pipe", "pipe", "inherit"],
  })
  const answers = createInterface({ input: child.stdout })[Symbol.asyncIterator]()
  return {
    async predict(each) {
      child.stdin.write(`${JSON.stringify(each)}\n`)
      const { done, value } = await answers.next()
      if (done) throw new Error(`RapidOCR stopped at ${each.id}.`)
      return JSON.parse(value)
    },
    stop: () => child.stdin.end(),
  }
}
