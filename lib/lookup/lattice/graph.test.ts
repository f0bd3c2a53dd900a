import { sum } from "es-toolkit/math"
import fc from "fast-check"
import { bestPath, graphOf, marginalsOf } from "./graph"

const LENGTH = 5
const span = fc.record({ start: fc.nat(LENGTH - 1), length: fc.integer({ min: 1, max: 3 }) })
const lattice = fc
  .array(span, { maxLength: 8 })
  .map((drawn) =>
    [...drawn, ...Array.from({ length: LENGTH }, (_, start) => ({ start, length: 1 }))]
      .map(({ start, length }) => ({ start, end: Math.min(LENGTH, start + length) }))
      .sort((a, b) => a.start - b.start),
  )

/** Every path into a node, as its nodes and its score. */
function pathsTo(graph, scores, node) {
  if (node === 0) return [{ nodes: [], score: 0 }]
  const paths = []
  for (let link = graph.firstLink[node]; link < graph.firstLink[node + 1]; link++) {
    for (const { nodes, score } of pathsTo(graph, scores, graph.linkFrom[link])) {
      paths.push({ nodes: [...nodes, node], score: score + scores[link] })
    }
  }
  return paths
}

test("Viterbi and the marginals agree with trying every path", () => {
  const draws = fc.array(fc.integer({ min: -40, max: 40 }), { minLength: 97, maxLength: 97 })
  const holds = (spans, drawn) => {
    const graph = graphOf(spans, LENGTH)
    const scores = Float64Array.from(graph.linkFrom, (_, link) => drawn[link % drawn.length] / 8)
    const paths = pathsTo(graph, scores, spans.length + 1)
    const chosen = [...bestPath(graph, scores), spans.length + 1].join()
    expect(paths.find(({ nodes }) => nodes.join() === chosen).score).toBe(
      Math.max(...paths.map(({ score }) => score)),
    )

    const massOf = (some) => sum(some.map(({ score }) => Math.exp(score)))
    const { nodes } = marginalsOf(graph, scores)
    for (let node = 1; node <= spans.length; node++) {
      expect(nodes[node]).toBeCloseTo(
        massOf(paths.filter((path) => path.nodes.includes(node))) / massOf(paths),
        9,
      )
    }
  }
  fc.assert(fc.property(lattice, draws, holds), { seed: 1, numRuns: 100 })
})

test("the marginals of a very long text neither overflow nor vanish", () => {
  const spans = Array.from({ length: 10_000 }, (_, at) => ({ start: at >> 1, end: (at >> 1) + 1 }))
  const graph = graphOf(spans, 5000)
  const { nodes } = marginalsOf(graph, new Float64Array(graph.linkFrom.length).fill(50))
  expect(nodes[1]).toBeCloseTo(0.5)
})
