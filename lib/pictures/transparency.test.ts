import { flattenTransparency } from "./transparency"

async function flattened(...pixels) {
  const data = Uint8Array.from(pixels.flatMap(([grey, alpha]) => [grey, grey, grey, alpha]))
  await flattenTransparency({ width: pixels.length, height: 1, data })
  expect(data.filter((_, at) => at % 4 === 3).every((alpha) => alpha === 255)).toBe(true)
  return [...data.filter((_, at) => at % 4 === 0)]
}

test("dark print goes on white, whatever colour hides under the transparency", async () => {
  expect(await flattened([0, 255], [0, 128], [0, 0], [200, 0])).toEqual([0, 127, 255, 255])
})

test("light print goes on black, premultiplied or not", async () => {
  expect(await flattened([255, 255], [255, 128], [255, 0])).toEqual([255, 128, 0])
  expect(await flattened([255, 255], [128, 128], [0, 0])).toEqual([255, 128, 0])
})

test("an opaque picture is left as it is", async () => {
  expect(await flattened([12, 255], [200, 255])).toEqual([12, 200])
})
