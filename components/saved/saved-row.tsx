import Trash from "lucide-react-native/icons/trash"
import { StyleSheet, View } from "react-native"
import { GestureDetector } from "react-native-gesture-handler"
import Animated from "react-native-reanimated"
import { EntryFrame } from "@/components/entry/entry-row"
import { Icon } from "@/components/ui/icon"
import { Tag } from "@/components/ui/tag"
import { Text } from "@/components/ui/text"
import { useSwipeAway } from "@/hooks/useSwipeAway"
import type { SavedItem } from "@/lib/saved/item"
import { deleteSaved, editSaved } from "@/stores/saved"

/** A screen reader takes swipes for itself, so it gets the same as an action. */
const ACTIONS = [{ name: "delete", label: "Delete" }]

export function SavedRow({ item }: { item: SavedItem }) {
  const remove = () => deleteSaved(item.id)
  const swipe = useSwipeAway(item.id, remove)
  return (
    <GestureDetector gesture={swipe.gesture} touchAction="pan-y">
      <View collapsable={false} className="overflow-hidden border-rule border-b">
        <Animated.View style={[StyleSheet.absoluteFill, swipe.behindStyle]}>
          <View className="flex-1 items-end justify-center bg-danger px-6">
            <Icon icon={Trash} colour="white" />
          </View>
        </Animated.View>
        <Animated.View style={swipe.frontStyle}>
          <View className="bg-page">
            <EntryFrame
              testID="saved-row"
              variant={item.kind}
              headword={item.key}
              className="py-3"
              onPress={() => swipe.isAtRest() && editSaved(item)}
              accessibilityActions={ACTIONS}
              onAccessibilityAction={remove}
            >
              <View className="flex-row items-center gap-2">
                <Text numberOfLines={1} className="min-w-[40%] flex-1">
                  {item.reading}
                </Text>
                {item.tag !== "" && <Tag label={item.tag} />}
              </View>
              <Text numberOfLines={1} className="text-sm">
                {item.glossSummary}
              </Text>
              {item.note !== "" && (
                <Text numberOfLines={1} className="text-muted text-sm">
                  {item.note}
                </Text>
              )}
            </EntryFrame>
          </View>
        </Animated.View>
      </View>
    </GestureDetector>
  )
}
