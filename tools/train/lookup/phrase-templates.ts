import { readdirSync, readFileSync } from "node:fs"
import path from "node:path"
import type { Span } from "@/lib/lookup/core/types"
import type { Sentence } from "@/tools/cli/lookup-scorer"
import { PROJECT } from "@/tools/node/paths"
import type { Random } from "@/tools/train/random"
import { TRAINING } from "./tuning"

/** A word with another of its writings, which tells its entry. A name has none. */
export type Mark = Span & { writing: string | undefined }
export type Phrase = { text: string; marks: Mark[] }

type Slots = Record<string, string[]>

const FOLDER = path.join(PROJECT, "tools", "train", "lookup", "phrases")
const SLOTS_FILE = "slots.txt"
const CHOICE = /\{([^{}]*)\}/
const SLOT = /<(\w+)>/g
const MARK = /\[([^:\]]+)(?::([^\]]+))?\]/

function linesOf(file: string): string[] {
  const lines = readFileSync(path.join(FOLDER, file), "utf8").split("\n")
  return lines.filter((line) => line !== "" && !line.startsWith("#"))
}

function slotsFrom(sentences: Sentence[]): Slots {
  const printed = sentences.flatMap(({ text, words }) =>
    words.map(({ start, end, minEnd = end }) => text.slice(start, minEnd)),
  )
  const wordsLike = (pattern: RegExp) => [...new Set(printed.filter((text) => pattern.test(text)))]
  const listed = linesOf(SLOTS_FILE).map((line) => line.split(" "))
  return {
    ...Object.fromEntries(listed.map(([name, fillers]) => [name, fillers.split("|")])),
    noun: wordsLike(/^[一-鿿]{2}$/),
    loanword: wordsLike(/^[ァ-ー]{3,}$/),
  }
}

function variantsOf(template: string): string[] {
  const choice = CHOICE.exec(template)
  if (!choice) return [template]
  return choice[1].split("|").flatMap((option) => variantsOf(template.replace(CHOICE, option)))
}

function parsed(marked: string): Phrase {
  const marks: Mark[] = []
  let text = marked
  for (let mark = MARK.exec(text); mark; mark = MARK.exec(text)) {
    const [, printed, writing] = mark
    marks.push({ start: mark.index, end: mark.index + printed.length, writing })
    text = text.replace(MARK, printed)
  }
  return { text, marks }
}

/**
 * The phrases of the templates in `phrases/`, which are model-labelled. `{a|b}` gives a variant
 * for each option, `<slot>` is filled at random, and `[下:か]` or `[新宿]` marks a word or a name.
 */
export function drawPhrases(sentences: Sentence[], random: Random): Phrase[] {
  const slots = slotsFrom(sentences)
  const files = readdirSync(FOLDER).filter((file) => file !== SLOTS_FILE)
  return files
    .sort()
    .flatMap(linesOf)
    .flatMap((template) => {
      const variants = variantsOf(template)
      const share = Math.ceil(TRAINING.drawsPerTemplate / variants.length)
      const draws =
        template.search(SLOT) < 0
          ? TRAINING.drawsWithoutSlots
          : Math.max(share, TRAINING.drawsPerVariant)
      return variants.flatMap((variant) =>
        Array.from({ length: draws }, () =>
          parsed(variant.replace(SLOT, (_, name) => random.pick(slots[name]))),
        ),
      )
    })
}
