import { open, rm, writeFile, type FileHandle } from 'node:fs/promises'
import { join } from 'node:path'
import {
  Emitter,
  encodeRecord,
  type CaptureEnd,
  type CaptureKind,
  type NewRecord,
} from '@homecam/protocol'
import { syncFolder } from '@homecam/protocol/disk'
import pLimit from 'p-limit'
import type { Logger } from 'pino'

/** A disk that falls this far behind would otherwise fill the memory. */
const MAX_UNWRITTEN_BYTES = 128 * 1024 * 1024

export interface ReelOptions {
  dir: string
  log: Logger
  now(): number
}

export function endPath(dir: string, id: string) {
  return join(dir, `${id}.end`)
}

/** One capture's file. Writes are queued, so they land in the order of the calls. */
export class Reel {
  /** Fires when the reel has grown or ended. */
  readonly changes = new Emitter()
  /** What is in the file, and so can be sent. */
  bytes = 0
  startAt: number | null = null
  end: CaptureEnd | null = null
  endedAt: number | null = null

  private path: string
  private file?: FileHandle
  private inTurn = pLimit(1)
  private batch?: Uint8Array[]
  private unwritten = 0
  private syncing = false

  constructor(
    readonly id: string,
    readonly kind: CaptureKind,
    private options: ReelOptions,
    stored?: Pick<Reel, 'bytes' | 'end' | 'endedAt'>
  ) {
    this.path = join(options.dir, `${id}.${kind}`)
    if (stored) Object.assign(this, stored)
    else this.enqueue(async () => void (this.file = await open(this.path, 'w', 0o600)))
  }

  /** Records that come while the disk is busy go out together, in one write. */
  append(record: NewRecord) {
    const bytes = encodeRecord(record)
    this.unwritten += bytes.length
    if (this.unwritten > MAX_UNWRITTEN_BYTES) return this.finish('interrupted')
    if (this.batch) return void this.batch.push(bytes)
    const batch = [bytes]
    this.enqueue(async () => {
      if (this.batch === batch) this.batch = undefined
      const joined = Buffer.concat(batch)
      await this.write(joined)
      this.unwritten -= joined.length
    })
    this.batch = batch
  }

  /** Keeps the record's place in the reel while it is being made. */
  appendLater(record: Promise<NewRecord | undefined>) {
    this.enqueue(async () => {
      const made = await record
      if (made) await this.write(encodeRecord(made))
    })
  }

  /** Runs beside the writes, so that a slow card does not hold up the phone's copy. */
  sync() {
    if (!this.file || this.syncing || this.end) return
    this.syncing = true
    this.file
      .datasync()
      .then(() => syncFolder(this.options.dir))
      .catch((error) => this.enqueue(() => Promise.reject(error)))
      .finally(() => (this.syncing = false))
  }

  finish(end: CaptureEnd) {
    this.enqueue(() => this.seal(end))
  }

  async read(offset: number, length: number) {
    const file = await open(this.path)
    try {
      const { buffer, bytesRead } = await file.read(Buffer.allocUnsafe(length), 0, length, offset)
      if (bytesRead === 0) throw new Error('The file is shorter than it was')
      return buffer.subarray(0, bytesRead)
    } finally {
      await file.close()
    }
  }

  settle() {
    return this.inTurn(() => {})
  }

  async erase() {
    await this.settle()
    try {
      await rm(endPath(this.options.dir, this.id), { force: true })
      await rm(this.path, { force: true })
    } catch (err) {
      this.options.log.warn({ err }, 'A capture could not be deleted')
    }
  }

  private async write(bytes: Uint8Array) {
    await this.file!.appendFile(bytes)
    this.bytes += bytes.length
    this.changes.emit()
  }

  private enqueue(step: () => Promise<void>) {
    this.batch = undefined
    void this.inTurn(async () => {
      try {
        if (!this.end) await step()
      } catch (err) {
        this.options.log.warn({ err }, 'A capture could not be written')
        const isFull = (err as NodeJS.ErrnoException).code === 'ENOSPC'
        await this.seal(isFull ? 'store_full' : 'interrupted')
      }
    })
  }

  /** The end is noted only after the sync, so a reel that has one is whole. */
  private async seal(end: CaptureEnd) {
    this.end = end
    this.endedAt = this.options.now()
    this.changes.emit()
    if (!this.file) return
    try {
      await this.file.datasync().finally(() => this.file!.close())
      await writeFile(endPath(this.options.dir, this.id), end, { flush: true })
      await syncFolder(this.options.dir)
    } catch (err) {
      this.options.log.warn({ err }, 'The end of a capture could not be noted')
    }
  }
}
