import type { Adapter } from "@/tools/build/models/adapter"
import type { Class } from "@/tools/build/models/classes"
import type { Example } from "./examples"

const FEWEST_SIGHTINGS = 30

/** Of a class that the lines hardly hold, such as ¥ or ①, the adapter learns only to refuse it. */
export function spareRareClasses(adapter: Adapter, classes: Class[], examples: Example[]): void {
  const sightings = new Map([["", Number.POSITIVE_INFINITY]])
  for (const text of examples.flatMap(({ label }) => label)) {
    sightings.set(text, (sightings.get(text) ?? 0) + 1)
  }
  const { matrix, bias } = adapter[adapter.length - 1]
  classes.forEach(({ text }, column) => {
    if ((sightings.get(text) ?? 0) >= FEWEST_SIGHTINGS) return
    bias[column] = 0
    for (let at = column; at < matrix.values.length; at += classes.length) matrix.values[at] = 0
  })
}
