/** Lines up two texts that show some of the same print, as two frames of a drifting camera do. */

import { sumBy } from "es-toolkit/math"
import type { Span } from "@/lib/lookup/core/types"

/** A shorter run is chance (ます, の), unless the stretch that it is sought in is short too. */
const LEAST_RUN = 3
const SHORT_STRETCH = 6
/** Texts are of the same print if they share over half of the shorter, or one run this long. */
const TELLING_RUN = 8

/** Characters that stand in a row in both texts, and where they start in each. */
export type CommonRun = { before: number; after: number; length: number }

type Characters = ArrayLike<string>

function indexOf(text: Characters): Map<string, number[]> {
  const places = new Map<string, number[]>()
  for (let at = 0; at < text.length; at++) {
    const known = places.get(text[at])
    if (known) known.push(at)
    else places.set(text[at], [at])
  }
  return places
}

/** In order. Ratcliff and Obershelp's method: the longest run, then the same on each side of it. */
export function commonRuns(before: Characters, after: Characters): CommonRun[] {
  const placesAfter = indexOf(after)

  function longestIn(old: Span, now: Span): CommonRun {
    let best = { before: old.start, after: now.start, length: 0 }
    for (let from = old.start; from + best.length < old.end; from++) {
      for (const to of placesAfter.get(before[from]) ?? []) {
        if (to < now.start) continue
        const most = Math.min(old.end - from, now.end - to)
        if (most <= best.length) break
        // The tail of a run that has been measured already.
        if (from > old.start && to > now.start && before[from - 1] === after[to - 1]) continue
        let length = 1
        while (length < most && before[from + length] === after[to + length]) length++
        if (length > best.length) best = { before: from, after: to, length }
      }
    }
    return best
  }

  function runsIn(old: Span, now: Span): CommonRun[] {
    const run = longestIn(old, now)
    const isShort = Math.max(old.end - old.start, now.end - now.start) <= SHORT_STRETCH
    const least = isShort ? 1 : Math.min(LEAST_RUN, before.length, after.length)
    if (run.length === 0 || run.length < least) return []
    return [
      ...runsIn({ ...old, end: run.before }, { ...now, end: run.after }),
      run,
      ...runsIn(
        { ...old, start: run.before + run.length },
        { ...now, start: run.after + run.length },
      ),
    ]
  }

  return runsIn({ start: 0, end: before.length }, { start: 0, end: after.length })
}

const lengthOf = (runs: CommonRun[]) => sumBy(runs, ({ length }) => length)

/** A stretch of one text, which can be looked for in the next. */
export type Place = Span & { text: string }

/** The runs of two texts of the same print, with a character or two misread taken as part of them. */
function samePrint(before: string, after: string): CommonRun[] {
  const runs = commonRuns(before, after)
  const mostlyShared = 2 * lengthOf(runs) > Math.min(before.length, after.length)
  if (!mostlyShared && !runs.some(({ length }) => length >= TELLING_RUN)) return []
  const ends = { before: before.length, after: after.length, length: 0 }
  let last = { before: 0, after: 0 }
  return [...runs, ends].map((run) => {
    const gap = run.before - last.before
    const misread = gap === run.after - last.after && gap < LEAST_RUN ? gap : 0
    last = { before: run.before + run.length, after: run.after + run.length }
    return {
      before: run.before - misread,
      after: run.after - misread,
      length: run.length + misread,
    }
  })
}

/** Takes a span of `before` to where its first surviving character stands in `after`, if any does. */
export function follower(before: string, after: string): (span: Span) => Span | null {
  if (before === after) return (span) => span
  const runs = samePrint(before, after)
  return (span) => {
    for (const run of runs) {
      const first = Math.max(run.before, span.start)
      if (first >= Math.min(run.before + run.length, span.end)) continue
      const start = first + run.after - run.before
      return { start, end: Math.min(after.length, start + span.end - first) }
    }
    return null
  }
}

export function follow(place: Place, text: string): Place | null {
  const span = follower(place.text, text)(place)
  return span && { text, start: span.start, end: span.end }
}
