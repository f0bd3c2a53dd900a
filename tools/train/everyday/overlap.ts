/** Shorter runs are set phrases that any two notices share: 注意してください. */
const LONG_RUN = 12

function bare(text: string): string {
  return text.normalize("NFKC").replace(/[^\p{L}\p{N}]/gu, "")
}

function runsOf(text: string): string[] {
  const starts = Math.max(1, text.length - LONG_RUN + 1)
  return Array.from({ length: starts }, (_, at) => text.slice(at, at + LONG_RUN))
}

/** Tells whether a text equals one of `scored`, or shares a long run with it. */
export function overlapTest(scored: string[]): (text: string) => boolean {
  const runs = new Set(scored.map(bare).flatMap(runsOf))
  return (text) => runsOf(bare(text)).some((run) => runs.has(run))
}
