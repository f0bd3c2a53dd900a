import Search from "lucide-react-native/icons/search"
import X from "lucide-react-native/icons/x"
import { View } from "react-native"
import { Icon } from "./icon"
import { IconButton } from "./icon-button"
import { TextInput } from "./text-input"

type Props = { label: string; value: string; onChangeText: (text: string) => void }

export function SearchField({ label, value, onChangeText }: Props) {
  return (
    <View className="justify-center">
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        enterKeyHint="search"
        className="rounded-lg bg-quiet px-11 py-2"
      />
      <View className="pointer-events-none absolute left-3">
        <Icon icon={Search} size={20} colour="muted" />
      </View>
      {value !== "" && (
        <IconButton
          label="Clear search"
          icon={X}
          className="absolute right-0"
          onPress={() => onChangeText("")}
        />
      )}
    </View>
  )
}
