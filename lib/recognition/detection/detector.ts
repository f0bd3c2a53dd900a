import type { Pixels } from "@/lib/pictures/pixels"
import { facing, type Line } from "../line"
import type { ModelRuntime } from "../runtime/model-runtime"
import { findBlobs, type Run } from "./blobs"
import { mapText, type TextMap } from "./text-map"

function fitLine(runs: Run[], map: TextMap): Line[] {
  let [area, sumX, sumY, xx, yy, xy, chance] = [0, 0, 0, 0, 0, 0, 0]
  for (const { y, start, end, chanceSum } of runs) {
    const [count, midX, midY] = [end - start, (start + end) / 2, y + 0.5]
    area += count
    chance += chanceSum
    sumX += count * midX
    sumY += count * midY
    xx += count * (midX * midX + (count * count) / 12)
    yy += count * (midY * midY + 1 / 12)
    xy += count * midX * midY
  }
  if (area < 6 || chance / area < 128) return []
  const [x, y] = [sumX / area, sumY / area]
  const [varX, varY, cov] = [xx / area - x * x, yy / area - y * y, xy / area - x * y]
  const spread = Math.hypot(varX - varY, 2 * cov)
  const length = Math.sqrt(6 * (varX + varY + spread))
  const thickness = area / length
  const grow = (0.6 * area) / (length + thickness)
  const vertical = varY > varX
  const turn = vertical ? -Math.atan2(2 * cov, varY - varX) : Math.atan2(2 * cov, varX - varY)
  const line = {
    centre: { x: map.left + x / map.scale, y: map.top + y / map.scale },
    length: (length + 2 * grow) / map.scale,
    thickness: (thickness + 1.6 * grow) / map.scale,
    angle: length > 2.5 * thickness ? turn / 2 : 0,
    vertical,
  }
  return [line.length > 1.5 * line.thickness ? line : facing(line, false)]
}

export async function createDetector(runtime: ModelRuntime) {
  const session = await runtime.openSession("detector.onnx")
  return async (pixels: Pixels): Promise<Line[]> => {
    const detect = async (scale: number) => {
      const area = { x: 0, y: 0, w: pixels.width, h: pixels.height }
      const map = await mapText(session, pixels, area, scale)
      return findBlobs(map, 77).flatMap((runs) => fitLine(runs, map))
    }
    const size = pixels.width * pixels.height
    const scale = Math.min(1.5, Math.sqrt(Math.max(24_000, size / 16) / size))
    const lines = await detect(scale)
    if (lines.length === 0) return detect(scale / 3)
    const thickness = Math.max(...lines.map((line) => line.thickness))
    return thickness * scale > 50 ? detect(20 / thickness) : lines
  }
}
