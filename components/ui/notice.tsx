import type { ReactNode } from "react"
import { View } from "react-native"
import { cn } from "@/lib/theme/cn"
import { Icon, type IconDrawing } from "./icon"
import { Text } from "./text"

type Props = {
  icon: IconDrawing
  title?: string
  message: string
  failed?: boolean
  /** What to do next: buttons or a progress bar. */
  children?: ReactNode
}

/** An empty, waiting or failed state that takes the place of a screen's content. */
export function Notice({ icon, title, message, failed, children }: Props) {
  return (
    <View
      role={failed ? "alert" : undefined}
      className="grow items-center justify-center gap-4 p-6"
    >
      <View
        className={cn(
          "h-20 w-20 items-center justify-center rounded-full",
          failed ? "bg-danger/10" : "bg-quiet",
        )}
      >
        <Icon icon={icon} size={36} colour={failed ? "danger-ink" : "muted"} />
      </View>
      {title && (
        <Text role="heading" className="text-center font-semibold text-xl">
          {title}
        </Text>
      )}
      <Text className="max-w-80 text-center text-muted">{message}</Text>
      {children}
    </View>
  )
}

/** The same in one row, for a panel or above content that stays. */
export function NoticeStrip({ icon, message, failed, children }: Omit<Props, "title">) {
  return (
    <View role={failed ? "alert" : undefined} className="flex-row items-center gap-3 px-4 py-3">
      <Icon icon={icon} size={20} colour={failed ? "danger-ink" : "muted"} />
      <Text className={cn("flex-1 text-sm", failed ? "text-danger-ink" : "text-muted")}>
        {message}
      </Text>
      {children}
    </View>
  )
}
