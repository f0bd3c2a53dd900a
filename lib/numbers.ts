export function clamp(value: number, lowest: number, highest: number): number {
  "worklet"
  return Math.min(Math.max(value, lowest), highest)
}

/** From each value to the next. */
export function stepsOf(values: number[]): number[] {
  return values.slice(1).map((value, index) => value - values[index])
}

/** Nearest rank, as the scorers have it. */
export function percentile(values: ArrayLike<number>, share: number): number {
  const rank = Math.max(0, Math.ceil(share * values.length) - 1)
  if (values instanceof Uint8Array) return byteAtRank(values, rank)
  return new Float64Array(values).sort()[rank]
}

/** Pictures give bytes by the thousand, and counting them is far quicker than sorting. */
function byteAtRank(bytes: Uint8Array, rank: number): number {
  const counts = new Uint32Array(256)
  for (let at = bytes.length - 1; at >= 0; at--) counts[bytes[at]]++
  let byte = 0
  for (let seen = counts[0]; seen <= rank; seen += counts[byte]) byte++
  return byte
}

export function median(values: ArrayLike<number>): number {
  return percentile(values, 0.5)
}
