import { View } from "react-native"

type Props = { label: string; fraction: number }

export function ProgressBar({ label, fraction }: Props) {
  const percent = Math.round(fraction * 100)
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="h-2 w-full overflow-hidden rounded-full bg-quiet"
    >
      <View className="h-full rounded-full bg-main" style={{ width: `${percent}%` }} />
    </View>
  )
}
