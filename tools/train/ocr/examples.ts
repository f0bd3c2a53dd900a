import { open } from "node:fs/promises"
import path from "node:path"
import { cropLine, planCrop } from "@/lib/ocr/recognise/line-crop"
import { report } from "@/tools/node/command"
import { Random } from "@/tools/train/random"
import { fetchFonts, type Split } from "@/tools/train/scenes/fonts"
import { type Materials, Studio } from "@/tools/train/scenes/studio"
import { openTypefaces } from "@/tools/train/scenes/typeface"
import { loadVocabulary } from "@/tools/train/scenes/vocabulary"
import type { PrintedWord } from "./corpus"
import { LineTexts, type Strengths } from "./line-texts"
import type { Planner } from "./sheet-plans"
import { makeSheet } from "./sheets"
import { fetchWrittenFonts } from "./written-fonts"

/** Typefaces keep every outline, so they are opened anew after this many sheets. */
const SHEETS_A_STUDIO = 1000

type Course = { lines: number; seed: number; planner: Planner }
type Sources = { strengths: Strengths; spellings: PrintedWord[] }

export async function loadLineMaterials(split: Split): Promise<Materials> {
  const fonts = [...(await fetchFonts(split)), ...(await fetchWrittenFonts(split))]
  return { typefaces: openTypefaces(fonts), vocabulary: await loadVocabulary(split) }
}

/** Writes strips as the app cuts them to `strips.bin`, and their shapes and labels to `lines.jsonl`. */
export async function writeExamples(
  stage: Course,
  { strengths, spellings }: Sources,
  folder: string,
): Promise<void> {
  const random = new Random(stage.seed)
  let studio = new Studio(await loadLineMaterials("training"), random)
  const texts = new LineTexts(strengths, spellings, studio.writer, random)
  const classOf = new Map([...strengths.keys()].map((text, index) => [text, index]))

  await using strips = await open(path.join(folder, "strips.bin"), "w")
  await using index = await open(path.join(folder, "lines.jsonl"), "w")
  let [offset, written, sheets] = [0, 0, 0]
  for (const { setting, texts: runs, shapeOf } of stage.planner(texts, random)) {
    const { pixels, lines } = await makeSheet(studio, runs, setting)
    for (const { line, label: text } of lines) {
      const label = Array.from(text, (each) => classOf.get(each))
      if (label.includes(undefined)) continue
      const crop = planCrop(line, shapeOf(line))
      const row = { offset, columns: crop.width, rows: crop.height, vertical: line.vertical, label }
      offset += (await strips.write(await cropLine(pixels, crop))).bytesWritten
      await index.write(`${JSON.stringify(row)}\n`)
      if (++written === stage.lines) return
    }
    if (++sheets % SHEETS_A_STUDIO === 0) {
      report(`${written} of ${stage.lines} lines`)
      studio = new Studio(await loadLineMaterials("training"), random)
    }
  }
}
