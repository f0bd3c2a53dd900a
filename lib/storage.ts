import { createMMKV } from "react-native-mmkv"
import type { StateStorage } from "zustand/middleware"

const preferences = createMMKV()

/** Lets a zustand store persist itself. MMKV is synchronous, so it loads before the first render. */
export const preferenceStorage: StateStorage = {
  getItem: (key) => preferences.getString(key) ?? null,
  setItem: (key, value) => preferences.set(key, value),
  removeItem: (key) => preferences.remove(key),
}
