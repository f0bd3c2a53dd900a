import { FIRST_BOX } from "@/lib/camera/detection-box"
import { preferenceStorage } from "@/lib/storage"
import { useStoredBox } from "./detection-box"

const BOX = { x: 0.2, y: 0.1, w: 0.3, h: 0.6 }
const saved = (state) => JSON.stringify({ state, version: 1 })

test.each([
  ["a good box is kept", saved({ box: BOX, shapedFor: "auto" }), BOX],
  ["a box out of range is replaced", saved({ box: { ...BOX, w: 40 } }), FIRST_BOX],
  ["a box with a part missing is replaced", saved({ box: { ...BOX, x: null } }), FIRST_BOX],
  ["text that is not JSON is ignored", "{box", FIRST_BOX],
])("%s", async (_, stored, box) => {
  useStoredBox.setState({ box: FIRST_BOX })
  preferenceStorage.setItem("detection-box", stored)
  await useStoredBox.persist.rehydrate()
  expect(useStoredBox.getState()).toEqual({ box })
})
