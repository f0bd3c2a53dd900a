import { screen } from "@testing-library/react-native"

/**
 * Under Jest and in a browser a worklet may call any function. On a phone it runs on the UI thread,
 * where calling one that is not a worklet is a crash.
 */
export function callsOffTheUiThread(worklet, seen = new Set()) {
  if (!worklet.__workletHash || seen.has(worklet)) return []
  seen.add(worklet)
  const { code } = worklet.__initData
  return Object.entries(worklet.__closure).flatMap(([name, captured]) => {
    if (typeof captured !== "function" || name === "scheduleOnRN") return []
    if (captured.__workletHash) return callsOffTheUiThread(captured, seen)
    const called = new RegExp(`(?<![.\\w])${name}(\\?\\.)?\\(|\\b${name}\\.call\\(`).test(code)
    return called ? `${worklet.name} calls ${name}` : []
  })
}

const ANIMATION_HOOKS = [
  "useAnimatedProps",
  "useAnimatedReaction",
  "useAnimatedStyle",
  "useDerivedValue",
]

/** Every function that the app has given to an animation hook. */
const animations = new Set()

export function recordingReanimated() {
  const reanimated = jest.requireActual("react-native-reanimated")
  const recording = ANIMATION_HOOKS.map((hook) => [
    hook,
    (...given) => {
      for (const part of given) if (typeof part === "function") animations.add(part)
      return reanimated[hook](...given)
    },
  ])
  return { __esModule: true, ...reanimated, ...Object.fromEntries(recording) }
}

/** Checks the gestures now mounted, and every animation so far. */
export function expectSoundWorklets() {
  // Required here because it requires Reanimated, which this file stands in front of.
  const { GestureDetector } = require("react-native-gesture-handler")
  const handlers = screen
    .UNSAFE_getAllByType(GestureDetector)
    .flatMap(({ props }) => props.gesture.toGestureArray())
    .filter(({ config }) => !config.runOnJS)
    .flatMap((gesture) => Object.values(gesture.handlers))
  const worklets = [...handlers, ...animations].filter((handler) => handler?.__workletHash)
  expect(worklets.length).toBeGreaterThan(10)
  expect([...new Set(worklets.flatMap((worklet) => callsOffTheUiThread(worklet)))]).toEqual([])
}
