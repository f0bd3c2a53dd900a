import { limitAsync } from "es-toolkit/promise"

type Queue = <T>(task: () => Promise<T>) => Promise<T>

/** Each task starts when the one before it has settled, well or badly. */
export function oneAtATime(): Queue {
  return limitAsync((task) => task(), 1)
}
