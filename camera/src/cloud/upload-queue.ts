import { randomUUID } from 'node:crypto'
import { existsSync } from 'node:fs'
import { readdir, readFile, stat } from 'node:fs/promises'
import { join, parse } from 'node:path'
import { clipUploadSchema, Emitter, ReelReader, type ClipUpload } from '@homecam/protocol'
import { diskOf, makeFolder } from '@homecam/protocol/disk'
import pLimit from 'p-limit'
import type { Logger } from 'pino'
import { endPath, Reel } from '../capture/reel'
import { cameraNow, wallLeadMs } from '../clock'
import { formatBytes, PurgeLog } from '../disk/purge-log'
import type { CloudLimits } from './limits'

const KIND = 'recording'

export interface QueuedClip {
  label: ClipUpload
  reel: Reel
  /** The present, on the clock that the reel's times are on. */
  now(): number
}

export interface UploadQueueOptions {
  dir: string
  limits: CloudLimits
  log: Logger
}

/** Clips that the server has not taken yet. A file's name holds its label, so one is all it takes. */
export class UploadQueue {
  readonly arrivals = new Emitter()
  /** Finished clips, oldest first. */
  readonly waiting = new Set<QueuedClip>()
  diskIsFull = false
  private inTurn = pLimit(1)

  /** Counts up, so the oldest is known even when the clock was wrong. */
  private order = 0
  private losses: PurgeLog

  private constructor(private options: UploadQueueOptions) {
    this.losses = new PurgeLog(({ count, bytes }) => {
      const what = `${count} cloud clips (${formatBytes(bytes)})`
      options.log.warn(`Dropped ${what} before their upload, to make room for new ones`)
    })
  }

  static async open(options: UploadQueueOptions) {
    const queue = new UploadQueue(options)
    await makeFolder(options.dir)
    for (const name of (await readdir(options.dir)).sort()) await queue.recover(name)
    await queue.checkDisk()
    return queue
  }

  begin(what: Pick<ClipUpload, 'channel' | 'eventType'>): QueuedClip {
    const id = randomUUID()
    const order = String(++this.order).padStart(13, '0')
    const name = [`${order}@${wallLeadMs()}`, what.channel, what.eventType, id].join('+')
    const reel = this.reelNamed(name)
    return { label: { ...what, id }, reel, now: cameraNow }
  }

  finish(clip: QueuedClip) {
    clip.reel.finish('done')
    void this.inTurn(async () => {
      await this.enqueue(clip).catch((err: unknown) =>
        this.options.log.warn({ err }, 'Could not keep a cloud clip')
      )
      this.arrivals.emit()
    })
  }

  async remove(clip: QueuedClip) {
    this.waiting.delete(clip)
    await clip.reel.erase()
  }

  async settle() {
    await this.inTurn(() => {})
    this.losses.flush()
  }

  async checkDisk() {
    const { dir, limits, log } = this.options
    const disk = await diskOf(dir).catch(() => undefined)
    const isFull = disk !== undefined && disk.freeBytes < limits.lastFreeBytes
    if (isFull === this.diskIsFull) return
    this.diskIsFull = isFull
    if (isFull) log.warn(`The disk of ${dir} is full. No cloud clips are made until it has room.`)
    else log.info('Cloud clips are made again')
  }

  private async enqueue(clip: QueuedClip) {
    await clip.reel.settle()
    if (clip.reel.bytes === 0) return clip.reel.erase()
    this.waiting.add(clip)
    await this.checkDisk()
    await this.makeRoom(clip)
  }

  /**
   * The newest always stays, so that clips still pass through a disk that is nearly full. There it
   * takes the place of old ones, but of no more, since something else may be what fills the disk.
   * Rings go last.
   */
  private async makeRoom(newest: QueuedClip) {
    const { dir, limits } = this.options
    // A clip that a full disk cut short is no reason to drop a whole one.
    const lacking = this.diskIsFull ? 0 : limits.minFreeBytes - (await diskOf(dir)).freeBytes
    const clips = [...this.waiting]
    const used = clips.reduce((sum, { reel }) => sum + reel.bytes, 0)
    let excess = Math.max(used - limits.queuedBytes, Math.min(lacking, newest.reel.bytes))
    const isRing = ({ label }: QueuedClip) => Number(label.eventType === 'doorbell_ring')
    for (const clip of clips.slice(0, -1).sort((a, b) => isRing(a) - isRing(b))) {
      if (excess <= 0 && this.waiting.size <= limits.queuedClips) return
      this.losses.add({ bytes: clip.reel.bytes })
      this.losses.flushHourly()
      excess -= clip.reel.bytes
      await this.remove(clip)
    }
  }

  /** A clip that a kill or a power cut ended is uploaded as far as it is whole. */
  private async recover(file: string) {
    const { name, ext } = parse(file)
    const [origin = '', channel, eventType, id] = name.split('+')
    const [order, leadMs] = origin.split('@')
    const label = clipUploadSchema.safeParse({ id, channel, eventType }).data
    if (!label || ext !== `.${KIND}`) return
    const { dir } = this.options
    const path = join(dir, file)
    const { size } = await stat(path)
    const bytes = existsSync(endPath(dir, name)) ? size : wholeBytesOf(await readFile(path))
    const reel = this.reelNamed(name, { bytes, end: 'done', endedAt: cameraNow() })
    this.order = Math.max(this.order, Number(order) || 0)
    this.waiting.add({ label, reel, now: () => Date.now() - (Number(leadMs) || 0) })
  }

  private reelNamed(name: string, stored?: ConstructorParameters<typeof Reel>[3]) {
    return new Reel(name, KIND, { ...this.options, now: cameraNow }, stored)
  }
}

function wholeBytesOf(reel: Uint8Array) {
  const reader = new ReelReader(0)
  reader.push(reel)
  while (reader.next());
  return reader.offset
}
