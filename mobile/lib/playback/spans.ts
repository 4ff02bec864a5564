import type { Span } from './footage'

/** Recordings that are closer than this count as one. */
const SEAM_MS = 500
/** Less than this of a span is not worth playing. */
const SLIVER_MS = 200
/** How much of a recording plays, when the time asked for lies after it. */
const TAIL_MS = 30_000

export function covers({ start, end }: Span, at: number) {
  return start <= at && at < end
}

export function isRecorded(spans: Span[], at: number) {
  return spans.some((span) => covers(span, at))
}

export function clampTo({ start, end }: Span, at: number) {
  return Math.min(Math.max(at, start), end - 1)
}

/** In order, with no overlap. The functions below take such a list. */
export function mergeSpans(spans: Span[]) {
  const merged: Span[] = []
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged[merged.length - 1]
    if (last && start - last.end <= SEAM_MS) last.end = Math.max(last.end, end)
    else merged.push({ start, end })
  }
  return merged
}

export function overlapping<Item extends Span>(spans: Item[], range: Span) {
  return spans.filter(({ start, end }) => start < range.end && end > range.start)
}

export function within(spans: Span[], range: Span) {
  return overlapping(spans, range).map(({ start, end }) => ({
    start: Math.max(start, range.start),
    end: Math.min(end, range.end),
  }))
}

/** `at` itself if it is recorded, or else the start of the next recording. */
export function firstRecorded(spans: Span[], at: number) {
  const span = spans.find(({ end }) => end - at > SLIVER_MS)
  return span && Math.max(span.start, at)
}

export function nearestRecorded(spans: Span[], at: number) {
  const next = firstRecorded(spans, at)
  const earlier = spans.filter(({ end }) => end - at <= SLIVER_MS).pop()
  if (!earlier || next === at) return next
  if (next !== undefined && next - at <= at - earlier.end) return next
  return Math.max(earlier.start, earlier.end - TAIL_MS)
}
