import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import { ScrollView, type TextInputProps, View } from "react-native"
import { EntryTile } from "@/components/entry/entry-row"
import { Button } from "@/components/ui/button"
import { ConfirmDialog } from "@/components/ui/confirm-dialog"
import { KeyboardRoom } from "@/components/ui/keyboard-room"
import { NoticeStrip } from "@/components/ui/notice"
import { Text } from "@/components/ui/text"
import { TextField } from "@/components/ui/text-field"
import { useFieldInView } from "@/hooks/useFieldInView"
import { useSavedForm } from "@/hooks/useSavedForm"
import type { SavedItem } from "@/lib/saved/item"
import { charactersOf, LIMITS } from "@/lib/saved/limits"
import type { Editing } from "@/stores/saved"

export function SavedForm({ item, start }: Editing) {
  const { typed, type, busy, failure, guard, save, remove } = useSavedForm({ item, start })
  const { scrollerProps, fieldProps } = useFieldInView()
  return (
    <KeyboardRoom>
      <ScrollView
        contentContainerClassName="gap-5 p-4"
        keyboardShouldPersistTaps="handled"
        {...scrollerProps}
      >
        <Heading item={item} />
        <LimitedField
          multiline
          label="Note"
          limit={LIMITS.note}
          value={typed.note}
          onChangeText={(note) => type({ note })}
          {...fieldProps("note")}
        />
        <LimitedField
          label="Tag"
          limit={LIMITS.tag}
          value={typed.tag}
          autoCapitalize="none"
          enterKeyHint="done"
          onChangeText={(tag) => type({ tag })}
          {...fieldProps("tag")}
        />
        <View className="gap-1.5">
          <Text className="font-medium text-sm">Saved from</Text>
          <Text selectable className="text-muted">
            {item.sourceText}
          </Text>
        </View>
      </ScrollView>
      <View className="border-rule border-t">
        {failure && <NoticeStrip failed icon={TriangleAlert} message={failure} />}
        <View className="flex-row gap-3 px-4 py-3">
          <Button
            className="flex-1"
            variant="outline"
            label="Delete"
            disabled={busy}
            onPress={remove}
          />
          <Button className="flex-1" label="Save" disabled={busy} onPress={save} />
        </View>
      </View>
      {guard.asking && (
        <ConfirmDialog
          destructive
          title="Discard your changes?"
          message="What you typed has not been saved."
          confirmLabel="Discard"
          cancelLabel="Keep editing"
          onConfirm={guard.leave}
          onCancel={guard.stay}
        />
      )}
    </KeyboardRoom>
  )
}

function Heading({ item }: { item: SavedItem }) {
  return (
    <View className="flex-row items-start gap-3">
      <EntryTile variant={item.kind} text={item.key} />
      <View className="flex-1">
        <Text>{item.reading}</Text>
        <Text className="text-sm">{item.glossSummary}</Text>
      </View>
    </View>
  )
}

type FieldProps = TextInputProps & { label: string; limit: number; value: string }

/** Text is cut only on saving: cutting while typing would break a Japanese keyboard's conversion. */
function LimitedField({ limit, ...field }: FieldProps) {
  const length = charactersOf(field.value.trim()).length
  const warning =
    length > limit ? `Too long — it will be trimmed to ${limit} characters.` : undefined
  return <TextField counter={`${length} / ${limit}`} warning={warning} {...field} />
}
