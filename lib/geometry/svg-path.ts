import type { Rect } from "./rect"

/** A rounded rectangle as SVG path data. */
export function roundedPath({ x, y, w, h }: Rect, mostRadius: number): string {
  "worklet"
  const radius = Math.min(mostRadius, w / 2, h / 2)
  const bend = `a${radius} ${radius} 0 0 1`
  return (
    `M${x + radius} ${y}H${x + w - radius}${bend} ${radius} ${radius}` +
    `V${y + h - radius}${bend} ${-radius} ${radius}H${x + radius}${bend} ${-radius} ${-radius}` +
    `V${y + radius}${bend} ${radius} ${-radius}Z`
  )
}
