/**
 * What a phone's JavaScript lacks: Hermes 250829098.0.17, after React Native 0.86 and Expo 57 have
 * added their polyfills. A name is a global (`crypto`), a member of one (`Object.groupBy`), or a
 * method of anything (`.toSorted`).
 */
export const MISSING_APIS: Record<string, string[]> = {
  "newer JavaScript": [
    ".toSorted",
    ".transferToFixedLength",
    ".getOrInsert",
    ".getOrInsertComputed",
    ".toBase64",
    ".toHex",
    ".getFloat16",
    "Array.fromAsync",
    "Object.groupBy",
    "Map.groupBy",
    "RegExp.escape",
    "JSON.rawJSON",
    "Math.f16round",
    "Math.sumPrecise",
    "Uint8Array.fromBase64",
    "Uint8Array.fromHex",
    "Symbol.dispose",
    "Symbol.asyncDispose",
    "Atomics",
    "DisposableStack",
    "FinalizationRegistry",
    "Float16Array",
    "Iterator",
    "SharedArrayBuffer",
    "Temporal",
    "WebAssembly",
  ],
  Intl: [
    "Intl.DisplayNames",
    "Intl.DurationFormat",
    "Intl.ListFormat",
    "Intl.Locale",
    "Intl.PluralRules",
    "Intl.RelativeTimeFormat",
    "Intl.Segmenter",
  ],
  browsers: [
    ".throwIfAborted",
    "AbortSignal.abort",
    "BroadcastChannel",
    "CompressionStream",
    "DecompressionStream",
    "Image",
    "ImageData",
    "MessageChannel",
    "OffscreenCanvas",
    "Worker",
    "createImageBitmap",
    "crypto",
    "document",
    "indexedDB",
    "localStorage",
    "navigator.clipboard",
    "navigator.locks",
    "navigator.mediaDevices",
    "navigator.onLine",
    "navigator.share",
    "navigator.storage",
    "sessionStorage",
  ],
  Node: ["Buffer", "__dirname", "__filename", "process.cwd", "process.hrtime", "process.versions"],
}

/** Hermes has `map.values()`, but no `map.values().map()`. */
export const ITERATOR_SOURCES = ["entries", "keys", "values", "matchAll"]
export const ITERATOR_HELPERS = [
  "drop",
  "every",
  "filter",
  "find",
  "flatMap",
  "forEach",
  "map",
  "reduce",
  "some",
  "take",
  "toArray",
]

/** Libraries that name a missing API where a phone never gets to it. Each has been read. */
export const HARMLESS_USES: Record<string, string[]> = {
  // They look before they use it.
  "@noble/hashes": [".toHex", "Uint8Array.fromHex", "crypto"],
  "@paralleldrive/cuid2": ["crypto"],
  "bignumber.js": ["crypto"],
  "es-toolkit": ["SharedArrayBuffer"],
  "react-native-gesture-handler": ["document"],
  "react-native-mmkv": ["FinalizationRegistry"],
  scheduler: ["MessageChannel"],
  tslib: ["Iterator", "Symbol.asyncDispose", "Symbol.dispose"],
  "whatwg-url-minimum": ["Iterator"],
  // In code that only a browser runs, or that looks first.
  "expo-asset": ["Image"],
  "react-native-reanimated": ["document"],
  "onnxruntime-common": [
    "Float16Array",
    "Image",
    "ImageData",
    "OffscreenCanvas",
    "SharedArrayBuffer",
    "document",
  ],
  // Its blob columns and its query cache, which the app does not use.
  "drizzle-orm": ["Buffer", "crypto"],
  // The default storage, which the app replaces.
  zustand: ["localStorage"],
  // The `keys()` of Metro's `require.context` is an array.
  "expo-router": ["Iterator.prototype.filter", "Iterator.prototype.find"],
}
