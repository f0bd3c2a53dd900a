import type { LucideIcon } from "lucide-react-native"
import { usePalette } from "@/hooks/usePalette"
import type { ColourName } from "@/lib/theme/palette"

/** Import icons singly (`lucide-react-native/icons/camera`): the barrel adds 2.6 MB. */
export type IconDrawing = LucideIcon

type Props = { icon: IconDrawing; size?: number; colour?: ColourName }

export function Icon({ icon: Drawing, size = 22, colour = "ink" }: Props) {
  return <Drawing size={size} color={usePalette()[colour]} aria-hidden />
}
