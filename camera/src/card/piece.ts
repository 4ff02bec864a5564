import {
  encodeRecord,
  HOUR_MS,
  ReelReader,
  type CardSpan,
  type NewRecord,
  type ReelRecord,
} from '@homecam/protocol'
import type { Segment } from './segment'

/** A segment lasts seconds, so a time this far from its start is damage. */
const MAX_OFFSET_MS = 6 * HOUR_MS

export interface Piece extends CardSpan {
  reel: Uint8Array
}

/** A reel that plays alone, from the segment's last keyframe at or before `at`. */
export function cutPiece(segment: Segment, file: Uint8Array, at: number, pieceMs: number) {
  const records = readRecords(file)
  const clip = records[0]
  const keyframes = records.filter(({ kind }) => kind === 'keyframe')
  if (clip?.kind !== 'clip' || keyframes.length === 0) return undefined
  const timeOf = (record: ReelRecord) => segment.start + Math.round(record.at - clip.at)

  const first = keyframes.findLast((key) => timeOf(key) <= at) ?? keyframes[0]!
  const later = keyframes.filter((key) => key.at > first.at && timeOf(key) < segment.end)
  const next =
    later.find((key) => key.at - first.at >= pieceMs) ??
    (segment.finished ? undefined : later.at(-1))
  const body = records.slice(records.indexOf(first), next && records.indexOf(next))
  const pictures = body.filter((record) => isPicture(record) && record.at >= first.at)
  const endAt = next?.at ?? Math.min(endOfPictures(pictures), clip.at + segment.end - segment.start)

  const head = records.filter(({ kind }) => kind === 'clip' || kind === 'rotation')
  const { format, frames } = soundBetween(records, first.at, endAt)
  const cut: NewRecord[] = [
    ...head.map((record) => retimed(record, first.at)),
    first,
    ...format,
    ...[...pictures.slice(1), ...frames].sort((a, b) => a.decodeAt - b.decodeAt),
    { kind: 'end', at: endAt },
  ]
  const reel = Buffer.concat(cut.map(encodeRecord))
  return { start: timeOf(first), end: next ? timeOf(next) : segment.end, reel } satisfies Piece
}

/** How long a file plays that a kill has cut short. */
export function lengthOf(file: Uint8Array) {
  const pictures = readRecords(file).filter(isPicture)
  return pictures.length > 0 ? Math.round(endOfPictures(pictures) - pictures[0]!.at) : 0
}

export function isPicture({ kind }: NewRecord) {
  return kind === 'keyframe' || kind === 'frame'
}

function readRecords(file: Uint8Array) {
  const reader = new ReelReader(0)
  reader.push(file)
  const records: ReelRecord[] = []
  for (let record = reader.next(); record; record = reader.next()) {
    const { at } = records[0] ?? record
    if ([record.at, record.decodeAt].some((time) => Math.abs(time - at) > MAX_OFFSET_MS)) break
    records.push(record)
  }
  return records
}

/** The last picture is shown for as long as the others were on average. */
function endOfPictures(pictures: ReelRecord[]) {
  const lastAt = pictures.reduce((latest, { at }) => Math.max(latest, at), -Infinity)
  return lastAt + Math.max(1, (lastAt - pictures[0]!.at) / Math.max(1, pictures.length - 1))
}

function soundBetween(records: ReelRecord[], startAt: number, endAt: number) {
  const sound = records.find(({ kind }) => kind === 'sound')
  const before = records.filter(({ kind, at }) => kind === 'audio' && at < endAt)
  const covering = before.findLastIndex(({ at }) => at <= startAt)
  const frames = before.slice(Math.max(covering, 0))
  if (!sound || !frames.some(({ at }) => at >= startAt)) return { format: [], frames: [] }
  return { format: [retimed(sound, frames[0]!.at)], frames }
}

function retimed(record: ReelRecord, at: number) {
  return { ...record, at, decodeAt: at }
}
