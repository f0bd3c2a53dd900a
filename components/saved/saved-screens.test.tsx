import { router, Stack } from "expo-router"
import { act, fireEvent, renderRouter, screen, waitFor } from "expo-router/testing-library"
import EditSavedScreen from "@/app/edit-saved"
import SavedScreen from "@/app/saved"
import SettingsScreen from "@/app/settings"
import { ToastHost } from "@/components/ui/toast"
import { getDatabase } from "@/db/connection"
import { listItems, putItem } from "@/db/saved-queries"
import { useSettings } from "@/stores/settings"
import { savedDatabase } from "@/tests/support/database-files"
import { savedItem } from "@/tests/support/saved-items"

jest.mock("@/db/connection", () => ({ getDatabase: jest.fn() }))
jest.mock("@/db/bundled-dictionary", () => ({ EDITION: { date: "2026-07-04" } }))

const CAT = savedItem(1, { key: "猫", note: "", tag: "animals" })

const stored = async () => (await listItems(await getDatabase(), "", 10)).items

async function press(name, role = "button") {
  const control = await screen.findByRole(role, { name })
  await act(async () => fireEvent.press(control))
}

async function open(initialUrl) {
  const database = savedDatabase()
  await putItem(database, CAT)
  getDatabase.mockResolvedValue(database)
  const _layout = () => (
    <>
      <Stack screenOptions={{ headerShown: false }} />
      <ToastHost />
    </>
  )
  const routes = { saved: SavedScreen, "edit-saved": EditSavedScreen, settings: SettingsScreen }
  renderRouter({ _layout, ...routes }, { initialUrl })
}

test("text over a limit is announced, then trimmed whole with a warning", async () => {
  await open("/saved")
  await press(/猫/)
  fireEvent.changeText(screen.getByLabelText("Tag"), "👨‍👩‍👧".repeat(31))
  expect(screen.getByText("31 / 30")).toBeVisible()
  expect(screen.getByText("Too long — it will be trimmed to 30 characters.")).toBeVisible()
  await press("Save")
  await screen.findByText("Saved. The tag was trimmed to 30 characters.")
  expect(screen).toHavePathname("/saved")
  expect(await stored()).toMatchObject([{ tag: "👨‍👩‍👧".repeat(30) }])
})

test("going back with changes asks first", async () => {
  await open("/saved")
  await press(/猫/)
  fireEvent.changeText(screen.getByLabelText("Note"), "unsaved")
  act(() => router.back())
  await press("Keep editing")
  expect(screen.getByLabelText("Note")).toHaveDisplayValue("unsaved")

  act(() => router.back())
  await press("Discard")
  expect(screen).toHavePathname("/saved")
  expect(screen.queryByText("Your changes were not saved.")).toBeNull()
  expect(await stored()).toEqual([CAT])
})

test.each([
  ["its Delete button", () => press(/猫/).then(() => press("Delete"))],
  [
    "a screen reader's action",
    async () => {
      const row = await screen.findByTestId("saved-row")
      await act(async () => fireEvent(row, "accessibilityAction"))
    },
  ],
])("an item can be deleted without a swipe, by %s, and brought back", async (_, remove) => {
  await open("/saved")
  await remove()
  await screen.findByText("Nothing saved yet — tap Save on any result.")
  await press("Undo")
  await screen.findByTestId("saved-row")
  expect(await stored()).toEqual([CAT])
})

test("Settings clears the list, and turns translation on, only once confirmed", async () => {
  await open("/settings")
  await press("Clear all saved items")
  await press("Cancel")
  await press(/Online phrase translation/, "switch")
  await press("Cancel")
  expect(await stored()).toEqual([CAT])
  expect(useSettings.getState().onlineTranslation).toBe(false)

  await press("Clear all saved items")
  await press("Clear all")
  await press(/Online phrase translation/, "switch")
  await press("Turn on")
  await waitFor(async () => expect(await stored()).toEqual([]))
  expect(useSettings.getState().onlineTranslation).toBe(true)
})
