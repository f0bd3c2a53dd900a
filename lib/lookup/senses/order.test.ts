import fc from "fast-check"
import { isObscure } from "@/lib/dictionary/stored-word"
import { lookUpWords } from "@/lib/lookup/words"
import { summaryOf } from "@/lib/saved/draft"
import { openNodeDictionary } from "@/tools/node/database"

const dictionary = openNodeDictionary()

async function rowOf(text, printed, from = dictionary) {
  return (await lookUpWords(from, text)).find(({ surface }) => surface.includes(printed))
}

const IN_CONTEXT = [
  ["ストーブのスイッチを切った", "切", /turn off/],
  ["パンを薄く切った", "切", /^to cut/],
  ["タクシーを降りた", "降り", /get off|alight/],
  ["山を降りた", "降り", /descend/],
  ["本がある", "ある", /^to be\b/],
  ["何をしていますか", "して", /^to do\b/],
  ["この時計は値段が高い", "高い", /expensive/],
  ["傘が5本ある", "本", /counter/],
  ["本を読む", "本", /book/],
  ["11月14日(金)", "金", /Friday/],
]

test.each(IN_CONTEXT)("in %s, %s leads with %s", async (text, printed, meant) => {
  const row = await rowOf(text, printed)
  expect(row.entry.senses[0].gloss.join()).toMatch(meant)
})

test("Save keeps the sense meant first", async () => {
  expect(summaryOf(await rowOf("この時計は値段が高い", "高い")).glossSummary).toMatch(/^expensive/)
})

test("an edition that numbers the later senses otherwise gives the same one", async () => {
  const reordered = {
    ...dictionary,
    async findWords(ids) {
      const words = await dictionary.findWords(ids)
      for (const { senses } of words.values()) senses.push(...senses.splice(1).reverse())
      return words
    },
  }
  const row = await rowOf("ストーブのスイッチを切った", "切", reordered)
  expect(row.entry.senses[0].gloss.join()).toMatch(/turn off/)
})

test("a vulgar sense does not lead although JMdict lists it first", async () => {
  const { entry } = await rowOf("ちんちん", "ちんちん")
  expect(entry.senses.some(isObscure)).toBe(true)
  expect(isObscure(entry.senses[0])).toBe(false)
})

test("the context changes the order of a word's senses, and loses none", async () => {
  const glossesOf = ({ entry }) => entry.senses.map(({ gloss }) => gloss.toSorted().join()).sort()
  const alone = glossesOf(await rowOf("切る", "切"))
  const around = fc.array(fc.constantFrom("水を", "電話を", "。", "\n", "😀", "紙を", " "), {
    maxLength: 6,
  })
  await fc.assert(
    fc.asyncProperty(around, async (before) => {
      expect(glossesOf(await rowOf(`${before.join("")}すぐ切る`, "切"))).toEqual(alone)
    }),
    { seed: 1, numRuns: 30 },
  )
})
