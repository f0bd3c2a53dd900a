import BookOpen from "lucide-react-native/icons/book-open"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { type ReactNode, useEffect, useState } from "react"
import { ActivityIndicator, ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { Notice } from "@/components/ui/notice"
import { ProgressBar } from "@/components/ui/progress-bar"
import { openDatabase, startAfresh, useDatabaseStatus } from "@/db/connection"
import { usePalette } from "@/hooks/usePalette"

/** An ordinary launch opens the database sooner than this, and so shows nothing in between. */
const PATIENCE_MS = 700

type Props = { children: ReactNode }

/**
 * Holds a screen back until the database is open. It wraps each screen, not the navigator, so that
 * a route asked for meanwhile (a picture shared on the first launch) is still there afterwards.
 */
export function DatabaseGate({ children }: Props) {
  const status = useDatabaseStatus()
  const { top, bottom } = useSafeAreaInsets()
  if (status.phase === "ready") return children
  return (
    <ScrollView
      className="bg-page"
      contentContainerStyle={{ flexGrow: 1, paddingTop: top, paddingBottom: bottom }}
    >
      {status.phase === "opening" && <LateSpinner />}
      {status.phase === "installing" && <Installing fraction={status.fraction} />}
      {status.phase === "failed" && <DatabaseFailureNotice {...status} />}
    </ScrollView>
  )
}

function LateSpinner() {
  const { muted } = usePalette()
  const [late, setLate] = useState(false)
  useEffect(() => {
    const timer = setTimeout(() => setLate(true), PATIENCE_MS)
    return () => clearTimeout(timer)
  }, [])
  if (!late) return null
  return <ActivityIndicator aria-label="Opening" className="grow" size="large" color={muted} />
}

function Installing({ fraction }: { fraction: number }) {
  return (
    <Notice
      icon={BookOpen}
      title="Setting up the dictionary"
      message="This happens once. Every word is then looked up on this device."
    >
      <View className="w-full max-w-64 pt-2">
        <ProgressBar label="Setting up the dictionary" fraction={fraction} />
      </View>
    </Notice>
  )
}

type DatabaseFailureNoticeProps = { message: string; itemsUnreadable: boolean }

function DatabaseFailureNotice({ message, itemsUnreadable }: DatabaseFailureNoticeProps) {
  const [confirming, setConfirming] = useState(false)
  return (
    <Notice
      failed
      icon={TriangleAlert}
      title="The dictionary could not be opened"
      message={message}
    >
      <Button label="Retry" className="min-w-40" onPress={openDatabase} />
      {itemsUnreadable && (
        <Button variant="borderless" label="Start afresh" onPress={() => setConfirming(true)} />
      )}
      {confirming && (
        <ConfirmDialog
          destructive
          title="Start afresh?"
          message="The damaged file is deleted, with the saved items in it. Your settings are kept."
          confirmLabel="Delete"
          onConfirm={startAfresh}
          onCancel={() => setConfirming(false)}
        />
      )}
    </Notice>
  )
}
