import { constants } from 'node:fs'
import { access, open, readdir, readFile, rename, rm } from 'node:fs/promises'
import { join } from 'node:path'
import type { NewRecord } from '@homecam/protocol'
import { diskOf, syncFolder } from '@homecam/protocol/disk'
import type { Logger } from 'pino'
import { lockFolder } from '../device/data-folder'
import { lengthOf } from './piece'
import { nameOf, parseName, type Segment } from './segment'
import { SegmentWriter } from './segment-writer'

/** The card's own folder, inside the one that the owner named. */
const RECORDINGS = 'homecam-recordings'

export interface FolderOptions {
  dir: string
  owner: string
  log: Logger
}

/** The card's files and their index, while the folder is usable. One call may run at a time. */
export class CardFolder {
  /** In the order of writing. */
  readonly segments = new Set<Segment>()
  usedBytes = 0
  largestBytes = 0

  private path: string
  private writers = new Map<number, SegmentWriter>()
  private closings = new Set<Promise<unknown>>()
  private firstNewNumber = 0
  private nextNumber = 0
  private unlock?: () => Promise<void>
  private failure?: Error

  private constructor(private options: FolderOptions) {
    this.path = join(options.dir, RECORDINGS)
  }

  /** `dir` must exist: one that has vanished is not made anew on whatever disk lay beneath it. */
  static async open(options: FolderOptions) {
    const folder = new CardFolder(options)
    await access(options.dir)
    folder.unlock = await lockFolder(folder.path, options.log, {
      option: '--card',
      onLost: (error) => (folder.failure = error),
    })
    await folder.readIndex().catch(async (error: unknown) => {
      await folder.close()
      throw error
    })
    return folder
  }

  /** Throws when the folder can no longer be written. */
  async diskFreeBytes() {
    if (this.failure) throw this.failure
    await access(this.path, constants.W_OK)
    return (await diskOf(this.path)).freeBytes
  }

  /** Another account's recordings take up room, but are never shown. */
  segmentsOf(channel: number) {
    const { owner } = this.options
    return [...this.segments].filter((each) => each.channel === channel && each.owner === owner)
  }

  growingOf(channel: number) {
    return this.writers.get(channel)?.segment
  }

  oldest() {
    for (const segment of this.segments) if (segment.finished) return segment
    return undefined
  }

  async write(channel: number, records: NewRecord[], offsetMs: number) {
    for (const record of records) {
      if (record.kind === 'clip') await this.begin(channel, record.at, offsetMs)
      this.writers.get(channel)?.add(record)
      if (record.kind === 'end') await this.finish(channel)
    }
    await this.flush(channel)
  }

  openFile(segment: Segment) {
    return open(this.pathOf(segment))
  }

  async remove(segment: Segment) {
    await rm(this.pathOf(segment), { force: true })
    if (this.segments.delete(segment)) this.usedBytes -= segment.bytes
  }

  /** Corrects the times of all that has been recorded since the folder was opened. */
  async shiftNew(ms: number) {
    for (const writer of this.writers.values()) writer.offsetMs += ms
    for (const segment of this.segments) {
      if (segment.number < this.firstNewNumber) continue
      const { start, end, lastKeyAt } = segment
      await this.change(segment, {
        start: start + ms,
        end: end + ms,
        lastKeyAt: lastKeyAt && lastKeyAt + ms,
      })
    }
  }

  /** Never rejects. What is unfinished is taken up by the next `open`. */
  async close() {
    for (const writer of this.writers.values()) this.closeWriter(writer)
    await Promise.all(this.closings)
    await this.unlock?.().catch((err: unknown) => {
      this.options.log.debug({ err }, 'The card could not be unlocked')
    })
  }

  private async readIndex() {
    const entries = await readdir(this.path, { withFileTypes: true })
    const found = entries.flatMap((entry) => (entry.isFile() && parseName(entry.name)) || [])
    for (const segment of found.sort((a, b) => a.number - b.number)) {
      if (!segment.finished) {
        const file = await readFile(this.pathOf(segment))
        const end = segment.start + lengthOf(file)
        await this.change(segment, { end, bytes: file.length, finished: true })
      }
      this.segments.add(segment)
      this.usedBytes += segment.bytes
      this.largestBytes = Math.max(this.largestBytes, segment.bytes)
      this.firstNewNumber = this.nextNumber = segment.number + 1
    }
  }

  private async begin(channel: number, at: number, offsetMs: number) {
    const { owner } = this.options
    const start = Math.round(at + offsetMs)
    const number = this.nextNumber++
    const segment = { number, owner, channel, start, end: start, bytes: 0, finished: false }
    const file = await open(this.pathOf(segment), 'wx', 0o600)
    this.writers.set(channel, new SegmentWriter(segment, file, offsetMs))
    this.segments.add(segment)
  }

  private async flush(channel: number) {
    const writer = this.writers.get(channel)
    if (!writer) return
    const written = await writer.flush()
    this.usedBytes += written
    this.largestBytes = Math.max(this.largestBytes, writer.segment.bytes)
  }

  private async finish(channel: number) {
    const writer = this.writers.get(channel)
    if (!writer) return
    await this.flush(channel)
    await this.change(writer.segment, { finished: true })
    this.closeWriter(writer)
  }

  /** The sync runs beside later writes, so that a slow card does not hold them in memory. */
  private closeWriter(writer: SegmentWriter) {
    this.writers.delete(writer.segment.channel)
    const closing = writer
      .close()
      .then(() => syncFolder(this.path))
      .catch((error: Error) => (this.failure = error))
      .finally(() => this.closings.delete(closing))
    this.closings.add(closing)
  }

  private async change(segment: Segment, changes: Partial<Segment>) {
    await rename(this.pathOf(segment), this.pathOf({ ...segment, ...changes }))
    Object.assign(segment, changes)
  }

  private pathOf(segment: Segment) {
    return join(this.path, nameOf(segment))
  }
}
