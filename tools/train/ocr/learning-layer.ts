import type { Layer } from "@/tools/build/models/adapter"
import type { Weights as Matrix } from "@/tools/build/models/graph"
import type { Random } from "@/tools/train/random"
import { type Multiply, zeros } from "./matrices"

const MOMENTUM = 0.9
const SQUARES_MOMENTUM = 0.99
const WEIGHT_DECAY = 0.1

/** Moves `values` against their gradient, by AdamW. */
function optimiser(values: Float32Array, decay: number) {
  const means = new Float32Array(values.length)
  const squares = new Float32Array(values.length)
  return (gradient: Float32Array, rate: number) => {
    for (let at = 0; at < values.length; at++) {
      means[at] += (1 - MOMENTUM) * (gradient[at] - means[at])
      squares[at] += (1 - SQUARES_MOMENTUM) * (gradient[at] * gradient[at] + 1e-16 - squares[at])
      values[at] -= rate * (means[at] / Math.sqrt(squares[at]) + decay * values[at])
    }
  }
}

export async function applyLayer(
  multiply: Multiply,
  input: Matrix,
  { matrix, bias }: Layer,
): Promise<Matrix> {
  const output = await multiply(input, matrix)
  const { values } = output
  for (let first = 0; first < values.length; first += bias.length) {
    for (let column = 0; column < bias.length; column++) values[first + column] += bias[column]
  }
  return output
}

export type LearningLayer = Layer & {
  learn(input: Matrix, gradient: Matrix, rate: number): Promise<void>
}

/** Without `random` it starts at zero, so that an untrained adapter changes nothing. */
export function learningLayer(
  multiply: Multiply,
  inputs: number,
  outputs: number,
  random?: Random,
): LearningLayer {
  const matrix = zeros(inputs, outputs)
  if (random) matrix.values = matrix.values.map(() => random.spread(Math.sqrt(2 / inputs)))
  const bias = new Float32Array(outputs)
  const [moveMatrix, moveBias] = [optimiser(matrix.values, WEIGHT_DECAY), optimiser(bias, 0)]
  return {
    matrix,
    bias,
    async learn(input, gradient, rate) {
      const ones = zeros(1, gradient.dims[0])
      ones.values.fill(1)
      moveMatrix((await multiply(input, gradient, "transA")).values, rate)
      moveBias((await multiply(ones, gradient)).values, rate)
    },
  }
}
