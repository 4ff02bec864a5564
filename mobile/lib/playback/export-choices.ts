import type { Span } from './footage'

const LENGTHS_MS = [10_000, 30_000, 60_000, 300_000]
const LONGEST_MS = Math.max(...LENGTHS_MS)

/** The ranges that can be exported at `at`. None reaches past the end of its recording. */
export function exportChoices(recorded: Span[], at: number) {
  const span = recorded.filter(({ start }) => start <= at).pop()
  if (!span) return []
  const start = Math.max(span.start, Math.min(at, span.end - LENGTHS_MS[0]!))
  const ends = new Set(LENGTHS_MS.map((length) => Math.min(start + length, span.end)))
  const choices = [...ends].map((end) => ({ kind: 'from' as const, range: { start, end } }))
  if (span.end - span.start > LONGEST_MS) return choices
  return [{ kind: 'whole' as const, range: span }, ...choices]
}
