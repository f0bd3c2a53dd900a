import { holds } from "./merge"

const word = (reading, glossSummary) => ({ kind: "word", key: "バス", reading, glossSummary })

test.each([
  [word("バス", "bus"), word("バス", "bus"), true],
  [word("バス", "bus"), word("バス", "bath; bathtub"), false],
  [word("バス", "bus / bath; bathtub"), word("バス", "bathtub; bath"), true],
  [word("バス", "bus, omnibus"), word("バス", "bus"), true],
  [word("バス", "bus"), word("ばす", "bus"), false],
])("%j holds %j: %s", (item, result, expected) => expect(holds(item, result)).toBe(expected))
