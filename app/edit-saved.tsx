import { Redirect } from "expo-router"
import { SavedForm } from "@/components/saved/saved-form"
import { Screen } from "@/components/ui/screen"
import { useSaved } from "@/stores/saved"

export default function EditSavedScreen() {
  const editing = useSaved((saved) => saved.editing)
  if (!editing) return <Redirect href="/" />
  return (
    <Screen title="Edit saved">
      <SavedForm key={editing.item.id} {...editing} />
    </Screen>
  )
}
