import { readFileSync } from "node:fs"
import path from "node:path"
import { FIXTURES } from "@/tools/node/paths"

let mockStored = null
jest.mock("@/lib/storage", () => ({
  preferenceStorage: {
    getItem: () => mockStored,
    setItem: (_, value) => {
      mockStored = value
    },
  },
}))

const DEFAULTS = {
  defaultMode: "word",
  defaultDirection: "auto",
  liveRate: "normal",
  showRomaji: true,
  onlineTranslation: false,
}

function launchWith(stored) {
  mockStored = stored
  jest.resetModules()
  const { useSettings, changeSettings } = require("./settings")
  return { settings: useSettings.getState(), changeSettings }
}

test("settings of the first format are read", () => {
  const stored = readFileSync(path.join(FIXTURES, "format-1", "settings.json"), "utf8")
  expect(launchWith(stored).settings).toEqual({
    defaultMode: "kanji",
    defaultDirection: "vertical",
    liveRate: "saver",
    showRomaji: false,
    onlineTranslation: true,
  })
})

test.each([null, "", '{"state":{"defaultM', "null", "7", "[]", '{"state":null,"version":1}'])(
  "%j gives the defaults, and a change is then kept",
  (stored) => {
    const { settings, changeSettings } = launchWith(stored)
    expect(settings).toEqual(DEFAULTS)
    changeSettings({ showRomaji: false })
    expect(launchWith(mockStored).settings).toEqual({ ...DEFAULTS, showRomaji: false })
  },
)

test("one damaged value leaves the others, and never turns translation on", () => {
  const state = { defaultMode: "kanji", liveRate: 3, onlineTranslation: "yes" }
  const { settings } = launchWith(JSON.stringify({ state, version: 1 }))
  expect(settings).toEqual({ ...DEFAULTS, defaultMode: "kanji" })
})
