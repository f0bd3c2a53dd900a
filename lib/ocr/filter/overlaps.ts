import { edgesIn, sharedLength } from "@/lib/ocr/core/line"
import { neighboursAmong } from "@/lib/ocr/core/neighbours"
import type { TextLine } from "@/lib/ocr/core/text-line"
import { evidenceOf } from "./confidence"
import { TRUST } from "./tuning"

/** Where two lines cover the same ink, keeps the one that read better. */
export function withoutOverlaps(lines: TextLine[]): TextLine[] {
  const near = neighboursAmong(lines)
  const kept = new Set<TextLine>()
  for (const line of [...lines].sort((a, b) => evidenceOf(b) - evidenceOf(a))) {
    const rivals = near(line, 0).filter((other) => kept.has(other))
    if (!rivals.some((rival) => shareCovered(line, rival) > TRUST.mostCovered)) kept.add(line)
  }
  return [...kept]
}

function shareCovered(line: TextLine, rival: TextLine): number {
  const { top, bottom } = edgesIn(rival, line)
  const across = Math.min(bottom, rival.thickness / 2) - Math.max(top, -rival.thickness / 2)
  const shared = Math.max(0, across) * Math.max(0, sharedLength(rival, line))
  return shared / (line.length * line.thickness)
}
