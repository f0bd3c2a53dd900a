/** Kana that stand beside the characters from `start` to `end`, as UTF-16 indices into a text. */
export type Furigana = { start: number; end: number; kana: string }
