import { fireEvent, render, screen } from "@testing-library/react-native"
import { Pressable } from "./pressable"

let clock = 0

/** Taps a control `after` so many milliseconds, and gives the controls that have answered. */
function controls() {
  const pressed = []
  render(
    ["opener", "confirm", "zoom"].map((name) => (
      <Pressable
        key={name}
        testID={name}
        repeatable={name === "zoom"}
        onPress={() => pressed.push(name)}
      />
    )),
  )
  clock += 10_000
  return (name, { after = 0, x = 100 } = {}) => {
    clock += after
    const nativeEvent = { pageX: x, pageY: 100, timestamp: clock }
    fireEvent(screen.getByTestId(name), "click", { nativeEvent, currentTarget: 1, target: 1 })
    return pressed
  }
}

test("the second tap of a double tap does nothing, wherever it lands", () => {
  const tap = controls()
  tap("opener")
  tap("confirm", { after: 150, x: 110 })
  tap("zoom", { after: 100 })
  expect(tap("opener", { after: 100 })).toEqual(["opener"])
})

test("a later tap counts, and so does a quick one elsewhere", () => {
  const tap = controls()
  tap("opener")
  tap("confirm", { after: 500 })
  expect(tap("opener", { after: 100, x: 200 })).toEqual(["opener", "confirm", "opener"])
})

test("a repeatable control takes both of its own taps", () => {
  const tap = controls()
  tap("zoom")
  expect(tap("zoom", { after: 150 })).toEqual(["zoom", "zoom"])
})
