import { ReelReader, type Device, type ReelRecord } from '@homecam/protocol'

/** Times are wall-clock milliseconds since 1970. `start` is inside a span, and `end` is not. */
export interface Span {
  start: number
  end: number
}

/** A part of a recording that plays alone: a cloud clip, or some seconds of the card. */
export interface Piece {
  /** The wall-clock time of the reel's first `clip` record. Later records count on from it. */
  start: number
  /** Where the next piece is asked for. */
  end: number
  /** A reel, cut up in any way, that starts with a `clip` record. It may throw a FootageError. */
  reel: AsyncIterable<Uint8Array>
}

export type Source = 'cloud' | 'card'

/** One device's recordings in one place: the cloud, or its memory card. */
export interface Footage {
  /** What is recorded that overlaps `range`, in any order. */
  spans(channel: number, range: Span, signal: AbortSignal): Promise<Span[]>
  /** The piece that covers `at`, or else the first one after it. */
  piece(channel: number, at: number, signal: AbortSignal): Promise<Piece>
}

export type FootageProblem =
  | 'no_card'
  | 'card_error'
  | 'device_offline'
  /** The server did not answer, or stopped half way. */
  | 'unreachable'
  /** The same of the device. */
  | 'device_silent'
  | 'storage_unavailable'
  /** Nothing is recorded at that time, or it has been deleted since it was listed. */
  | 'gone'
  | 'damaged'

export class FootageError extends Error {
  constructor(readonly problem: FootageProblem) {
    super(problem)
  }
}

export type Problem = FootageProblem | 'phone_offline' | 'failed'

export function problemOf(error: unknown): Problem {
  return error instanceof FootageError ? error.problem : 'failed'
}

export function cardProblem({ cardState, status }: Pick<Device, 'cardState' | 'status'>) {
  if (cardState === 'none') return 'no_card'
  if (status !== 'online') return 'device_offline'
  return cardState === 'error' ? 'card_error' : undefined
}

/** A piece's records, with their times on the wall clock. */
export async function* recordsOf(piece: Piece, signal: AbortSignal): AsyncGenerator<ReelRecord> {
  const reader = new ReelReader(0)
  let shift: number | undefined
  for await (const bytes of piece.reel) {
    if (signal.aborted) throw new Error('The piece is no longer wanted')
    reader.push(bytes)
    for (let record = reader.next(); record; record = reader.next()) {
      if (record.kind === 'clip') shift ??= piece.start - record.at
      if (shift === undefined) continue
      yield { ...record, at: record.at + shift, decodeAt: record.decodeAt + shift }
    }
    if (reader.damaged) throw new FootageError('damaged')
  }
}
