import { mkdir, readFile, writeFile } from "node:fs/promises"
import path from "node:path"
import { isKanji } from "@/lib/japanese/characters"
import { deltaBetween, type WeightCorrection } from "@/tools/build/models/correction"
import { FLOAT, Graph } from "@/tools/build/models/graph"
import { quantiseConvolutions } from "@/tools/build/models/int8-quantisation"
import { buildNetwork, type Network } from "@/tools/build/models/recogniser-graph"
import { PROJECT } from "@/tools/node/paths"
import { runPython } from "@/tools/train/python"
import type { PrintedWord } from "./corpus"
import { writeExamples } from "./examples"
import type { Strengths } from "./line-texts"
import { drillSheets, ordinarySheets } from "./sheet-plans"
import { OPTIMISER, PRACTICE, STAGES } from "./tuning"

const TRAINER = path.join(PROJECT, "tools", "train", "ocr", "fine_tune.py")
const WORKSPACE = path.join(PROJECT, ".cache", "recogniser-training")
/** Smaller constants are settings, such as GELU's √2. */
const FEWEST_WEIGHTS = 16

/** The published recogniser's file and classes, and the classes that it is to have. */
type Task = { recogniser: string; published: string[]; classes: string[] }

async function classStrengths(task: Task): Promise<Strengths> {
  const { classes } = task
  const { graph, network } = await loadNetwork(task)
  const { values } = graph.weights(network.classifier.input[1])
  const squares = new Float64Array(classes.length)
  values.forEach((value, at) => {
    squares[at % classes.length] += value * value
  })
  return new Map(classes.map((text, index) => [text, Math.sqrt(squares[index])]))
}

type Options = { spellings: PrintedWord[]; fromStage: number }

/**
 * First the layers from the last stage of convolutions on learn from one pass over ordinary lines.
 * Then the convolutions are fixed, which makes several passes over the drills cheap. Stages before
 * `fromStage` are taken from the last run.
 */
export async function fineTune(
  task: Task,
  { spellings, fromStage }: Options,
): Promise<WeightCorrection> {
  const strengths = await classStrengths(task)
  const stages = [
    { ...STAGES.layers, planner: ordinarySheets, start: "lastStage" },
    { ...STAGES.head, planner: drillSheets, start: "pooled" },
  ] as const
  const trained = new Map<string, Float32Array>()
  for (const [index, { planner, start, ...stage }] of stages.entries()) {
    const { graph, network } = await loadNetwork(task)
    for (const [name, values] of trained) graph.setWeights(name, values)
    const isInUse = (name: string) => !graph.dimsOf(name).includes(task.published.length)
    const weights = weightsFrom(graph, network[start]).filter(isInUse)
    const classifier = weights.filter((name) => graph.dimsOf(name).includes(strengths.size))
    const folder = path.join(WORKSPACE, `stage-${index + 1}`)

    if (index + 1 >= fromStage) {
      await mkdir(folder, { recursive: true })
      await writeExamples({ ...stage, planner }, { strengths, spellings }, folder)
      const seeded = index === 0 ? unknownClasses(strengths) : []
      const job = {
        weights,
        classifier,
        seeded,
        fixed: fixedClasses(strengths),
        ...stage,
        ...OPTIMISER,
      }
      await writeFile(path.join(folder, "job.json"), JSON.stringify(job))
      await writeFile(path.join(folder, "network.onnx"), trainingModel(graph, network, weights))
      runPython(TRAINER, folder)
    }

    const file = await readFile(path.join(folder, "weights.bin"))
    const results = new Float32Array(new Uint8Array(file).buffer)
    let at = 0
    for (const name of weights) {
      const kept = classifier.includes(name) ? 1 : stage.keptChange
      const { values } = graph.weights(name)
      trained.set(
        name,
        values.map((value) => value + kept * (results[at++] - value)),
      )
    }
  }
  const { graph } = await loadNetwork(task)
  const deltas = [...trained].map(([name, values]) =>
    deltaBetween(graph.weights(name).values, values),
  )
  return { classes: task.classes, deltas }
}

async function loadNetwork({ recogniser, published, classes }: Task) {
  const graph = await Graph.load(recogniser)
  return { graph, network: buildNetwork(graph, published, classes) }
}

function unknownClasses(strengths: Strengths): number[] {
  return [...strengths.values()].flatMap((each, index) =>
    each < PRACTICE.unknownBelow ? index : [],
  )
}

function fixedClasses(strengths: Strengths): boolean[] {
  return [...strengths].map(([text, strength]) => strength >= PRACTICE.knownFrom && isKanji(text))
}

/** Layers that are not trained run in eight bits, as they do in the app. */
function trainingModel(graph: Graph, { scores }: Network, weights: string[]): Uint8Array {
  quantiseConvolutions(graph, weights)
  const dims = ["lines", "steps", "classes"]
  graph.replaceOutputs([{ name: "scores", type: FLOAT, dims, from: scores }])
  return graph.encode()
}

/**
 * The weights of the layers from `start` on. Batch norms and their convolutions stay as they are,
 * since another conversion may have folded the two into one.
 */
function weightsFrom(graph: Graph, start: string): string[] {
  const nodes = graph.nodesFrom(start)
  const norms = nodes.filter(({ opType }) => opType === "BatchNormalization")
  return nodes
    .filter((node) => !norms.some((norm) => norm === node || norm.input[0] === node.output[0]))
    .flatMap(({ input }) => input)
    .filter((name) => graph.dimsOf(name).some((size) => size >= FEWEST_WEIGHTS))
}
