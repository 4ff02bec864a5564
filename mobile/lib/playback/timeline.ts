import {
  CLIP_LEAD_MS,
  CLIP_TAIL_MS,
  DAY_MS,
  HOUR_MS,
  MINUTE_MS,
  type Alert,
  type AlertType,
} from '@homecam/protocol'
import { addDays } from 'date-fns/addDays'
import { startOfDay } from 'date-fns/startOfDay'
import type { Source, Span } from './footage'
import { mergeSpans, overlapping, within } from './spans'

const STEPS_IN_VIEW = 4
/** So that "previous" passes the event that has just begun to play. */
const JUST_PLAYED_MS = 3000
const EXPORT_LENGTHS_MS = [10_000, 30_000, 60_000, 300_000]
const LONGEST_EXPORT_MS = Math.max(...EXPORT_LENGTHS_MS)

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
  return end - start !== DAY_MS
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

/** In order. Going offline is an alert, but nothing to watch. */
export function eventTimes(alerts: Alert[], filter?: AlertType) {
  const times = alerts
    .filter(({ type }) => (filter ? type === filter : type !== 'offline'))
    .map(({ occurredAt }) => Date.parse(occurredAt))
  return [...new Set(times)].sort((a, b) => a - b)
}

/** A cloud clip is its event from start to end. Of the card, the time around each event counts. */
export function eventSegments(recorded: Span[], events: number[], source: Source) {
  const cut = source === 'cloud' ? overlapping : within
  const around = events.map((at) => ({ start: at - CLIP_LEAD_MS, end: at + CLIP_TAIL_MS }))
  return mergeSpans(mergeSpans(around).flatMap((range) => cut(recorded, range)))
}

export function eventBefore(events: number[], at: number) {
  return events.filter((time) => time < at - JUST_PLAYED_MS).pop()
}

export function eventAfter(events: number[], at: number) {
  return events.find((time) => time > at + 1)
}

/** The ranges that can be exported at `at`. None reaches past the end of its recording. */
export function exportChoices(recorded: Span[], at: number) {
  const span = recorded.filter(({ start }) => start <= at).pop()
  if (!span) return []
  const start = Math.max(span.start, Math.min(at, span.end - EXPORT_LENGTHS_MS[0]!))
  const ends = new Set(EXPORT_LENGTHS_MS.map((length) => Math.min(start + length, span.end)))
  const choices = [...ends].map((end) => ({ kind: 'from' as const, range: { start, end } }))
  if (span.end - span.start > LONGEST_EXPORT_MS) return choices
  return [{ kind: 'whole' as const, range: span }, ...choices]
}
