import {
  CHUNK_DATA_BYTES,
  encodeChunk,
  type CameraCaptureMessage,
  type Unsubscribe,
} from '@homecam/protocol'
import type { Logger } from 'pino'
import type { FileLink } from '../live/file-link'
import type { Reel } from './reel'

const READ_BYTES = 8 * CHUNK_DATA_BYTES

interface Cursor {
  offset: number
  until: number
  /** Read from the disk already. It starts at `offset`. */
  ahead: Uint8Array
}

interface Followed {
  reel: Reel
  cursor?: Cursor
  unsubscribe: Unsubscribe
}

/** Sends one phone the reels that it pulls, a chunk at a time, snapshots first. */
export class Sender {
  private followed = new Map<string, Followed>()
  private pumping = false

  constructor(
    private link: FileLink,
    private log: Logger
  ) {}

  get isSendingSnapshot() {
    return this.pick()?.reel.kind === 'snapshot'
  }

  say(message: CameraCaptureMessage) {
    this.link.send(JSON.stringify(message))
  }

  follow(reel: Reel) {
    this.report(reel)
    if (this.followed.has(reel.id)) return
    const unsubscribe = reel.changes.on(() => {
      if (reel.end) this.report(reel)
      void this.pump()
    })
    this.followed.set(reel.id, { reel, unsubscribe })
  }

  pull({ id, from, until }: { id: string; from: number; until: number }) {
    const followed = this.followed.get(id)
    if (followed) followed.cursor = { offset: from, until, ahead: new Uint8Array() }
    void this.pump()
  }

  allow({ id, until }: { id: string; until: number }) {
    const cursor = this.followed.get(id)?.cursor
    if (cursor) cursor.until = until
    void this.pump()
  }

  reportRunning() {
    for (const { reel } of this.followed.values()) if (!reel.end) this.report(reel)
  }

  forget(id: string) {
    this.followed.get(id)?.unsubscribe()
    this.followed.delete(id)
  }

  close() {
    for (const id of this.followed.keys()) this.forget(id)
  }

  private report({ id, bytes, startAt, end }: Reel) {
    this.say({ type: 'status', id, bytes, startAt, end })
  }

  private async pump() {
    if (this.pumping) return
    this.pumping = true
    while (this.pick()) {
      await this.link.writable()
      const next = this.pick()
      if (next) await this.sendChunk(next.reel, next.cursor!)
    }
    this.pumping = false
  }

  /** A recording under way goes before an older clip, since its camera may not last. */
  private pick() {
    const ready = [...this.followed.values()].filter(
      ({ reel, cursor }) => cursor && sendable(reel, cursor) > 0
    )
    return (
      ready.find(({ reel }) => reel.kind === 'snapshot') ??
      ready.find(({ reel }) => !reel.end) ??
      ready[0]
    )
  }

  private async sendChunk(reel: Reel, cursor: Cursor) {
    try {
      if (cursor.ahead.length === 0) {
        cursor.ahead = await reel.read(cursor.offset, Math.min(READ_BYTES, sendable(reel, cursor)))
      }
    } catch (err) {
      if (!this.followed.has(reel.id)) return
      this.log.warn({ err }, 'A capture could not be read')
      this.forget(reel.id)
      const missing = (err as NodeJS.ErrnoException).code === 'ENOENT'
      if (missing) this.say({ type: 'refused', id: reel.id, reason: 'gone' })
      return
    }
    const data = cursor.ahead.subarray(0, CHUNK_DATA_BYTES)
    this.link.send(encodeChunk({ id: reel.id, offset: cursor.offset, data }))
    cursor.offset += data.length
    cursor.ahead = cursor.ahead.subarray(data.length)
  }
}

function sendable(reel: Reel, { offset, until }: Cursor) {
  return Math.min(reel.bytes, until) - offset
}
