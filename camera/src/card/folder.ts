import { constants } from 'node:fs'
import { access, open, opendir, readFile, rename, rm, writeFile } from 'node:fs/promises'
import { join } from 'node:path'
import type { CardSpan, NewRecord } from '@homecam/protocol'
import { diskOf, syncFolder } from '@homecam/protocol/disk'
import type { Logger } from 'pino'
import { lockFolder } from '../disk/data-folder'
import { lengthOf } from './piece'
import { mergeSpans, nameOf, parseName, segmentAt, type Segment } from './segment'
import { SegmentIndex, type Selection } from './segment-index'
import { SegmentWriter } from './segment-writer'

/** The card's own folder, inside the one that the owner named. */
export const RECORDINGS = 'homecam-recordings'
/** An empty file, since a full disk has room only for a name. */
const ADVANCE = 'before-advance-'
const NAMES_AT_ONCE = 256

export interface FolderOptions {
  dir: string
  owner: string
  log: Logger
}

/** The card's files and their index, while the folder is usable. One call may run at a time. */
export class CardFolder {
  readonly path: string
  usedBytes = 0
  largestBytes = 0
  nextNumber = 0
  /** What it held before it deleted in advance, until it has written as much. */
  bytesBeforeAdvance?: number

  private index = new SegmentIndex()
  private writers = new Map<number, SegmentWriter>()
  private closings = new Set<Promise<unknown>>()
  private unlock?: () => Promise<void>
  private failure?: Error

  private constructor(private options: FolderOptions) {
    this.path = join(options.dir, RECORDINGS)
  }

  static async open(options: FolderOptions) {
    const folder = new CardFolder(options)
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

  get count() {
    return this.index.count
  }

  /** Other accounts, whose recordings take up room but are never shown. */
  get otherOwners() {
    return [...this.index.owners].filter((owner) => owner !== this.options.owner)
  }

  get hasOwn() {
    return this.writers.size > 0 || this.index.owners.has(this.options.owner)
  }

  /** When the owner's recordings begin. */
  get oldestAt() {
    const [writer] = this.writers.values()
    return (this.oldest(this.options.owner) ?? writer?.segment)?.start
  }

  spans(channel: number, range: CardSpan) {
    const finished = this.index.spans({ owner: this.options.owner, channel }, range)
    return mergeSpans(finished.concat(this.growingOf(channel) ?? []), range)
  }

  segmentAt(channel: number, at: number) {
    const finished = this.index.around({ owner: this.options.owner, channel }, at)
    return segmentAt(finished.concat(this.growingOf(channel) ?? []), at)
  }

  /** Finished segments only. */
  select(selection: Selection) {
    return this.index.select(selection)
  }

  growingOf(channel: number) {
    return this.writers.get(channel)?.segment
  }

  oldest(owner?: string) {
    return this.index.oldest(owner)
  }

  async write(channel: number, records: NewRecord[], offsetMs: number) {
    for (const record of records) {
      if (record.kind === 'clip') await this.begin(channel, record.at, offsetMs)
      this.writers.get(channel)?.add(record)
      if (record.kind === 'end') await this.finish(channel)
    }
    await this.flush(channel)
  }

  async finish(channel: number) {
    const writer = this.writers.get(channel)
    if (!writer) return
    await this.flush(channel)
    await this.change(writer.segment, { finished: true })
    this.index.add(writer.segment)
    this.closeWriter(writer)
  }

  openFile(segment: Segment) {
    return open(this.pathOf(segment))
  }

  async remove(segment: Segment) {
    await rm(this.pathOf(segment), { force: true })
    if (this.index.delete(segment)) this.usedBytes -= segment.bytes
  }

  async beginAdvance(bytesBefore: number) {
    if (this.bytesBeforeAdvance !== undefined) return
    await writeFile(join(this.path, ADVANCE + bytesBefore), '', { mode: 0o600 })
    this.bytesBeforeAdvance = bytesBefore
  }

  async endAdvance() {
    if (this.bytesBeforeAdvance === undefined) return
    await rm(join(this.path, ADVANCE + this.bytesBeforeAdvance), { force: true })
    this.bytesBeforeAdvance = undefined
  }

  /** Makes it the owner's. */
  adopt(segment: Segment) {
    return this.refile(segment, { owner: this.options.owner })
  }

  /** Corrects the times of the selected segments. Resolves to their number. */
  async shift(ms: number, selection: Pick<Selection, 'fromNumber' | 'fromTime'>) {
    const moved = ({ start, end }: Segment) => ({ start: start + ms, end: end + ms })
    const finished = [...this.select(selection)]
    for (const segment of finished) await this.refile(segment, moved(segment))
    const { fromNumber = Infinity } = selection
    const growing = [...this.writers.values()].filter((each) => each.segment.number >= fromNumber)
    for (const writer of growing) {
      const { segment } = writer
      const { lastKeyAt } = segment
      await this.change(segment, { ...moved(segment), lastKeyAt: lastKeyAt && lastKeyAt + ms })
      writer.offsetMs += ms
    }
    return finished.length + growing.length
  }

  /** Until then, a power cut can undo a deletion or a new name. */
  sync() {
    return syncFolder(this.path)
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
    const unfinished: Segment[] = []
    await forEachFile(this.path, (name) => {
      const segment = parseName(name)
      if (segment?.finished) this.enter(segment)
      else if (segment) unfinished.push(segment)
      else if (name.startsWith(ADVANCE)) {
        this.bytesBeforeAdvance = Number(name.slice(ADVANCE.length)) || 0
      }
    })
    for (const segment of unfinished) {
      const file = await readFile(this.pathOf(segment))
      const end = segment.start + lengthOf(file)
      await this.change(segment, { end, bytes: file.length, finished: true })
      this.enter(segment)
    }
  }

  private enter(segment: Segment) {
    this.index.add(segment)
    this.usedBytes += segment.bytes
    this.largestBytes = Math.max(this.largestBytes, segment.bytes)
    this.nextNumber = Math.max(this.nextNumber, segment.number + 1)
  }

  private async begin(channel: number, at: number, offsetMs: number) {
    const { owner } = this.options
    const start = Math.round(at + offsetMs)
    const number = this.nextNumber++
    const segment = { number, owner, channel, start, end: start, bytes: 0, finished: false }
    const file = await open(this.pathOf(segment), 'wx', 0o600)
    this.writers.set(channel, new SegmentWriter(segment, file, offsetMs))
  }

  private async flush(channel: number) {
    const writer = this.writers.get(channel)
    if (!writer) return
    const written = await writer.flush()
    this.usedBytes += written
    this.largestBytes = Math.max(this.largestBytes, writer.segment.bytes)
  }

  /** The sync runs beside later writes, so that a slow card does not hold them in memory. */
  private closeWriter(writer: SegmentWriter) {
    this.writers.delete(writer.segment.channel)
    const closing = writer
      .close()
      .then(() => this.sync())
      .catch((error: Error) => (this.failure = error))
      .finally(() => this.closings.delete(closing))
    this.closings.add(closing)
  }

  /** A file that was deleted by hand, or to make room, leaves the index. */
  private async refile(segment: Segment, changes: Partial<Segment>) {
    const changed = { ...segment }
    try {
      await this.change(changed, changes)
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code !== 'ENOENT') throw error
      return this.remove(segment)
    }
    this.index.delete(segment)
    this.index.add(changed)
  }

  private async change(segment: Segment, changes: Partial<Segment>) {
    await rename(this.pathOf(segment), this.pathOf({ ...segment, ...changes }))
    Object.assign(segment, changes)
  }

  private pathOf(segment: Segment) {
    return join(this.path, nameOf(segment))
  }
}

/** A list of all names would take hundreds of megabytes, and a promise for each would take seconds. */
async function forEachFile(path: string, visit: (name: string) => void) {
  const dir = await opendir(path, { bufferSize: NAMES_AT_ONCE })
  await new Promise<void>((resolve, reject) => {
    dir.read(function take(error, entry) {
      if (error) return reject(error)
      if (!entry) return resolve()
      if (entry.isFile()) visit(entry.name)
      dir.read(take)
    })
  }).finally(() => dir.close())
}
