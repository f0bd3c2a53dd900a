import { asideFeaturesAmong } from "@/lib/ocr/filter/main-text"
import { gapsAmong } from "@/lib/ocr/layout/gaps"
import { rowEndsAmong } from "@/lib/ocr/layout/groups"
import { withLoneGlyphsFaced } from "@/lib/ocr/layout/rows"
import type { LanguageModel } from "@/lib/ocr/recognise/language-model"
import { type SceneSet, stagedScenesOf } from "@/tools/train/scenes/scene-set"
import { truthOf } from "@/tools/train/scenes/truth"
import type { Example } from "./boosting"
import { type ImaginedPiece, imaginePieces } from "./imagined-lines"
import type { ReadScene } from "./read-scenes"

/** Whether each line is furigana or a sliver. */
export function asideExamplesOf({ lines, pixels }: ReadScene): Example[] {
  const featuresOf = asideFeaturesAmong(lines, pixels)
  return lines.flatMap((line) =>
    line.isAside === undefined ? [] : [{ features: featuresOf(line), label: line.isAside }],
  )
}

export type LayoutExamples = Record<"sameRow" | "space" | "runsOn", Example[]>

export async function layoutExamplesOf(set: SceneSet, language: LanguageModel) {
  const examples: LayoutExamples = { sameRow: [], space: [], runsOn: [] }
  for await (const { design, view, random } of stagedScenesOf(set)) {
    const imagined = imaginePieces(truthOf(design.lines, view).lines, random)
    const pieces = withLoneGlyphsFaced(imagined) as ImaginedPiece[]
    const after = (piece: unknown) => pieces[pieces.indexOf(piece as ImaginedPiece) + 1]
    const staysInRow = ({ startsLine, joint }: ImaginedPiece) => !startsLine || joint === " "

    for (const { line, next, features } of gapsAmong(pieces, language)) {
      const label = after(line) === next && staysInRow(after(line))
      examples.sameRow.push({ features, label })
      if (label) examples.space.push({ features, label: after(line).joint === " " })
    }
    const rows: ImaginedPiece[][] = []
    for (const piece of pieces) {
      if (rows.length === 0 || !staysInRow(piece)) rows.push([])
      rows[rows.length - 1].push(piece)
    }
    for (const { row, next, features } of rowEndsAmong(rows, language)) {
      const follower = after(row.at(-1))
      examples.runsOn.push({ features, label: follower === next[0] && follower.joint === "" })
    }
  }
  return examples
}
