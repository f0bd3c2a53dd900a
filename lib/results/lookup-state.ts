import { distance } from "fastest-levenshtein"
import type { StateCreator } from "zustand"
import type { Furigana } from "@/lib/japanese/furigana"
import type { Mode } from "@/lib/lookup/core/types"
import { type Findings, type LookupRow, rowAt } from "./findings"

const RECOGNITION_FAILED = "The text could not be recognised."
export const LOOKUP_FAILED = "The dictionary could not be read."

export type LookupStatus = "idle" | "recognising" | "lookingUp" | "shown" | "noText" | "error"

/** What the panel draws. Work in progress leaves it alone, so nothing flickers between frames. */
type OnScreen = {
  findings: Findings | null
  failure: string | null
  picked: LookupRow | null
  /** Counts different texts. One with a character corrected is the same, and keeps its place. */
  passage: number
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
  /** Picks the row that covers a place in the text, if there is one. */
  pickAt(offset: number | null): void
  reset(): void
}

type Sources = {
  currentMode(): Mode
  find(text: string, mode: Mode, furigana: Furigana[]): Promise<Findings>
}

const NOTHING: OnScreen = { findings: null, failure: null, picked: null, passage: 0 }

export function failedInLookup({ failure }: OnScreen): boolean {
  return failure === LOOKUP_FAILED
}

function statusOf({ findings, failure }: OnScreen): LookupStatus {
  if (failure) return "error"
  if (!findings) return "idle"
  return findings.text ? "shown" : "noText"
}

function showing(findings: Findings, before: OnScreen): OnScreen {
  const samePassage = before.findings !== null && distance(before.findings.text, findings.text) <= 1
  const stillPicked = samePassage && before.picked ? rowAt(findings, before.picked.start) : null
  return {
    findings,
    // An answer from the dictionary does not mend a failed recognition.
    failure: failedInLookup(before) ? null : before.failure,
    picked: findings.rows.length === 1 ? findings.rows[0] : stillPicked,
    passage: before.passage + (samePassage ? 0 : 1),
  }
}

export function lookupState({ currentMode, find }: Sources): StateCreator<LookupState> {
  return (set, get) => {
    let latest: { text: string; furigana: Furigana[]; answered: boolean } | null = null

    function rest(change: Partial<OnScreen> = {}) {
      const waiting = latest?.answered === false && !change.failure
      set({ ...change, status: waiting ? "lookingUp" : statusOf({ ...get(), ...change }) })
    }

    async function lookUp(text: string, furigana: Furigana[]) {
      const request = { text, furigana, answered: false }
      latest = request
      const mode = currentMode()
      const findings = text
        ? await find(text, mode, furigana).catch(() => null)
        : { text, mode, rows: [] }
      if (latest !== request) return
      request.answered = true
      set(findings ? showing(findings, get()) : { failure: LOOKUP_FAILED })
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
        return lookUp(text.trim() ? text : "", furigana)
      },
      async lookUpAgain() {
        if (!latest) return
        if (get().status !== "recognising") set({ status: "lookingUp" })
        await lookUp(latest.text, latest.furigana)
      },
      fail: (message = RECOGNITION_FAILED) => rest({ failure: message }),
      dismissFailure: () => rest(failedInLookup(get()) ? {} : { failure: null }),
      pickAt(offset) {
        const { findings } = get()
        set({ picked: findings && offset !== null ? rowAt(findings, offset) : null })
      },
      reset() {
        latest = null
        rest(NOTHING)
      },
    }
  }
}
