import { createId } from "@paralleldrive/cuid2"

/** Hermes has no `crypto`, and browsers give `randomUUID` to secure pages only. */
export function newId(): string {
  return globalThis.crypto?.randomUUID?.() ?? createId()
}
