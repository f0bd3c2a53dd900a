import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet"
import Check from "lucide-react-native/icons/check"
import X from "lucide-react-native/icons/x"
import { useRef } from "react"
import { Modal, View } from "react-native"
import { GestureHandlerRootView } from "react-native-gesture-handler"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { usePalette } from "@/hooks/usePalette"
import { Icon } from "./icon"
import { IconButton } from "./icon-button"
import { Pressable } from "./pressable"
import { Text } from "./text"

export type Choice<Value> = { value: Value; label: string; description: string }

export type ChoiceSheetProps<Value> = {
  title: string
  choices: Choice<Value>[]
  chosen: Value
  onChoose: (value: Value) => void
  onClose: () => void
}

const SLIDE = { duration: 200 }

function Scrim(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.6} />
}

/**
 * Picking a choice applies it and closes the sheet. The Modal brings what the sheet lacks: Android's
 * back button, Escape, and keeping the focus inside.
 */
export function ChoiceSheet<Value extends string>(props: ChoiceSheetProps<Value>) {
  const { title, choices, chosen, onChoose, onClose } = props
  const { page, rule, muted } = usePalette()
  const { top, bottom } = useSafeAreaInsets()
  const sheet = useRef<BottomSheet>(null)
  const close = () => sheet.current?.close()

  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={close}>
      <GestureHandlerRootView style={{ flex: 1 }}>
        <BottomSheet
          ref={sheet}
          accessible={false}
          accessibilityRole={null}
          enablePanDownToClose
          topInset={top}
          animationConfigs={SLIDE}
          backdropComponent={Scrim}
          backgroundStyle={{ backgroundColor: page, borderColor: rule, borderTopWidth: 1 }}
          handleIndicatorStyle={{ backgroundColor: muted }}
          onClose={onClose}
        >
          <BottomSheetScrollView contentContainerStyle={{ paddingBottom: bottom + 16 }}>
            <View className="flex-row items-center border-rule border-b pr-2 pb-1 pl-4">
              <Text role="heading" className="flex-1 font-bold text-xl">
                {title}
              </Text>
              <IconButton label="Close" icon={X} onPress={close} />
            </View>
            <View role="radiogroup" aria-label={title}>
              {choices.map((choice) => (
                <Option
                  key={choice.value}
                  {...choice}
                  checked={choice.value === chosen}
                  onPress={() => {
                    onChoose(choice.value)
                    close()
                  }}
                />
              ))}
            </View>
          </BottomSheetScrollView>
        </BottomSheet>
      </GestureHandlerRootView>
    </Modal>
  )
}

type OptionProps = Choice<string> & { checked: boolean; onPress: () => void }

function Option({ label, description, checked, onPress }: OptionProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={checked}
      className="flex-row items-center gap-3 px-4 py-3 active:opacity-60"
      onPress={onPress}
    >
      <View className="flex-1">
        <Text className="font-medium">{label}</Text>
        <Text className="text-muted text-sm">{description}</Text>
      </View>
      {checked && <Icon icon={Check} />}
    </Pressable>
  )
}
