import { View } from "react-native"
import { SavedList } from "@/components/saved/saved-list"
import { KeyboardRoom } from "@/components/ui/keyboard-room"
import { Screen } from "@/components/ui/screen"
import { SearchField } from "@/components/ui/search-field"
import { useSavedList } from "@/hooks/useSavedList"

export default function SavedScreen() {
  const list = useSavedList()
  return (
    <Screen title="Saved">
      <KeyboardRoom>
        <View className="px-4 py-3">
          <SearchField
            label="Search saved items"
            value={list.search}
            onChangeText={list.setSearch}
          />
        </View>
        <SavedList {...list} />
      </KeyboardRoom>
    </Screen>
  )
}
