import type { ReactNode } from "react"
import { View } from "react-native"

type Props = { children: ReactNode; footer?: ReactNode }

/** A card over the foot of the picture. It leaves the results in sight, and nothing moves for it. */
export function Tray({ children, footer }: Props) {
  return (
    <View className="absolute inset-x-3 bottom-11 gap-1 rounded-lg border border-rule bg-page p-2">
      <View className="flex-row items-center gap-2">{children}</View>
      {footer}
    </View>
  )
}
