/**
 * The test version of `translate`, which resolves, delays or rejects on demand:
 *
 *   jest.mock("@/lib/translation/translate", () => require("@/tests/support/test-translator"))
 *   translator.resolves("Tokyo")
 */
export const { TranslationRefusal } = jest.requireActual("@/lib/translation/translate")

export const translate = jest.fn()

export const translator = {
  resolves: (translation) => translate.mockResolvedValue(translation),
  rejects: (error) => translate.mockRejectedValue(error),
  /** Takes no notice of the abort signal, as a careless provider would. */
  delays: (milliseconds, translation) =>
    translate.mockImplementation(
      () => new Promise((resolve) => setTimeout(resolve, milliseconds, translation)),
    ),
}
