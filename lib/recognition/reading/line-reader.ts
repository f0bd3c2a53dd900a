import { Tensor } from "onnxruntime-common"
import { clamp, type Rect } from "@/lib/geometry/rect"
import type { Pixels } from "@/lib/pictures/pixels"
import type { Line } from "../line"
import type { ModelRuntime } from "../runtime/model-runtime"
import { runModel } from "../runtime/run-model"

export type ReadCharacter = {
  /** One code point. */
  text: string
  /** In pixels of the crop. */
  box: Rect
  confidence: number
  runnersUp: string[]
}

export type ReadLine = (pixels: Pixels, line: Line) => Promise<ReadCharacter[]>

const HEIGHT = 48

export async function createLineReader(runtime: ModelRuntime): Promise<ReadLine> {
  const session = await runtime.openSession("recogniser.onnx")
  const classes = new TextDecoder().decode(await runtime.readBytes("characters.bin")).split("\n")

  return async (pixels, { centre, length, thickness, angle, vertical }) => {
    const turn = angle + (vertical ? Math.PI / 2 : 0)
    const [cos, sin] = [Math.cos(turn), Math.sin(turn)]
    const scale = (thickness * 1.25) / HEIGHT
    const width = Math.max(16, Math.round((length + thickness * 0.4) / scale / 8) * 8)
    const place = (column: number, row: number) => {
      const [along, across] = [(column - width / 2) * scale, (row - HEIGHT / 2) * scale]
      return { x: centre.x + along * cos - across * sin, y: centre.y + along * sin + across * cos }
    }
    const strip = new Float32Array(3 * HEIGHT * width)
    for (let row = 0; row < HEIGHT; row++) {
      for (let column = 0; column < width; column++) {
        const { x, y } = place(column + 0.5, row + 0.5)
        const left = clamp(x - 0.5, 0, pixels.width - 1.001)
        const top = clamp(y - 0.5, 0, pixels.height - 1.001)
        const at = (Math.floor(top) * pixels.width + Math.floor(left)) * 4
        for (let channel = 0; channel < 3; channel++) {
          const mix = (from: number) =>
            pixels.data[from] * (1 - (left % 1)) + pixels.data[from + 4] * (left % 1)
          const value =
            mix(at + channel) * (1 - (top % 1)) + mix(at + channel + pixels.width * 4) * (top % 1)
          strip[((2 - channel) * HEIGHT + row) * width + column] = value / 127.5 - 1
        }
      }
    }
    const input = new Tensor("float32", strip, [1, 3, HEIGHT, width])
    const output = await runModel(session, { [session.inputNames[0]]: input })
    const chances = output[session.outputNames[0]].data as Float32Array

    const characters: ReadCharacter[] = []
    let previous = 0
    for (let step = 0; step < width / 8; step++) {
      const first = step * classes.length
      let best = 0
      for (let index = 1; index < classes.length; index++) {
        if (chances[first + index] > chances[first + best]) best = index
      }
      if (best !== 0 && best !== previous) {
        const { x, y } = place(step * 8 + 4, HEIGHT / 2)
        const box = { x: x - thickness / 2, y: y - thickness / 2, w: thickness, h: thickness }
        characters.push({
          text: classes[best],
          box,
          confidence: chances[first + best],
          runnersUp: [],
        })
      }
      previous = best
    }
    return characters
  }
}
