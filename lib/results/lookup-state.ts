import type { StateCreator } from "zustand"
import type { Furigana } from "@/lib/japanese/furigana"
import type { KanjiRow, Mode, WordMatch, WordRow } from "@/lib/lookup/core/types"
import { follow, type Place } from "./alignment"
import { choiceOf, choicesIn, type WordChoice, withChoices } from "./choices"
import { covers, type Findings, type LookupRow, listedRows, occurrencesOf, rowAt } from "./findings"

const RECOGNITION_FAILED = "The text could not be recognised."
export const LOOKUP_FAILED = "The dictionary could not be read."

export type LookupStatus = "idle" | "recognising" | "lookingUp" | "shown" | "noText" | "error"

/** What the panel draws. Work in progress leaves it alone, so nothing flickers between frames. */
type OnScreen = {
  findings: Findings | null
  failure: string | null
  picked: LookupRow | null
  /** The last place that the user picked, as a new object each time: it is brought into view. */
  tapped: Place | null
}

export type LookupState = OnScreen & {
  status: LookupStatus
  beginRecognising(): void
  /** Ends a recognition that changed nothing, or was cancelled. */
  settle(): void
  /** Looks the text up. Of several calls the last one wins, whichever answers first. */
  show(text: string, furigana?: Furigana[]): Promise<void>
  /** Looks the last text up once more, as after a change of mode. */
  lookUpAgain(): Promise<void>
  fail(message?: string): void
  /** For when recognition works again and has found the text that is already shown. */
  dismissFailure(): void
  /** Picks the row that covers a place in the text, if there is one. It follows its print. */
  pickAt(offset: number | null): void
  /** Takes one of a row's alternatives for the word meant, and picks it. */
  choose(word: WordMatch): Promise<void>
  reset(): void
}

type Sources = {
  currentMode(): Mode
  findWords(text: string, furigana?: Furigana[]): Promise<WordRow[]>
  findKanji(text: string): Promise<KanjiRow[]>
}

/** `words` is kept, so that a change of mode or a choice need not find them again. */
type Query = { text: string; furigana: Furigana[]; words?: WordRow[] }

const NOTHING: OnScreen = { findings: null, failure: null, picked: null, tapped: null }

export function failedInLookup({ failure }: OnScreen): boolean {
  return failure === LOOKUP_FAILED
}

function statusOf({ findings, failure }: OnScreen): LookupStatus {
  if (failure) return "error"
  if (!findings) return "idle"
  return findings.text ? "shown" : "noText"
}

/** The word or the kanji at an offset. */
function placeAt(findings: Findings, offset: number): Place | null {
  const row = rowAt(findings, offset)
  const span = row && occurrencesOf(findings, row).find((span) => covers(span, offset))
  return span ? { text: findings.text, start: span.start, end: span.end } : null
}

/** The first row in the place: in Kanji mode, the 茶 of お茶. A lone row is picked by itself. */
function pickedIn(findings: Findings, place: Place | null): LookupRow | null {
  for (let offset = place?.start ?? 0; place && covers(place, offset); offset++) {
    const row = rowAt(findings, offset)
    if (row) return row
  }
  const listed = listedRows(findings, null)
  return listed.length === 1 ? listed[0].row : null
}

export function lookupState(sources: Sources): StateCreator<LookupState> {
  return (set, get) => {
    let latest: { query: Query; answered: boolean } | null = null
    /** Kept while its print is out of the box, for when it comes back. */
    let pick: Place | null = null
    let choices: WordChoice[] = []

    function rest(change: Partial<OnScreen> = {}) {
      const waiting = latest?.answered === false && !change.failure
      set({ ...change, status: waiting ? "lookingUp" : statusOf({ ...get(), ...change }) })
    }

    async function find(query: Query, mode: Mode): Promise<Findings> {
      const { text, furigana } = query
      if (!text) return { text, mode, words: [], rows: [] }
      query.words ??= await sources.findWords(text, furigana)
      choices = choicesIn(choices, text)
      const words = await withChoices(query.words, choices, text, sources.findWords)
      if (mode === "word") return { text, mode, words, rows: words }
      return { text, mode, words, rows: await sources.findKanji(text) }
    }

    function showing(findings: Findings): Partial<OnScreen> {
      const place = pick && follow(pick, findings.text)
      pick = place ?? pick
      // An answer from the dictionary does not mend a failed recognition.
      const failure = failedInLookup(get()) ? null : get().failure
      return { findings, failure, picked: pickedIn(findings, place) }
    }

    async function lookUp(query: Query) {
      const request = { query, answered: false }
      latest = request
      const findings = await find(query, sources.currentMode()).catch(() => null)
      if (latest !== request) return
      request.answered = true
      set(findings ? showing(findings) : { failure: LOOKUP_FAILED })
      // Otherwise a newer recognition is running, or has failed.
      if (get().status === "lookingUp") rest()
    }

    return {
      ...NOTHING,
      status: "idle",
      beginRecognising: () => set({ status: "recognising" }),
      settle: () => rest(),
      show(text, furigana = []) {
        set({ status: "lookingUp", failure: null })
        return lookUp({ text: text.trim() ? text : "", furigana })
      },
      async lookUpAgain() {
        if (!latest) return
        if (get().status !== "recognising") set({ status: "lookingUp" })
        await lookUp(latest.query)
      },
      fail: (message = RECOGNITION_FAILED) => rest({ failure: message }),
      dismissFailure: () => rest(failedInLookup(get()) ? {} : { failure: null }),
      pickAt(offset) {
        const { findings } = get()
        pick = findings && offset !== null ? placeAt(findings, offset) : null
        set({ picked: findings && pick && rowAt(findings, pick.start), tapped: pick })
      },
      async choose(word) {
        const { findings, pickAt, lookUpAgain } = get()
        if (!findings) return
        choices = [...choices, choiceOf(word, findings.text)]
        pickAt(word.start)
        await lookUpAgain()
      },
      reset() {
        latest = null
        pick = null
        choices = []
        rest(NOTHING)
      },
    }
  }
}
