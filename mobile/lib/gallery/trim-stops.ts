export type Edge = 'start' | 'end'

/** Indexes into the times at which a clip can be cut: its keyframes, then its end. */
export type Cut = Record<Edge, number>

export function nearestStop(stops: number[], seconds: number) {
  const distances = stops.map((stop) => Math.abs(stop - seconds))
  return distances.indexOf(Math.min(...distances))
}

export function nearestEdge(stops: number[], cut: Cut, seconds: number): Edge {
  return seconds < (stops[cut.start]! + stops[cut.end]!) / 2 ? 'start' : 'end'
}

/** The edges never meet, so something is always kept. */
export function moveEdge(stops: number[], cut: Cut, edge: Edge, index: number): Cut {
  const [lowest, highest] = edge === 'start' ? [0, cut.end - 1] : [cut.start + 1, stops.length - 1]
  return { ...cut, [edge]: Math.min(Math.max(index, lowest), highest) }
}
