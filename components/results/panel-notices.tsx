import ScanSearch from "lucide-react-native/icons/scan-search"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { ScrollView } from "react-native"
import { Button } from "@/components/ui/button"
import { Icon } from "@/components/ui/icon"
import { NoticeStrip } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { failedInLookup } from "@/lib/results/lookup-state"
import type { LookupStore } from "@/stores/lookup"

/** Takes the place of the rows. It scrolls, since large text can outgrow a small panel. */
export function NoRows({ message }: { message: string }) {
  return (
    <ScrollView contentContainerClassName="grow items-center justify-center gap-2 px-6 py-2">
      <Icon icon={ScanSearch} size={28} colour="muted" />
      <Text role="status" className="max-w-72 text-center text-muted text-sm">
        {message}
      </Text>
    </ScrollView>
  )
}

type FailureProps = { lookup: LookupStore; onRetry?(): void }

/** Stands above the rows, which stay. */
export function Failure({ lookup, onRetry }: FailureProps) {
  const failure = lookup((state) => state.failure)
  const retry = lookup((state) => (failedInLookup(state) ? state.lookUpAgain : onRetry))
  if (!failure) return null
  return (
    <NoticeStrip failed icon={TriangleAlert} message={failure}>
      {retry && (
        <Button
          variant="borderless"
          label="Retry"
          className="-my-3 -mr-2 min-h-11 px-2"
          onPress={() => retry()}
        />
      )}
    </NoticeStrip>
  )
}
