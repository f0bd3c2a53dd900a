import { StatusBar } from "expo-status-bar"
import Bookmark from "lucide-react-native/icons/bookmark"
import BookmarkCheck from "lucide-react-native/icons/bookmark-check"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import Copy from "lucide-react-native/icons/copy"
import { type ReactNode, useState } from "react"
import { ScrollView, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button } from "@/components/ui/button"
import { IconButton } from "@/components/ui/icon-button"
import { Tag } from "@/components/ui/tag"
import { Text } from "@/components/ui/text"
import { useIsSaved } from "@/hooks/useIsSaved"
import { goBack } from "@/lib/navigation"
import { isKanjiRow } from "@/lib/results/findings"
import type { LookupResult } from "@/lib/saved/item"
import { copyText } from "@/lib/sharing/copy"
import { cn } from "@/lib/theme/cn"
import { saveEntry } from "@/stores/saved"
import { HEADWORD_SIZE, Headword } from "./headword"

type Props = {
  result: LookupResult
  sourceText: string
  /** Under the headword. */
  caption?: ReactNode
  tags: string[]
  /** Makes each kanji of the headword a button. */
  onKanji?(literal: string): void
  children: ReactNode
}

/** A banner in the entry's colour, cards that scroll with it, and the actions by the thumb. */
export function DetailPage({ result, sourceText, caption, tags, onKanji, children }: Props) {
  const { top, bottom } = useSafeAreaInsets()
  const saved = useIsSaved(result)
  const [scrolledPast, setScrolledPast] = useState(false)
  const headword = isKanjiRow(result) ? result.literal : result.entry.headword
  const labels = saved ? [...tags, "In your list"] : tags
  const accent = isKanjiRow(result) ? "bg-kanji" : "bg-word"
  return (
    <View className="flex-1 bg-page">
      <StatusBar style="light" />
      <View
        className={cn("z-10 -mb-px flex-row items-center gap-1 px-2", accent)}
        style={{ paddingTop: top }}
      >
        <IconButton
          variant="floating"
          label="Back"
          icon={ChevronLeft}
          className="my-1 bg-transparent"
          onPress={goBack}
        />
        {scrolledPast && (
          <Text numberOfLines={1} className="flex-1 font-bold text-lg text-white">
            {headword}
          </Text>
        )}
      </View>
      <ScrollView
        scrollEventThrottle={50}
        onScroll={({ nativeEvent }) =>
          setScrolledPast(nativeEvent.contentOffset.y > HEADWORD_SIZE.largest)
        }
      >
        {/* Fills the gap that opens when iOS bounces past the top. */}
        <View className={cn("absolute inset-x-0 -top-[600px] h-[601px]", accent)} />
        <View className={cn("items-center gap-3 px-4 pb-5", accent)}>
          <View className="items-center">
            <Headword text={headword} onKanji={onKanji} />
            {caption}
          </View>
          {labels.length > 0 && (
            <View className="flex-row flex-wrap justify-center gap-2">
              {labels.map((label) => (
                <Tag key={label} label={label} onAccent />
              ))}
            </View>
          )}
        </View>
        <View className="gap-4 p-4">{children}</View>
      </ScrollView>
      <View
        className="flex-row gap-3 border-rule border-t px-4 pt-3"
        style={{ paddingBottom: bottom + 12 }}
      >
        <Button
          variant="outline"
          label="Copy"
          icon={Copy}
          className="flex-1"
          onPress={() => copyText(headword)}
        />
        <Button
          label="Save"
          icon={saved ? BookmarkCheck : Bookmark}
          className="flex-1"
          onPress={() => saveEntry(result, sourceText)}
        />
      </View>
    </View>
  )
}
