import { Platform } from "react-native"

const listeners = new Set()

/** Tells the accelerometer where the sky is, in g. iOS reports the way to the ground. */
export function feel({ x, y, z }) {
  const sign = Platform.OS === "ios" ? -1 : 1
  for (const listener of listeners) listener({ x: sign * x, y: sign * y, z: sign * z })
}

export const Accelerometer = {
  setUpdateInterval() {},
  addListener(listener) {
    listeners.add(listener)
    return {
      remove() {
        listeners.delete(listener)
      },
    }
  },
}
