/** A way to write a word: one of JMdict's kanji or reading elements. */
export type Writing = {
  text: string
  /** Irregular, old, rare or search-only: found when printed, but never offered as the headword. */
  irregular: boolean
  /** For a reading, the spellings that it goes with. Empty for all of them. */
  only: string[]
}

export type StoredSense = {
  gloss: string[]
  pos: string[]
  usuallyKana: boolean
  /** JMdict's marks of usage, field and dialect: vulg, food. Kept only where senses compete. */
  tags: string[]
  /** The Japanese in its notes and cross-references: 生ビール for a sense of 生. Kept likewise. */
  related: string[]
  /** The spellings and readings that have this sense. Empty for all of them. */
  only: string[]
}

/** A whole entry, before it is narrowed to what is printed. */
export type StoredWord = {
  id: number
  common: boolean
  spellings: Writing[]
  readings: Writing[]
  senses: StoredSense[]
}

// A line for each record and a tab between fields: as JSON, the file would be a third larger.
const ITEM_SEPARATOR = "\u001f"

function pack(records: string[][][]): string {
  const lineOf = (fields: string[][]) =>
    fields.map((items) => items.join(ITEM_SEPARATOR)).join("\t")
  return records.map((fields) => lineOf(fields).replace(/\t+$/, "")).join("\n")
}

function unpack(packed: string): string[][] {
  return packed ? packed.split("\n").map((line) => line.split("\t")) : []
}

function itemsOf(field: string | undefined): string[] {
  return field ? field.split(ITEM_SEPARATOR) : []
}

function flag(isSet: boolean): string[] {
  return isSet ? ["1"] : []
}

export function packWritings(writings: Writing[]): string {
  return pack(writings.map(({ text, irregular, only }) => [[text], flag(irregular), only]))
}

export function unpackWritings(packed: string): Writing[] {
  return unpack(packed).map(([text, irregular, only]) => ({
    text,
    irregular: Boolean(irregular),
    only: itemsOf(only),
  }))
}

export function packSenses(senses: StoredSense[]): string {
  return pack(
    senses.map(({ gloss, pos, usuallyKana, only, tags, related }) => [
      gloss,
      pos,
      flag(usuallyKana),
      only,
      ...(senses.length > 1 ? [tags, related] : []),
    ]),
  )
}

export function unpackSenses(packed: string): StoredSense[] {
  return unpack(packed).map(([gloss, pos, usuallyKana, only, tags, related]) => ({
    gloss: itemsOf(gloss),
    pos: itemsOf(pos),
    usuallyKana: Boolean(usuallyKana),
    tags: itemsOf(tags),
    related: itemsOf(related),
    only: itemsOf(only),
  }))
}

const OBSCURE_TAG = /^(vulg|X|derog|sens|arch|obs|obsc|rare|dated)$/
const INFORMAL_TAG = /^(sl|col|net-sl|euph)$/
const SEXUAL_GLOSS = /\b(sex|penis|genital|one-night|orgasm|ejaculat|masturbat)/

/** Vulgar, archaic or rare. JMdict marks much sexual slang only as slang. */
export function isObscure({ gloss, tags = [] }: { gloss: string[]; tags?: string[] }): boolean {
  return tags.some(
    (tag) => OBSCURE_TAG.test(tag) || (INFORMAL_TAG.test(tag) && SEXUAL_GLOSS.test(gloss.join())),
  )
}

export function readingFits(reading: Writing, spelling: string): boolean {
  return reading.only.length === 0 || reading.only.includes(spelling)
}

/** A sense may be kept to some spellings, to some readings, or to both. */
export function sensesFor<Sense extends StoredSense>(
  word: { spellings: Writing[]; readings: Writing[]; senses: Sense[] },
  spelling: string | undefined,
  reading: string,
): Sense[] {
  const allows = (only: string[], writings: Writing[], text: string | undefined) =>
    text === undefined || only.includes(text) || !writings.some((each) => only.includes(each.text))
  const fitting = word.senses.filter(
    ({ only }) =>
      only.length === 0 ||
      (allows(only, word.spellings, spelling) && allows(only, word.readings, reading)),
  )
  return fitting.length > 0 ? fitting : word.senses
}
