import { createHash } from "node:crypto"
import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import type { Span } from "@/lib/lookup/core/types"
import { PROJECT } from "@/tools/node/paths"

/** A word as it is written in `texts/`: `生:なま=draft`, or `上野@うえの` for a name. */
export type Token = Span & {
  written: string
  /** Its reading, or another writing of its entry. */
  hint: string | undefined
  /** Any of these is in a gloss of the sense that is meant. */
  keywords: string[]
  isName: boolean
}

export type TokenisedText = { id: string; genre: string; text: string; tokens: Token[] }

export const EVERYDAY_TEXTS = path.join(PROJECT, "tools", "train", "everyday", "texts")

/** A leading ? leaves a word unlabelled, for one that the dictionary lacks. */
const TOKEN = /^\??(.+?)(?:([:@])([^=\d]*))?(?:=(.+))?$/
const GAPS: Record<string, string> = { _: " ", "|": "\n" }
const HELD_OUT_EVERY = 10

export function parseLine(line: string): Pick<TokenisedText, "text" | "tokens"> {
  const tokens: Token[] = []
  let text = ""
  for (const written of line.split(" ")) {
    const [, printed, mark, hint, keywords] = TOKEN.exec(written) ?? ["", ""]
    const start = text.length
    text += GAPS[written] ?? printed
    if (written in GAPS || written.startsWith("?") || !printed) continue
    tokens.push({
      start,
      end: text.length,
      written,
      hint: hint || undefined,
      keywords: keywords?.toLowerCase().replaceAll("_", " ").split(",") ?? [],
      isName: mark === "@",
    })
  }
  return { text, tokens }
}

/** Every line of `texts/`. The labels are model-labelled. */
export function readTokenisedTexts(): TokenisedText[] {
  return readdirSync(EVERYDAY_TEXTS)
    .sort()
    .flatMap((file) =>
      readFileSync(path.join(EVERYDAY_TEXTS, file), "utf8")
        .split("\n")
        .flatMap((line, at) =>
          line === "" || line.startsWith("# ")
            ? []
            : [{ id: `${file}:${at + 1}`, genre: path.parse(file).name, ...parseLine(line) }],
        ),
    )
}

/** By the text's hash, so that a text stays on its side when others are added. */
export function isHeldOut({ text }: { text: string }): boolean {
  return createHash("sha256").update(text).digest().readUInt32BE() % HELD_OUT_EVERY === 0
}
