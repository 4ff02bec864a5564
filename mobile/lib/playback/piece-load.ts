import { MIME_TYPES } from '@/lib/gallery/media'
import { files } from '@/lib/platform/files'
import { FootageError, recordsOf, type Footage, type Span } from './footage'
import { removeParts, writeParts, type Part } from './parts'
import { covers } from './spans'

export type PlayablePart = Part & Awaited<ReturnType<typeof files.locate>>

interface StoredPiece extends Span {
  parts: PlayablePart[]
}

/** One piece on its way into temporary files, which last until it is discarded. */
export class PieceLoad {
  readonly ready: Promise<StoredPiece>
  private stored?: StoredPiece
  private failed = false
  private readers: Promise<unknown>[] = []
  private aborter = new AbortController()

  constructor(
    footage: Footage,
    channel: number,
    private from: number
  ) {
    this.ready = this.store(footage, channel)
    this.ready.catch(() => (this.failed = true))
  }

  serves(at: number) {
    if (this.failed) return false
    return at === this.from || (this.stored !== undefined && covers(this.stored, at))
  }

  /** The files outlast `reading`, even if they are discarded. */
  keepFor<Result>(reading: Promise<Result>) {
    this.readers.push(reading)
    return reading
  }

  discard() {
    this.aborter.abort()
    const remove = async ({ parts }: StoredPiece) => {
      await Promise.allSettled(this.readers)
      for (const part of parts) part.release()
      return removeParts(parts)
    }
    // Whatever cannot be removed now goes at the next start.
    this.ready.then(remove).catch(() => {})
  }

  private async store(footage: Footage, channel: number) {
    const { signal } = this.aborter
    const piece = await footage.piece(channel, this.from, signal)
    const written = await writeParts(recordsOf(piece, signal))
    if (piece.end <= this.from) {
      await removeParts(written)
      throw new FootageError('gone')
    }
    const locate = async (part: Part) => ({
      ...part,
      ...(await files.locate(part.fileName, MIME_TYPES.clip)),
    })
    const parts = await Promise.all(written.map(locate))
    this.stored = { start: piece.start, end: piece.end, parts }
    return this.stored
  }
}
