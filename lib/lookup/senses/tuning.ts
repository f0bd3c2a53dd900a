export const SENSES = {
  /** How many rows on either side make up the rest of the box. */
  reach: 8,
  /** How much each of a neighbour's first senses says of it. */
  neighbourShares: [1, 0.5, 0.25],
  /** Cosines differ little between senses, and would be learnt slowly as they are. */
  similarityScale: 3,
  /** Later alternatives are seldom opened, and would double the time. */
  alternativesOrdered: 1,
  /** Words that share this many first letters count as one: "drain" and "draining". */
  stemLength: 5,
  profilesKept: 4000,
}
