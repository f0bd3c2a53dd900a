import type { Span } from "./types"

export function overlap(a: Span, b: Span): boolean {
  return a.start < b.end && b.start < a.end
}

/** How many characters two spans that overlap have in common. */
export function overlapLength(a: Span, b: Span): number {
  return Math.min(a.end, b.end) - Math.max(a.start, b.start)
}

export function encloses(outer: Span, inner: Span): boolean {
  return outer.start <= inner.start && outer.end >= inner.end
}

export function coincide(a: Span, b: Span): boolean {
  return a.start === b.start && a.end === b.end
}
