import { FlashList, type FlashListRef } from "@shopify/flash-list"
import Bookmark from "lucide-react-native/icons/bookmark"
import SearchX from "lucide-react-native/icons/search-x"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { useEffect, useRef } from "react"
import { Button } from "@/components/ui/button"
import { Notice } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import type { SavedListState } from "@/hooks/useSavedList"
import type { SavedItem } from "@/lib/saved/item"
import { SavedRow } from "./saved-row"

/** Otherwise a row that Undo puts back at the top would land just out of sight. */
const FOLLOW_THE_TOP = { disabled: true }

const renderRow = ({ item }: { item: SavedItem }) => <SavedRow item={item} />

export function SavedList({ page, failed, retry, showMore }: SavedListState) {
  const list = useRef<FlashListRef<SavedItem>>(null)
  const search = page?.search
  useEffect(() => {
    // A new search starts at its top.
    if (search !== undefined) list.current?.scrollToOffset({ offset: 0, animated: false })
  }, [search])

  if (failed) {
    return (
      <Notice failed icon={TriangleAlert} message="Your saved items could not be read.">
        <Button label="Retry" onPress={retry} />
      </Notice>
    )
  }
  if (!page) return null
  if (page.total === 0) {
    return page.search ? (
      <Notice icon={SearchX} message="Nothing matches — try a word, a meaning, a note or a tag." />
    ) : (
      <Notice icon={Bookmark} message="Nothing saved yet — tap Save on any result." />
    )
  }
  return (
    <>
      <Text aria-live="polite" className="border-rule border-b px-4 pb-2 text-muted text-sm">
        {page.total.toLocaleString("en")} {page.search ? "found" : "saved"}
      </Text>
      <FlashList
        ref={list}
        data={page.items}
        renderItem={renderRow}
        keyExtractor={(item) => item.id}
        onEndReached={showMore}
        onEndReachedThreshold={2}
        maintainVisibleContentPosition={FOLLOW_THE_TOP}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
      />
    </>
  )
}
