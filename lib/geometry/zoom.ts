import { clamp } from "@/lib/numbers"

export const MOST_ZOOM = 8

export function clampZoom(zoom: number): number {
  "worklet"
  return clamp(zoom, 1, MOST_ZOOM)
}
