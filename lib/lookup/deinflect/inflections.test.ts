import { toSearchText } from "@/lib/japanese/search-text"
import { searchDictionary } from "@/lib/lookup/candidates/search"
import { lookUpWords } from "@/lib/lookup/words"
import { openNodeDictionary } from "@/tools/node/database"

const dictionary = openNodeDictionary()

test.each([
  ["食べさせられなかった", "食べる", "たべさせられなかった", "causative, passive, negative, past"],
  ["来ない", "来る", "こない", "negative"],
  ["来ました", "来る", "きました", "polite, past"],
  ["読んじゃった", "読む", "よんじゃった", "completion, past"],
  ["高くなかった", "高い", "たかくなかった", "negative, past"],
  ["勉強しています", "勉強", "べんきょうしています", "with する, progressive, polite"],
  ["寒っ", "寒い", "さむっ", "exclamation"],
  ["信じらんない", "信じる", "しんじらんない", "potential, negative"],
  ["帰らなくっちゃ", "帰る", "かえらなくっちゃ", "negative, te-form with は"],
])("explains %s", async (text, headword, said, steps) => {
  const [row, ...rest] = await lookUpWords(dictionary, text)
  expect([row.entry.headword, row.surfaceReading, rest]).toEqual([headword, said, []])
  expect(row.steps.map(({ name }) => name).join(", ")).toBe(steps)
})

test.each([
  ["書いた", "書く", true],
  ["たまんねえ", "たまらない", true],
  ["書った", "書く", false],
  ["行いた", "行く", false],
  ["読んた", "読む", false],
  ["帰ない", "帰る", false],
  ["食べった", "食べる", false],
  ["食べられさせる", "食べる", false],
  ["食べませない", "食べる", false],
  ["高かります", "高い", false],
  ["帰ろっ", "帰る", false],
  ["きれかった", "きれい", false],
])("%s as a form of %s is %s", async (text, key, isForm) => {
  const matches = await searchDictionary(dictionary, toSearchText(text))
  const whole = matches.filter(({ start, end }) => start === 0 && end === text.length)
  expect(whole.some((match) => match.key === key)).toBe(isForm)
})
