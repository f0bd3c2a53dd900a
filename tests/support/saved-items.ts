/** A saved item that differs from every other `number`'s, and is newer than those below it. */
export function savedItem(number, changes = {}) {
  return {
    id: `id-${number}`,
    kind: "word",
    key: `語${number}`,
    reading: "ご",
    glossSummary: "word, term",
    sourceText: "この語",
    note: `note ${number}`,
    tag: "",
    createdAt: 1_700_000_000_000 + number,
    updatedAt: 1_700_000_000_000 + number,
    ...changes,
  }
}

/** A word of the results, as far as saving looks at it. */
export function wordMatch(headword, reading, ...glosses) {
  const senses = glosses.map((gloss) => ({ gloss: [gloss], pos: ["n"] }))
  return { start: 0, end: headword.length, entry: { headword, readings: [reading], senses } }
}
