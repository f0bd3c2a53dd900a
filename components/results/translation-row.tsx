import Languages from "lucide-react-native/icons/languages"
import { ActivityIndicator, View } from "react-native"
import { Icon } from "@/components/ui/icon"
import { Pressable } from "@/components/ui/pressable"
import { Text } from "@/components/ui/text"
import { usePalette } from "@/hooks/usePalette"
import type { PhraseTranslation } from "@/hooks/usePhraseTranslation"

/** A refusal stands beside the button, so that it takes no room from the rows. */
export function TranslationRow({ request, busy, outcome }: PhraseTranslation) {
  const { muted } = usePalette()
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 border-rule border-b px-4">
      <Pressable
        role="button"
        aria-busy={busy}
        disabled={busy}
        className="min-h-11 max-w-[60%] flex-row items-center gap-2 active:opacity-60"
        onPress={request}
      >
        {busy ? <ActivityIndicator size={18} color={muted} /> : <Icon icon={Languages} size={18} />}
        <Text className="shrink font-medium text-sm">Translate phrase</Text>
      </Pressable>
      {outcome && "refusal" in outcome && (
        <Text role="alert" className="flex-1 py-1 text-caution text-sm">
          {outcome.refusal}
        </Text>
      )}
      {outcome && "translation" in outcome && (
        <Text role="status" selectable className="w-full pb-3">
          {outcome.translation}
        </Text>
      )}
    </View>
  )
}
