import { yieldIfDue } from "@/lib/async/time-slices"
import { inkBeside } from "@/lib/ocr/core/ink"
import { separateMainText } from "@/lib/ocr/filter/main-text"
import { choose, isSure, leadersAmong } from "@/lib/ocr/select/choose"
import { type Scored, scoreAll } from "@/lib/ocr/select/scorer"
import { novelAmong, proposersFor, type Standing } from "./rivals"
import { classified, type Job, readAll, type Survey } from "./survey"
import { RIVALS } from "./tuning"

/** The lines as they were first found, read and scored. */
export async function readFirst(
  job: Job,
  found: Survey,
  onProgress?: Job["onProgress"],
): Promise<Scored[]> {
  return scoreAll(job, await readAll(job, found.candidates, onProgress))
}

/** Reads rivals for whatever is in doubt, the cheapest first, and chooses among them all. */
export async function search(job: Job, found: Survey, first: Scored[]): Promise<Scored[]> {
  const tried = [...found.settled]
  let pool = first
  let standing = await standingOf(job, pool)
  for (const propose of proposersFor(job, found)) {
    const proposed = await propose(standing)
    await yieldIfDue()
    const novel = novelAmong(proposed, tried, standing.settled)
    tried.push(...novel)
    const rivals = await readAll(job, await classified(job, novel))
    if (rivals.length === 0) continue
    pool = await scoreAll(job, rivals, pool)
    standing = await standingOf(job, pool)
  }
  await yieldIfDue()
  return choose(pool)
}

async function standingOf({ pixels, ink }: Job, pool: Scored[]): Promise<Standing> {
  await yieldIfDue()
  const leaders = leadersAmong(pool)
  await yieldIfDue()
  // Furigana and slivers read badly as a rule, and are not worth a second try.
  const aside = new Set(leaders.every(isSure) ? [] : separateMainText(leaders, pixels).aside)
  await yieldIfDue()
  const isSettled = (line: Scored) => isSure(line) || aside.has(line)
  const left = inkBeside(ink, leaders, pixels)
  return {
    settled: leaders.filter(isSettled),
    doubts: leaders.filter((line) => !isSettled(line)),
    unexplained: left.points.length > RIVALS.unexplainedInk * ink.points.length ? left : undefined,
  }
}
