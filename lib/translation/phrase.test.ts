import { translate, translator } from "@/tests/support/test-translator"
import { translatePhrase } from "./phrase"
import { translate as productionTranslate, TranslationRefusal } from "./translate"

const online = { translate, isOffline: async () => false }

beforeEach(() => {
  jest.useFakeTimers()
  translate.mockReset()
})

test("gives the provider's translation and leaves no timer behind", async () => {
  translator.resolves("Tokyo")
  expect(await translatePhrase("東京", online)).toEqual({ translation: "Tokyo" })
  await jest.advanceTimersByTimeAsync(8000)
  expect(translate.mock.calls[0][1].aborted).toBe(false)
})

test("offline, it says so and asks no provider", async () => {
  expect(await translatePhrase("東京", { translate, isOffline: async () => true })).toEqual({
    refusal: "Translation needs a connection.",
  })
  expect(translate).not.toHaveBeenCalled()
})

test("takes 500 characters as people count them, and refuses 501 unsent", async () => {
  translator.resolves("scold")
  expect(await translatePhrase("𠮟".repeat(500), online)).toEqual({ translation: "scold" })
  expect((await translatePhrase("あ".repeat(501), online)).refusal).toMatch(/up to 500 characters/)
  expect(translate).toHaveBeenCalledTimes(1)
})

test("waits for an answer that comes just within 8 seconds", async () => {
  translator.delays(7999, "Tokyo")
  const outcome = translatePhrase("東京", online)
  await jest.advanceTimersByTimeAsync(8000)
  expect(await outcome).toEqual({ translation: "Tokyo" })
})

test("aborts a call that runs past 8 seconds", async () => {
  translator.delays(8001, "Tokyo")
  const outcome = translatePhrase("東京", online)
  await jest.advanceTimersByTimeAsync(8000)
  expect(await outcome).toEqual({ refusal: "Translation timed out — try again." })
  expect(translate.mock.calls[0][1].aborted).toBe(true)
})

test.each([
  [new TranslationRefusal("The quota is used up."), "The quota is used up."],
  [new TypeError("Failed to fetch"), "Translation failed — try again."],
])("turns %s into a message for the user", async (error, refusal) => {
  translator.rejects(error)
  expect(await translatePhrase("東京", online)).toEqual({ refusal })
})

test("the production version says that it has no service", async () => {
  expect(await translatePhrase("東京", { ...online, translate: productionTranslate })).toEqual({
    refusal: "This version has no translation service.",
  })
})
