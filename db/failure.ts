import { messageOf } from "@/lib/errors"

const EXPLANATIONS = {
  otherTab: "The app is open in another tab or window. Close it there, then tap Retry.",
  noStorage:
    "This browser gives the app no storage. Open it over HTTPS or on localhost, outside private browsing.",
  full: "There is not enough free storage. Free some space, then tap Retry. Your saved items are safe.",
  badCopy: "The dictionary arrived damaged. Tap Retry to copy it again. Your saved items are safe.",
  damagedInUse: "The dictionary is damaged. Tap Retry to install it again with your saved items.",
  unreadableItems: "The file that holds your saved items is damaged and cannot be read.",
  newerFormat: "Your saved items were written by a newer version of the app. Update it to go on.",
}

/** A reason that the database cannot be used, in words for the user. */
export class DatabaseFailure extends Error {
  constructor(readonly reason: keyof typeof EXPLANATIONS) {
    super(EXPLANATIONS[reason])
  }
}

/** Drizzle wraps SQLite's error in one that quotes the user's text, which must not be matched. */
function rootMessageOf(error: unknown): string {
  return error instanceof Error && error.cause ? rootMessageOf(error.cause) : messageOf(error)
}

// Error codes do not survive the trip from native code or a worker, but the messages do.
export function isDamage(error: unknown): boolean {
  return /malformed|not a database|unsupported file format/i.test(rootMessageOf(error))
}

export function isFullDisk(error: unknown): boolean {
  return /disk is full|ENOSPC|no space|enough space|quota/i.test(rootMessageOf(error))
}

export function explainFailure(error: unknown): string {
  if (error instanceof DatabaseFailure) return error.message
  return isFullDisk(error) ? EXPLANATIONS.full : rootMessageOf(error)
}
