import type { CardSpan } from '@homecam/protocol'

/** As `nameOf` writes a number: with no leading zero, and small enough to be exact. */
const WHOLE = '(0|[1-9]\\d{0,14})'
const NAME = new RegExp(`^${WHOLE}-([0-9a-f]{8})-${WHOLE}-${WHOLE}(?:-${WHOLE}-${WHOLE})?\\.reel$`)
/** Less than this between two segments is not a gap. */
const JOIN_MS = 500

/** One file of the card: a reel with one clip. */
export interface Segment extends CardSpan {
  /** Counts up, so the oldest is known even when the clock was wrong. */
  number: number
  /** Stands for the account that it was recorded for. */
  owner: string
  channel: number
  bytes: number
  /** Until it is finished, `end` and `bytes` grow, and its name holds neither. */
  finished: boolean
  /** While it is being written, the time of its newest keyframe. */
  lastKeyAt?: number
}

/** The name holds all that the index needs, so a start reads the folder and not its files. */
export function nameOf({ number, owner, channel, start, end, bytes, finished }: Segment) {
  const extent = finished ? [end - start, bytes] : []
  return `${[number, owner, channel, start, ...extent].join('-')}.reel`
}

export function parseName(name: string): Segment | undefined {
  const match = NAME.exec(name)
  if (!match) return undefined
  const [, number, owner, channel, start, lengthMs, bytes] = match
  const segment = {
    number: Number(number),
    owner: owner!,
    channel: Number(channel),
    start: Number(start),
    end: Number(start) + Number(lengthMs ?? 0),
    bytes: Number(bytes ?? 0),
    finished: bytes !== undefined,
  }
  const largest = Math.max(segment.number, segment.end - segment.start, segment.bytes)
  return largest < 2 ** 32 ? segment : undefined
}

export function mergeSpans(segments: CardSpan[], range: CardSpan) {
  const inside = segments.filter(({ start, end }) => start < range.end && end > range.start)
  const spans: CardSpan[] = []
  for (const { start, end } of inside.sort((a, b) => a.start - b.start)) {
    const last = spans.at(-1)
    if (last && start - last.end < JOIN_MS) last.end = Math.max(last.end, end)
    else spans.push({ start, end })
  }
  return spans
}

/** The newest segment that covers `at`, or else the first one after it. */
export function segmentAt(segments: Segment[], at: number) {
  let best: Segment | undefined
  for (const each of segments) {
    if (each.end > at && (!best || each.start <= Math.max(at, best.start))) best = each
  }
  return best
}
