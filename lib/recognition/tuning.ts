export const MAP = {
  margin: 3,
  tileSide: 640,
  tileOverlap: 64,
  threshold: 110,
  leastMean: 150,
  leastArea: 6,
}
export const CORE = {
  share: { long: 0.38, square: 0.68 },
  blur: 1.5,
  leastElongation: 2,
  sliceLength: 2,
  leastSlicesToCurve: 8,
  smoothing: 4,
  leastCurve: 0.12,
}
export const INK = {
  samples: 20,
  reach: { along: 1.6, across: 1 },
  sureHalf: 0.25,
  mostPaper: 0.35,
  edge: 0.2,
  trust: 1.5,
  gapCost: 0.1,
  mark: 0.35,
  sliver: 0.42,
  widestGap: 0.6,
}
export const SEARCH = {
  firstPoints: { least: 10_000, perPixel: 0.16, most: 40_000, mostPerPixel: 0.035 },
  distantPoints: 1500,
  closerLooks: 2,
  largestScale: 1.5,
  leastZoom: 1.3,
  finestScale: 0.55,
  clearSize: 11,
  bestSize: 17,
  strokesAGlyph: 4,
  context: 12,
  leastDetail: 6,
  detailOverUsual: 2.5,
  leastDetailCells: 3,
}
export const DIRECTION = { elongated: 1.5, sureTilt: 4, reach: 3, gridGap: 1.5 }
export const JOIN = { gap: 0.7, offset: 0.35, likeness: 0.6 }
export const SLIVER = { visible: 0.66, leastPixels: 6 }
export const FURIGANA = {
  size: { kana: 0.68, hiragana: 0.74, unread: 0.62 },
  gap: 0.4,
  reach: 2,
  enoughSeen: 3,
}
export const GROUP = { likeness: 0.72, gap: 1.5, space: 2.2, priceOffset: 0.8, priceReach: 30 }
export const TRUST = { line: 0.5, short: 0.65, lone: 0.85 }
