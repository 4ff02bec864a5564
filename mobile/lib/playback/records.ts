import { ReelReader, type ReelRecord } from '@homecam/protocol'
import { FootageError, type Piece } from './footage'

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
