/** Rough speech merges an adjective's last two vowels: うまい is うめえ, and さむい is さみい. */
const SLURRED_FROM: Record<string, string> = {
  え: "わやよ",
  け: "かこ",
  げ: "がご",
  せ: "さそ",
  ぜ: "ざ",
  て: "たと",
  で: "ど",
  ね: "な",
  べ: "ば",
  ぺ: "ぱ",
  め: "まも",
  れ: "らろ",
  み: "む",
  ち: "つ",
  り: "る",
  び: "ぶ",
  じ: "ず",
}
const IN_I = /[みちりびじ]$/

/** Each last sound of an adjective's stem, with what it turns into. */
export const SLURS = Object.entries(SLURRED_FROM).flatMap(([slurred, plain]) =>
  Array.from(plain, (sound) => ({ sound, slurred })),
)

export function slurredFrom(sound: string): string {
  return SLURS.find((slur) => slur.sound === sound)?.slurred ?? sound
}

/** The ways to write a slurred sound's length: ねえ, ねぇ, ねー. */
export function lengthened(slurred: string): string[] {
  return Array.from(IN_I.test(slurred) ? "いぃー" : "えぇー", (mark) => slurred + mark)
}
