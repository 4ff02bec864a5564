import { createHash } from 'node:crypto'
import { once } from 'node:events'
import { buffer } from 'node:stream/consumers'
import { setTimeout as sleep } from 'node:timers/promises'
import { Emitter, REQUEST_TIMEOUT_MS, UserError, type CardSpan } from '@homecam/protocol'
import { isDiskFull, makeFolder } from '@homecam/protocol/disk'
import pLimit from 'p-limit'
import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import { CardFolder } from './folder'
import { CARD_LIMITS, type CardLimits } from './limits'
import { cutPiece } from './piece'
import { mergeSpans, segmentAt } from './segment'
import { Space, type CardStatus } from './space'
import { Tape } from './tape'

const READ_BYTES = 1024 * 1024
const FAILED: CardStatus = { cardState: 'error', cardFreeMb: null }

export interface CardOptions {
  dir: string
  sizeBytes?: number
  ownerId: string
  channels: Channel[]
  log: Logger
  now?: () => number
  limits?: Partial<CardLimits>
}

/** A folder that records every channel all the time, and outlasts the folder's failures. */
export class Card {
  /** Fires when the state has changed, and after a format. */
  readonly changes = new Emitter()
  status: CardStatus = { cardState: 'none', cardFreeMb: null }

  private limits: CardLimits
  private now: () => number
  private tapes: Tape[]
  private mounted?: { folder: CardFolder; space: Space }
  private inTurn = pLimit(1)
  private timer?: NodeJS.Timeout
  private isTicking = false
  private isClosed = false
  private retryAt = 0
  private mustMakeFolder = true
  /** From the camera's clock to the server's. Unknown until the server has answered. */
  private offsetMs?: number

  private constructor(private options: CardOptions) {
    this.limits = { ...CARD_LIMITS, ...options.limits }
    this.now = options.now ?? cameraNow
    this.tapes = options.channels.map((channel) => new Tape(channel, this.limits, this.now))
  }

  /** Rejects only when another program has the folder. Any other fault shows in the status. */
  static async open(options: CardOptions) {
    const card = new Card(options)
    try {
      await card.record()
    } catch (error) {
      if (error instanceof UserError) throw error
      await card.fail(error)
    }
    card.timer = setInterval(() => card.tick(), card.limits.tickMs)
    return card
  }

  /** The server corrects an alert's time by the same rule, so an alert finds its recording. */
  setTrueTime(trueNow: number) {
    const measuredMs = Math.round(trueNow - this.now())
    return this.attempt(async () => {
      const isFirst = this.offsetMs === undefined
      this.offsetMs ??= 0
      if (Math.abs(measuredMs - this.offsetMs) <= REQUEST_TIMEOUT_MS) return
      this.offsetMs = measuredMs
      if (isFirst) await this.mounted?.folder.shiftNew(measuredMs)
    })
  }

  spans(channel: number, range: CardSpan) {
    return mergeSpans(this.folder.segmentsOf(channel), range)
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
  async recall(channel: number, at: number) {
    const offsetMs = this.offsetMs ?? 0
    const signal = AbortSignal.timeout(this.limits.liveEdgeMs)
    const piece = await Promise.race([
      this.piece(channel, at + offsetMs, signal).catch(() => undefined),
      once(signal, 'abort').then(() => undefined),
    ])
    return piece && { reel: piece.reel, start: piece.start - offsetMs, end: piece.end - offsetMs }
  }

  /** Deletes every recording and nothing else. Recording goes on from the next keyframe. */
  async format() {
    const recorded = await this.inTurn(async () => {
      for (const tape of this.tapes) tape.skip()
      await makeFolder(this.options.dir)
      await this.record()
      return [...this.folder.segments].filter(({ finished }) => finished)
    })
    for (const segment of recorded) await this.inTurn(() => this.folder.remove(segment))
    await this.attempt(() => this.record())
    this.changes.emit()
  }

  async close() {
    clearInterval(this.timer)
    this.isClosed = true
    await this.attempt(async () => {
      for (const tape of this.tapes) tape.pause()
      if (this.mounted) await this.writeTapes()
      await this.unmount()
    })
  }

  private get folder() {
    if (!this.mounted) throw new Error('The card cannot be used')
    return this.mounted.folder
  }

  private tick() {
    const waitingBytes = this.tapes.reduce((sum, tape) => sum + tape.waitingBytes, 0)
    if (waitingBytes > this.limits.unwrittenBytes) {
      for (const tape of this.tapes) tape.pause()
      this.report(FAILED, new Error('The disk does not keep up'))
    }
    if (this.isTicking || (!this.mounted && this.now() < this.retryAt)) return
    this.isTicking = true
    void this.attempt(() => this.record()).then(() => (this.isTicking = false))
  }

  private attempt(work: () => Promise<void>) {
    return this.inTurn(() => work().catch((error: unknown) => this.fail(error)))
  }

  private async record() {
    if (this.isClosed) return
    this.mounted ??= await this.mount()
    const status = await this.mounted.space.makeRoom()
    for (const tape of this.tapes) tape.run()
    await this.writeTapes()
    this.report(status)
  }

  private async writeTapes() {
    for (const [channel, tape] of this.tapes.entries()) {
      await this.folder.write(channel, tape.take(), this.offsetMs ?? 0)
    }
  }

  private async mount() {
    const { dir, ownerId, sizeBytes, log } = this.options
    if (this.mustMakeFolder) await this.makeFirstFolder()
    const owner = createHash('sha256').update(ownerId).digest('hex').slice(0, 8)
    const folder = await CardFolder.open({ dir, owner, log })
    return { folder, space: new Space(folder, this.limits, sizeBytes) }
  }

  /** Only a full disk earns another try: a folder may be missing because its disk is unmounted. */
  private async makeFirstFolder() {
    this.mustMakeFolder = false
    await makeFolder(this.options.dir).catch((error: unknown) => {
      this.mustMakeFolder = isDiskFull(error)
      throw error
    })
  }

  private async unmount() {
    const { mounted } = this
    this.mounted = undefined
    await mounted?.folder.close()
  }

  private async fail(error: unknown) {
    for (const tape of this.tapes) {
      tape.pause()
      tape.take()
    }
    this.report(FAILED, error)
    await this.unmount()
    this.retryAt = this.now() + this.limits.retryMs
  }

  private report(status: CardStatus, err?: unknown) {
    const before = this.status.cardState
    this.status = status
    if (status.cardState === before) return
    const { log, dir } = this.options
    if (err) log.warn({ err }, `Cannot record to the card at ${dir}. Still trying.`)
    else if (before === 'error') log.info('The card records again')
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
    const segment = segmentAt(folder.segmentsOf(channel), at)
    if (!segment) return undefined
    const file = await folder.openFile(segment).catch(async (error: NodeJS.ErrnoException) => {
      if (error.code !== 'ENOENT') throw error
      await folder.remove(segment)
      return undefined
    })
    return { segment: { ...segment }, file }
  }
}
