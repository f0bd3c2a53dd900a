import type { RefObject } from "react"
import type { View } from "react-native"
import type { Point } from "@/lib/geometry/rect"

/** Phones have no wheel. */
export function useWheel(
  _view: RefObject<View | null>,
  _onZoom: (factor: number, at: Point) => void,
): void {}
