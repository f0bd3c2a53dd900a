import { useWindowDimensions } from "react-native"

const WIDE_WINDOW = 640

/** The width of a panel that stands beside its picture. */
export const SIDE_PANEL_WIDTH = 380

/** Whether the window is a wide landscape one, where a panel under the picture would crowd it out. */
export function usePanelBeside(): boolean {
  const { width, height } = useWindowDimensions()
  return width >= WIDE_WINDOW && width > height
}
