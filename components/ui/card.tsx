import type { ReactNode } from "react"
import { View } from "react-native"
import { Text } from "./text"

type Props = { title: string; children: ReactNode }

export function Card({ title, children }: Props) {
  return (
    <View className="gap-2 rounded-lg border border-rule bg-page p-4">
      <Text role="heading" className="font-semibold">
        {title}
      </Text>
      {children}
    </View>
  )
}
