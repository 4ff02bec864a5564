import { CLIP_LEAD_MS, CLIP_TAIL_MS, type Alert, type AlertType } from '@homecam/protocol'
import type { Source, Span } from './footage'
import { mergeSpans, overlapping, within } from './spans'

/** So that "previous" passes the event that has just begun to play. */
const JUST_PLAYED_MS = 3000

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
