import type { SearchText } from "@/lib/japanese/search-text"
import { BATCH_LENGTH } from "./core/tuning"

/** Up to a full stop or a hard break, unless a quotation or a bracket closes there. */
const SENTENCE = /[\s\S]+?(?:[。!?\n](?![。!?\n」』)])|$)/g

function sliceOf(text: SearchText, start: number, end: number): SearchText {
  return {
    normalised: text.normalised.slice(start, end),
    key: text.key.slice(start, end),
    scripts: text.scripts.slice(start, end),
    gaps: text.gaps.slice(start, end),
    starts: text.starts.slice(start, end),
    ends: text.ends.slice(start, end),
  }
}

/**
 * The text's sentences, in batches that share their queries. Each sentence is read on its own, as
 * in training, and the app gets to draw while a batch waits for the database.
 */
export function sentenceBatchesOf(text: SearchText): SearchText[][] {
  const batches: SearchText[][] = []
  let batchStart = Number.NEGATIVE_INFINITY
  for (const { 0: sentence, index: start } of text.normalised.matchAll(SENTENCE)) {
    if (start - batchStart >= BATCH_LENGTH) {
      batches.push([])
      batchStart = start
    }
    batches[batches.length - 1].push(sliceOf(text, start, start + sentence.length))
  }
  return batches
}
