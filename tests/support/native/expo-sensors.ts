const listeners = new Set()

/** Gives the accelerometer a reading, in g. */
export function feel(gravity) {
  for (const listener of listeners) listener(gravity)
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
