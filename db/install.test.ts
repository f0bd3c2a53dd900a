import { cpSync, readdirSync, readFileSync, rmSync, truncateSync, writeFileSync } from "node:fs"
import path from "node:path"
import { filesIn, temporaryFolder, writeDictionary } from "@/tests/support/database-files"
import { savedItem } from "@/tests/support/saved-items"
import { FIXTURES } from "@/tools/node/paths"
import { databaseOver } from "./database"
import { explainFailure } from "./failure"
import { openInstalled } from "./install"
import { savedItems } from "./user-schema"

const PAGE = 4096
/** More than one INSERT's worth. */
const ITEMS = Array.from({ length: 600 }, (_, number) => savedItem(number))

const folders = []
const newFolder = () => folders[folders.push(temporaryFolder()) - 1]
afterAll(() => {
  for (const folder of folders) rmSync(folder, { recursive: true })
})

const OLD = writeDictionary(newFolder(), "old")
const NEW = writeDictionary(newFolder(), "new")

function copyOf(device) {
  const copy = newFolder()
  cpSync(device, copy, { recursive: true })
  return copy
}

function launch(device, edition, { files = filesIn(device, edition), ...options } = {}) {
  return openInstalled(files, { edition, repair: false, onProgress() {}, ...options })
}

async function contentsAfterLaunch(...launching) {
  const { run, close } = await launch(...launching)
  const [[edition]] = await run("SELECT edition FROM words", [])
  const items = await databaseOver(run).select().from(savedItems)
  await close()
  return { edition, items }
}

async function changeInstalled(device, change) {
  const connection = await launch(device, OLD)
  await change(connection)
  await connection.close()
}

async function deviceWithItems() {
  const device = newFolder()
  await changeInstalled(device, ({ run }) => databaseOver(run).insert(savedItems).values(ITEMS))
  return device
}

const filledFiles = (device) =>
  readdirSync(device).filter((name) => readFileSync(path.join(device, name)).length > 0)

function overwritePage(file, page) {
  writeFileSync(file, readFileSync(file).fill(0xab, page * PAGE, (page + 1) * PAGE))
}

/** Calls `before` ahead of every file operation and every statement. */
function watched(files, before) {
  const watch = (target) =>
    Object.fromEntries(
      Object.entries(target).map(([name, operation]) => [
        name,
        async (...given) => {
          before(name)
          const result = await operation(...given)
          return name === "open" ? watch(result) : result
        },
      ]),
    )
  return watch(files)
}

/** The files as a crash would leave them at each step of a launch, half-done journals included. */
async function crashesDuring(device, edition) {
  const crashes = []
  const files = watched(filesIn(device, edition), () => crashes.push(copyOf(device)))
  await (await launch(device, edition, { files })).close()
  return crashes
}

test("the first launch installs with progress, and the next has nothing to do", async () => {
  const device = newFolder()
  const onProgress = jest.fn()
  const installed = await contentsAfterLaunch(device, OLD, { onProgress })
  expect(installed).toEqual({ edition: "old", items: [] })
  expect(onProgress.mock.calls.flat()).toEqual([0, expect.any(Number), 1])

  onProgress.mockClear()
  await contentsAfterLaunch(device, OLD, { onProgress })
  expect(onProgress).not.toHaveBeenCalled()
})

test("each new dictionary takes the saved items with it and leaves one file", async () => {
  const device = await deviceWithItems()
  for (const edition of [NEW, OLD, NEW]) {
    const contents = await contentsAfterLaunch(device, edition)
    expect(contents).toEqual({ edition: edition.version, items: ITEMS })
    expect(filledFiles(device)).toHaveLength(1)
  }
})

test("a first launch that is killed at any step is made good by the next", async () => {
  for (const crash of await crashesDuring(newFolder(), OLD)) {
    expect(await contentsAfterLaunch(crash, OLD)).toEqual({ edition: "old", items: [] })
  }
})

test("an update that is killed at any step loses nothing", async () => {
  const crashes = await crashesDuring(await deviceWithItems(), NEW)
  expect(crashes.some((crash) => readdirSync(crash).includes("reader-b.db-journal"))).toBe(true)
  for (const crash of crashes) {
    expect(await contentsAfterLaunch(crash, NEW)).toEqual({ edition: "new", items: ITEMS })
    expect(filledFiles(crash)).toHaveLength(1)
  }
})

test("an update in which any one step fails says so and loses nothing", async () => {
  const original = await deviceWithItems()
  const steps = (await crashesDuring(copyOf(original), NEW)).length - 1
  for (let failing = 0; failing < steps; failing++) {
    const device = copyOf(original)
    let step = 0
    const files = watched(filesIn(device, NEW), () => {
      if (step++ === failing) throw new Error("disk I/O error")
    })
    expect(await launch(device, NEW, { files }).catch(explainFailure)).toBe("disk I/O error")
    expect(await contentsAfterLaunch(device, NEW)).toEqual({ edition: "new", items: ITEMS })
  }
})

test("of two complete files, the later one's items count", async () => {
  const device = await deviceWithItems()
  const stale = readFileSync(path.join(device, "reader-a.db"))
  const { run, close } = await launch(device, NEW)
  await databaseOver(run).insert(savedItems).values(savedItem(999))
  await close()
  writeFileSync(path.join(device, "reader-a.db"), stale)
  expect((await contentsAfterLaunch(device, OLD)).items).toEqual([...ITEMS, savedItem(999)])
})

describe("a full disk is named, and the update succeeds once there is room", () => {
  const duringCopy = (files) => ({
    ...files,
    copyDictionary: () => Promise.reject(new Error("write failed: ENOSPC (No space left)")),
  })
  const duringCarryOver = (files) => ({
    ...files,
    async open(name) {
      const connection = await files.open(name)
      await connection.run(`PRAGMA max_page_count = ${NEW.bytes / PAGE + 8}`, [])
      return connection
    },
  })

  test.each(Object.entries({ duringCopy, duringCarryOver }))("%s", async (_, fill) => {
    const device = await deviceWithItems()
    const failed = launch(device, NEW, { files: fill(filesIn(device, NEW)) })
    expect(await failed.catch(explainFailure)).toMatch(/not enough free storage/)
    expect(filledFiles(device)).toEqual(["reader-a.db"])
    expect(await contentsAfterLaunch(device, NEW)).toEqual({ edition: "new", items: ITEMS })
  })
})

test.each([
  ["cut short", (file) => truncateSync(file, NEW.bytes / 2)],
  ["empty", (file) => truncateSync(file, 0)],
  ["a web page", (file) => writeFileSync(file, "<!doctype html>".repeat(100))],
  ["spoilt in the middle", (file) => overwritePage(file, 5)],
  ["sound but of another size", (file) => cpSync(FIRST_FORMAT, file)],
])("a copy that is %s is refused, and the old file stays", async (_, damage) => {
  const device = await deviceWithItems()
  const damaged = writeDictionary(newFolder(), "new")
  damage(damaged.file)
  await expect(launch(device, damaged)).rejects.toMatchObject({ reason: "badCopy" })
  expect(filledFiles(device)).toEqual(["reader-a.db"])
  expect(await contentsAfterLaunch(device, NEW)).toEqual({ edition: "new", items: ITEMS })
})

test("a repair replaces a dictionary that was damaged in use, and keeps the items", async () => {
  const device = await deviceWithItems()
  overwritePage(path.join(device, "reader-a.db"), 1)
  await expect(contentsAfterLaunch(device, OLD)).rejects.toThrow(/malformed/)
  const repaired = await contentsAfterLaunch(copyOf(device), OLD, { repair: true })
  expect(repaired).toEqual({ edition: "old", items: ITEMS })
})

test.each([
  ["header", 0],
  ["saved table", OLD.bytes / PAGE],
])("a file with a damaged %s is reported and never replaced", async (_, page) => {
  const device = await deviceWithItems()
  const file = path.join(device, "reader-a.db")
  overwritePage(file, page)
  const before = readFileSync(file)
  await expect(launch(device, NEW)).rejects.toMatchObject({ reason: "unreadableItems" })
  expect(readFileSync(file).equals(before)).toBe(true)
})

test("items in a later format are left alone", async () => {
  const device = await deviceWithItems()
  await changeInstalled(device, ({ run }) => run("UPDATE installation SET format = 999", []))
  await expect(launch(device, NEW)).rejects.toMatchObject({ reason: "newerFormat" })
  expect(filledFiles(device)).toEqual(["reader-a.db"])
})

const FIRST_FORMAT = path.join(FIXTURES, "format-1", "reader-a.db")

test("a database of the first format opens with all its items", async () => {
  const device = copyOf(path.dirname(FIRST_FORMAT))
  const items = JSON.parse(readFileSync(path.join(device, "items.json"), "utf8"))
  expect(await contentsAfterLaunch(device, NEW)).toEqual({ edition: "new", items })
})
