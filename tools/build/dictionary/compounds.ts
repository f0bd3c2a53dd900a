import { readingFits } from "@/lib/dictionary/stored-word"
import type { SourceWord } from "./jmdict"

const LONGEST_AFFIX = 2
const SHORTEST_HOST = 2

/**
 * Counts how often each word starts or ends a longer entry whose other part is a word too. That
 * tells the reading that a kanji takes after a noun (車 しゃ) from the one it has alone (くるま).
 */
export class CompoundCounts {
  private readonly readings = new Map<string, string[]>()
  private readonly starts = new Map<string, number>()
  private readonly ends = new Map<string, number>()

  add({ spellings, readings }: SourceWord): void {
    const [spelling] = spellings
    const reading = spelling && readings.find((each) => readingFits(each, spelling.text))
    if (!reading) return
    this.readings.set(spelling.text, [...(this.readings.get(spelling.text) ?? []), reading.text])
  }

  /** Call once, when every word has been added. */
  count(): void {
    const tally = (counts: Map<string, number>, spelling: string, reading: string) =>
      counts.set(`${spelling} ${reading}`, (counts.get(`${spelling} ${reading}`) ?? 0) + 1)

    for (const [spelling, [reading]] of this.readings) {
      const longest = Math.min(LONGEST_AFFIX, spelling.length - SHORTEST_HOST)
      for (let length = 1; length <= longest; length++) {
        const before = this.readings
          .get(spelling.slice(0, -length))
          ?.find((host) => reading.startsWith(host))
        if (before) tally(this.ends, spelling.slice(-length), reading.slice(before.length))
        const after = this.readings
          .get(spelling.slice(length))
          ?.find((host) => reading.endsWith(host))
        if (after) tally(this.starts, spelling.slice(0, length), reading.slice(0, -after.length))
      }
    }
  }

  of(spelling: string, reading: string): { starts: number; ends: number } {
    const pair = `${spelling} ${reading}`
    return { starts: this.starts.get(pair) ?? 0, ends: this.ends.get(pair) ?? 0 }
  }
}
