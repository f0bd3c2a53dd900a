import { readFileSync, rmSync, writeFileSync } from "node:fs"
import path from "node:path"
import { act, fireEvent, render, screen } from "@testing-library/react-native"
import { Text } from "react-native"
import { getDatabase, openDatabase, useDatabaseStatus } from "@/db/connection"
import { deviceFiles } from "@/db/device-files"
import { listItems, putItem } from "@/db/saved-queries"
import { filesIn, temporaryFolder, writeDictionary } from "@/tests/support/database-files"
import { savedItem } from "@/tests/support/saved-items"
import { DatabaseGate } from "./database-gate"

jest.mock("@/db/device-files", () => ({ deviceFiles: {} }))
jest.mock("@/db/bundled-dictionary", () => ({ EDITION: {} }))

const device = temporaryFolder()
afterAll(() => rmSync(device, { recursive: true }))

const press = (name) => act(async () => fireEvent.press(screen.getByRole("button", { name })))
const items = async () => (await listItems(await getDatabase(), "", 10)).items

/** Spoils a page, and raises the file's change counter so that SQLite drops its cache. */
async function damageInUse(name, page) {
  const bytes = readFileSync(path.join(device, name)).fill(0xab, page * 4096, (page + 1) * 4096)
  bytes[27]++
  writeFileSync(path.join(device, name), bytes)
  const database = await getDatabase()
  const query = () => database.values("SELECT * FROM words, saved_items")
  await act(() => expect(query()).rejects.toThrow())
}

test("damage found in use is repaired with the items, and only a confirmation gives them up", async () => {
  const dictionary = writeDictionary(device, "first")
  Object.assign(require("@/db/bundled-dictionary").EDITION, dictionary)
  Object.assign(deviceFiles, filesIn(device, dictionary))
  render(
    <DatabaseGate>
      <Text>Camera</Text>
    </DatabaseGate>,
  )
  expect(screen.queryByText("Camera")).toBeNull()
  await act(async () => openDatabase())
  await screen.findByText("Camera")
  await putItem(await getDatabase(), savedItem(1))

  await damageInUse("reader-a.db", 1)
  expect(screen.queryByText("Start afresh")).toBeNull()
  await press("Retry")
  await screen.findByText("Camera")
  expect(await items()).toEqual([savedItem(1)])

  await damageInUse("reader-b.db", dictionary.bytes / 4096)
  await press("Retry")
  await press("Start afresh")
  await press("Cancel")
  expect(useDatabaseStatus.getState().phase).toBe("failed")
  await press("Start afresh")
  await press("Delete")
  await screen.findByText("Camera")
  expect(await items()).toEqual([])
})
