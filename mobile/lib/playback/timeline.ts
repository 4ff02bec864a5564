import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'
import type { Span } from './footage'

const MINUTE_MS = 60_000
const HOUR_MS = 60 * MINUTE_MS
const STEPS_IN_VIEW = 4

/** What runs over midnight began no earlier: a clip, an event's segment or an export. */
export const LEAD_IN_MS = 5 * MINUTE_MS

/** The time between two ticks, at each zoom. The first shows the whole day. */
export const ZOOM_STEPS = [6 * HOUR_MS, HOUR_MS, 5 * MINUTE_MS, MINUTE_MS]

/** In the phone's time zone, so 23 or 25 hours long when the clocks change. */
export function dayAround(at: number): Span {
  return { start: startOfDay(at).getTime(), end: startOfDay(addDays(at, 1)).getTime() }
}

export function withLeadIn({ start, end }: Span): Span {
  return { start: start - LEAD_IN_MS, end }
}

export function clocksChangeOn({ start, end }: Span) {
  return end - start !== 24 * HOUR_MS
}

/** What the timeline shows. It follows `at` a step at a time, so that it mostly stands still. */
export function viewAround(day: Span, at: number, zoom: number): Span {
  if (zoom === 0) return day
  const step = ZOOM_STEPS[zoom]!
  const length = STEPS_IN_VIEW * step
  const middle = day.start + Math.round((at - day.start) / step) * step
  const start = Math.min(Math.max(middle - length / 2, day.start), day.end - length)
  return { start, end: start + length }
}

export function ticksIn({ start }: Span, zoom: number) {
  return Array.from({ length: STEPS_IN_VIEW }, (_, index) => start + index * ZOOM_STEPS[zoom]!)
}

export function nearestWithin(times: number[], at: number, reachMs: number) {
  const distance = (time: number) => Math.abs(time - at)
  return times
    .filter((time) => distance(time) <= reachMs)
    .sort((a, b) => distance(a) - distance(b))[0]
}
