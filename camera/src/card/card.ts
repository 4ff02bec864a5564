import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { buffer } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { Emitter, UserError, type CardSpan } from '@homecam/protocol'
import { isDiskFull } from '@homecam/protocol/disk'
import pLimit from 'p-limit'
import { cameraNow } from '../clock'
import { formatBytes } from '../disk/purge-log'
import type { Channel } from '../media/channel'
import { ContinuousRecorder } from './continuous-recorder'
import { CardFolder } from './folder'
import { CARD_LIMITS, type CardLimits } from './limits'
import { cutPiece } from './piece'
import { settleSize, type SizeOptions } from './size'
import type { CardSlot } from './slot'
import { segmentPurgeLog, Space, type Room } from './space'
import { TimeCorrection, type TimeCorrectionOptions } from './time-correction'

const READ_BYTES = 1024 * 1024

export interface CardOptions extends SizeOptions, Pick<TimeCorrectionOptions, 'sleptMs'> {
  slot: CardSlot
  ownerId: string
  channels: Channel[]
  now?: () => number
  limits?: Partial<CardLimits>
}

/** A folder that records every channel all the time, and outlasts the folder's failures. */
export class Card {
  /** Fires when the state has changed, and when the owner's recordings begin or are replaced. */
  readonly changes = new Emitter()

  private room: Room = { cardState: 'none', cardFreeMb: null, cardCrowded: false }
  /** Stands for the account in the names of its recordings. */
  private owner: string
  private limits: CardLimits
  private now: () => number
  private recorders: ContinuousRecorder[]
  private space: Space
  private correction: TimeCorrection
  private mounted?: { folder: CardFolder; sizeBytes: number }
  private inTurn = pLimit(1)
  private timer?: NodeJS.Timeout
  private isTicking = false
  private isRecording = true
  private isClosed = false
  private retryAt = 0

  private constructor(private options: CardOptions) {
    this.limits = { ...CARD_LIMITS, ...options.limits }
    this.now = options.now ?? cameraNow
    this.recorders = options.channels.map(
      (channel) => new ContinuousRecorder(channel, this.limits, this.now)
    )
    this.space = new Space(this.limits, options.log)
    this.correction = new TimeCorrection({ ...options, limits: this.limits, now: this.now })
    this.owner = createHash('sha256').update(options.ownerId).digest('hex').slice(0, 8)
  }

  /** Rejects only when another program has the folder. Any other fault shows in the status. */
  static async open(options: CardOptions) {
    const card = new Card(options)
    try {
      await card.record()
    } catch (error) {
      if (error instanceof UserError && !isDiskFull(error)) throw error
      await card.fail(error)
    }
    card.timer = setInterval(() => card.tick(), card.limits.tickMs)
    return card
  }

  get status(): Room & { cardOldestAt?: string | null } {
    if (!this.mounted) return this.room
    const { oldestAt } = this.mounted.folder
    return {
      ...this.room,
      cardOldestAt: oldestAt === undefined ? null : new Date(oldestAt).toJSON(),
    }
  }

  /** Whether it holds recordings of another account. */
  get hasHidden() {
    return (this.mounted?.folder.otherOwners.length ?? 0) > 0
  }

  /** The server corrects an alert's time by the same rule, so an alert finds its recording. */
  setTrueTime(trueNow: number) {
    this.correction.sync(trueNow)
    return this.attempt(async () => this.mounted && this.correction.apply(this.mounted.folder))
  }

  spans(channel: number, range: CardSpan) {
    return this.folder.spans(channel, range)
  }

  /** The piece that covers `at`, or else the first after it. */
  async piece(channel: number, at: number, signal: AbortSignal) {
    await this.waitAtLiveEdge(channel, at, signal)
    for (let from = at; !signal.aborted;) {
      const found = await this.inTurn(() => this.openSegment(channel, from))
      if (!found) return undefined
      const { segment, file } = found
      const bytes = file && (await buffer(file.createReadStream({ highWaterMark: READ_BYTES })))
      const piece = bytes && cutPiece(segment, bytes, from, this.limits.pieceMs)
      if (piece) return piece
      from = segment.end
    }
    return undefined
  }

  /** As `piece`, but on the camera's clock. A card that fails or hangs has nothing. */
  async pieceByCameraClock(channel: number, at: number) {
    const { offsetMs } = this.correction
    const signal = AbortSignal.timeout(this.limits.liveEdgeMs)
    const piece = await Promise.race([
      this.piece(channel, at + offsetMs, signal).catch(() => undefined),
      once(signal, 'abort').then(() => undefined),
    ])
    return piece && { reel: piece.reel, start: piece.start - offsetMs, end: piece.end - offsetMs }
  }

  /** Deletes the owner's recordings, and makes a missing card anew. Recording goes on. */
  async format() {
    await this.deleteOwn('for a format', () => this.mount())
    await this.attempt(() => this.record())
    this.changes.emit()
  }

  /** Ends the recording for good, and deletes the owner's. Rejects unless they are all gone. */
  erase() {
    return this.deleteOwn('as its owner asked', () => this.mountIfThere(), { isLast: true })
  }

  /** Gives every other account's recordings to the owner. Resolves to their number. */
  async handOver() {
    const folder = await this.inTurn(() => this.mountIfThere())
    let count = 0
    for (const owner of folder.otherOwners) {
      for (const segment of folder.select({ owner })) {
        await this.inTurn(() => this.folder.adopt(segment))
        count++
      }
    }
    await this.folder.sync()
    this.changes.emit()
    return count
  }

  async close() {
    this.stopRecording()
    this.isClosed = true
    await this.attempt(async () => {
      for (const recorder of this.recorders) recorder.pause()
      if (this.mounted) await this.writeRecords()
      await this.unmount()
    })
    this.space.flushLog()
  }

  private stopRecording() {
    clearInterval(this.timer)
    this.isRecording = false
  }

  /** Those of another account stay: they may be the only footage left of a burglary. */
  private async deleteOwn(
    reason: string,
    mount: () => Promise<CardFolder>,
    { isLast = false } = {}
  ) {
    const firstKept = await this.inTurn(async () => {
      const folder = await mount()
      if (isLast) this.stopRecording()
      for (const recorder of this.recorders) recorder.skip()
      // What was waiting is not written, which a full disk would refuse.
      for (const [channel, recorder] of this.recorders.entries()) {
        recorder.take()
        await folder.finish(channel)
      }
      return folder.nextNumber
    })
    const purged = segmentPurgeLog(this.options.log, reason)
    const deleteOldest = async () => {
      const folder = await this.mountIfThere()
      const oldest = folder.oldest(this.owner)
      if (!oldest || oldest.number >= firstKept) return folder.sync().then(() => false)
      await folder.remove(oldest)
      purged.add(oldest)
      return true
    }
    try {
      while (await this.inTurn(deleteOldest));
    } finally {
      purged.flush()
    }
  }

  private get folder() {
    if (!this.mounted) throw new Error('The card cannot be used')
    return this.mounted.folder
  }

  private get waitingBytes() {
    return this.recorders.reduce((sum, recorder) => sum + recorder.waitingBytes, 0)
  }

  private tick() {
    if (this.waitingBytes > this.limits.unwrittenBytes) {
      for (const recorder of this.recorders) recorder.pause()
      this.reportFault(new Error('The disk does not keep up'))
    }
    if (this.isTicking || (!this.mounted && this.now() < this.retryAt)) return
    this.isTicking = true
    void this.attempt(() => this.record()).then(() => (this.isTicking = false))
  }

  private attempt(work: () => Promise<unknown>) {
    return this.inTurn(() => work().catch((error: unknown) => this.fail(error)))
  }

  private async record() {
    if (!this.isRecording) return
    const folder = await this.mountIfThere()
    if (this.recorders.length === 0) return
    const wasEmpty = !folder.hasOwn
    await this.correction.apply(folder)
    const room = await this.space.makeRoom(folder, this.mounted!.sizeBytes, this.waitingBytes)
    for (const recorder of this.recorders) recorder.run()
    await this.writeRecords()
    this.report(room)
    if (wasEmpty && folder.hasOwn) this.changes.emit()
  }

  private async writeRecords() {
    const { folder } = this
    const before = folder.usedBytes
    for (const [channel, recorder] of this.recorders.entries()) {
      await folder.write(channel, recorder.take(), this.correction.offsetMs)
    }
    this.space.noteWritten(folder.usedBytes - before)
  }

  private async mountIfThere() {
    if (!this.mounted) await this.options.slot.expectCard()
    return this.mount()
  }

  private async mount() {
    if (this.mounted) return this.mounted.folder
    if (this.isClosed) throw new Error('The card is closed')
    const { slot, log } = this.options
    const folder = await CardFolder.open({ dir: slot.dir, owner: this.owner, log })
    try {
      const sizeBytes = await settleSize(folder, this.options, this.limits)
      await slot.noteUse()
      this.mounted = { folder, sizeBytes }
    } catch (error) {
      await folder.close()
      throw error
    }
    return folder
  }

  private async unmount() {
    const { mounted } = this
    this.mounted = undefined
    if (mounted) this.correction.leave(mounted.folder)
    await mounted?.folder.close()
  }

  private async fail(error: unknown) {
    for (const recorder of this.recorders) {
      recorder.pause()
      recorder.take()
    }
    this.reportFault(error)
    const { retryMs, segmentsPerRetry } = this.limits
    const waitMs = retryMs * (1 + Math.floor((this.mounted?.folder.count ?? 0) / segmentsPerRetry))
    await this.unmount()
    this.retryAt = this.now() + waitMs
  }

  private reportFault(error: unknown) {
    this.report({ cardState: 'error', cardFreeMb: null, cardCrowded: isDiskFull(error) }, error)
  }

  private report(room: Room, err?: unknown) {
    const before = this.room
    this.room = room
    if (room.cardState === before.cardState && room.cardCrowded === before.cardCrowded) return
    const { log, slot } = this.options
    if (err) log.warn({ err }, `Cannot record to the card at ${slot.dir}. Still trying.`)
    else if (before.cardState === 'error') log.info('The card records again')
    if (!err && room.cardCrowded) {
      const held = formatBytes(this.folder.usedBytes)
      log.warn(`The card's disk is full, so the card holds only ${held} and cannot grow`)
    }
    this.changes.emit()
  }

  /** A piece ends at a keyframe, so that the next one starts exactly there. */
  private async waitAtLiveEdge(channel: number, at: number, signal: AbortSignal) {
    const { liveEdgeMs, tickMs, gapMs } = this.limits
    for (let waitedMs = 0; waitedMs < liveEdgeMs && !signal.aborted; waitedMs += tickMs) {
      const growing = await this.inTurn(() => this.folder.growingOf(channel))
      if (!growing?.lastKeyAt || at < growing.lastKeyAt || at > growing.end + gapMs) return
      await sleep(tickMs)
    }
  }

  /** A file that was deleted by hand leaves the index. */
  private async openSegment(channel: number, at: number) {
    const { folder } = this
    const segment = folder.segmentAt(channel, at)
    if (!segment) return undefined
    const file = await folder.openFile(segment).catch(async (error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error
      await folder.remove(segment)
      return undefined
    })
    return { segment: { ...segment }, file }
  }
}
