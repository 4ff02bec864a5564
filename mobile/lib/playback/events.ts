import { CLIP_LEAD_MS, CLIP_TAIL_MS, type Alert, type AlertType } from '@homecam/protocol'
import type { Span } from './footage'
import { covers, mergeSpans, overlapping, within } from './spans'

export type Source = 'cloud' | 'card'

/** A clip is uploaded only once it has ended. The card is a few seconds behind at most. */
const AWAITED_MS = { cloud: 3 * 60_000, card: 10_000 }
/** So that "previous" passes the event that has just begun to play. */
const JUST_PLAYED_MS = 3000

/** In order. Going offline is an alert, but nothing to watch. */
export function eventTimes(alerts: Alert[], filter?: AlertType) {
  return alerts
    .filter(({ type }) => (filter ? type === filter : type !== 'offline'))
    .map(({ occurredAt }) => Date.parse(occurredAt))
    .sort((a, b) => a - b)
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

export function footageMayFollow(event: number, source: Source, now: number) {
  return now - event < AWAITED_MS[source]
}

/** `cloud` is undefined when the cloud cannot be played. */
export function sourceFor(event: number | undefined, cloud: Span[] | undefined, hasCard: boolean) {
  const inCloud = cloud?.some((span) => event === undefined || covers(span, event))
  return inCloud || !hasCard ? 'cloud' : 'card'
}
