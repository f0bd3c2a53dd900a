const SIZE = 20

/** A read line of square characters, whose first cell has its top left corner at x, y. */
export function lineOf(text, x, y, { vertical = false, size = SIZE, confidence = 0.99 } = {}) {
  const length = [...text].length * size
  const characters = [...text].map((character, index) => ({
    text: character,
    box: {
      x: vertical ? x : x + index * size,
      y: vertical ? y + index * size : y,
      w: size,
      h: size,
    },
    confidence,
    posteriors: new Map([[character, confidence]]),
    runnersUp: [],
  }))
  const centre = vertical
    ? { x: x + size / 2, y: y + length / 2 }
    : { x: x + length / 2, y: y + size / 2 }
  return { centre, length, thickness: size, angle: 0, vertical, characters }
}

/** Rows from the top down, or columns from the right, starting at x, y. */
export function paragraphOf(texts, x, y, options = {}) {
  const pitch = 1.6 * (options.size ?? SIZE)
  return texts.map((text, index) =>
    options.vertical
      ? lineOf(text, x - index * pitch, y, options)
      : lineOf(text, x, y + index * pitch, options),
  )
}

/** The lines as a camera turned by `angle` sees them. */
export function tilted(lines, angle) {
  const turn = ({ x, y }) => ({
    x: x * Math.cos(angle) - y * Math.sin(angle),
    y: x * Math.sin(angle) + y * Math.cos(angle),
  })
  const turnBox = ({ x, y, w, h }) => {
    const middle = turn({ x: x + w / 2, y: y + h / 2 })
    return { x: middle.x - w / 2, y: middle.y - h / 2, w, h }
  }
  return lines.map((line) => ({
    ...line,
    angle,
    centre: turn(line.centre),
    characters: line.characters.map((each) => ({ ...each, box: turnBox(each.box) })),
  }))
}
