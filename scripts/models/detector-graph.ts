import { SAMPLES_PER_PIXEL } from "@/lib/recognition/tuning"
import { FLOAT, type Graph, UINT8 } from "./graph"

/** Where blue, green and red, the order that the model wants, lie in an RGBA pixel. */
const BGR = [2, 1, 0]
const RGBA = [0, 1, 2, 3]

/** Makes the detector take RGBA bytes and give a map of bytes, so that no script loops over floats. */
export function editDetector(graph: Graph): void {
  const window = [SAMPLES_PER_PIXEL, SAMPLES_PER_PIXEL]
  const samples = SAMPLES_PER_PIXEL ** 2
  // One convolution averages the samples, orders the channels and scales them to −1…1.
  const weights = BGR.flatMap((wanted) =>
    RGBA.flatMap((channel) => Array(samples).fill(channel === wanted ? 1 / 127.5 / samples : 0)),
  )
  const kernel = graph.constant(Float32Array.from(weights), [BGR.length, RGBA.length, ...window])
  graph.replaceInput(
    [{ name: "pixels", type: UINT8, dims: [1, "rows", "columns", 4] }],
    (pixels) => {
      const planes = graph.add("Transpose", [pixels], { perm: [0, 3, 1, 2] })
      const floats = graph.add("Cast", [planes], { to: FLOAT })
      return graph.add("Conv", [floats, kernel, graph.floats(-1, -1, -1)], { strides: window })
    },
  )

  const scaled = graph.add("Mul", [graph.output, graph.floats(255)])
  const from = graph.add("Cast", [scaled], { to: UINT8 })
  graph.replaceOutputs([{ name: "chances", type: UINT8, dims: [1, 1, "height", "width"], from }])
}
