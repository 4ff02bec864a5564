import { setTimeout as sleep } from 'node:timers/promises'
import { Emitter, type SourceFault } from '@homecam/protocol'
import type { Logger } from 'pino'
import { FULL_SIZE, mirroring } from '../media/encodings'
import type { AudioFrame, CodedFrame } from '../media/frames'
import { SoundConverter } from '../media/sound-converter'
import { VideoStream } from '../media/video-stream'
import { WarmBuffer, type BufferBounds } from '../media/warm-buffer'
import { SourceError, type FeedSink, type Source } from './feed'
import { Session, type SessionOutput } from './session'

const TICK_MS = 250
const SILENT_AFTER_MS = 3000
const SLOW_START_MS = 20_000
/** A new converter takes up the frames that the one before it had not finished. */
const CONVERTER_LAG_MS = 1000
const RETRY_MS = 400
/** Cameras lock an account that fails too often, and a broken source need not be hammered. */
const SLOW_RETRY_MS: Partial<Record<SourceFault, number>> = { wrong_password: 15_000, failed: 2000 }

/** Keeps one source connected, and turns whatever it sends into usable H.264 and AAC. */
export class Ingest {
  readonly video: VideoStream
  readonly sounds = new Emitter<AudioFrame>()
  /** Fires when `fault` or `hasSound` may have changed. */
  readonly changes = new Emitter()
  readonly substreamOffers = new Emitter<Source>()
  fault: SourceFault | null = null
  hasSound = false
  hasBFrames = false
  flipped = false

  private coded: WarmBuffer<CodedFrame>
  private toAac = new SoundConverter('aac', (frame) => this.sounds.emit(frame))
  private closing = new AbortController()
  private connection = new AbortController()
  private logged = new Set<SourceFault>()
  /** Counted down by ticks, not read from a clock, so a stall of our own is not taken for one. */
  private timeLeftMs = { packet: 0, picture: SLOW_START_MS, sound: 0 }
  private startAllowance = SILENT_AFTER_MS
  private ticker = setInterval(() => this.tick(), TICK_MS)
  private running: Promise<void>

  constructor(
    private source: Source,
    bounds: BufferBounds,
    private log: Logger
  ) {
    this.coded = new WarmBuffer({ ...bounds, keepMs: CONVERTER_LAG_MS })
    this.video = new VideoStream(bounds, log)
    this.video.buffer.arrivals.on(() => this.recover())
    this.running = this.stayConnected()
  }

  async close() {
    clearInterval(this.ticker)
    this.closing.abort()
    this.connection.abort()
    await this.running
  }

  private async stayConnected() {
    const { signal } = this.closing
    while (!signal.aborted) {
      const failure = await this.connect()
      if (failure && !signal.aborted) this.fail(failure)
      // Some cameras send nothing before their next keyframe, however far off that is.
      if (failure?.fault === 'silent' && !this.coded.latest) {
        this.startAllowance = Math.min(2 * this.startAllowance, SLOW_START_MS)
      }
      const wait = (failure && SLOW_RETRY_MS[failure.fault]) ?? RETRY_MS
      await sleep(wait, undefined, { signal }).catch(() => {})
    }
  }

  private async connect() {
    const session = new Session(this.output())
    const sink: FeedSink = {
      picture: (packet) => {
        this.timeLeftMs.packet = SILENT_AFTER_MS
        session.picture(packet)
      },
      sound: (packet) => session.sound(packet),
      allow: (ms = this.startAllowance) => (this.timeLeftMs.packet = ms),
      offerSubstream: (substream) => this.substreamOffers.emit(substream),
    }
    this.connection = new AbortController()
    sink.allow()
    try {
      await this.source.feed(sink, this.connection.signal)
      return this.connection.signal.aborted ? new SourceError('silent') : undefined
    } catch (error) {
      return error instanceof SourceError ? error : new SourceError('failed', (error as Error).name)
    } finally {
      await Promise.all([this.video.stop(), this.toAac.stop()])
    }
  }

  private output(): SessionOutput {
    return {
      picture: (frame, { usable, hasBFrames }) => {
        this.hasBFrames = usable && hasBFrames && !this.flipped
        this.coded.push(frame)
        const unflipped = usable ? undefined : FULL_SIZE
        this.video.take(frame, this.coded, this.flipped ? mirroring(FULL_SIZE) : unflipped)
      },
      sound: (frame) => {
        this.timeLeftMs.sound = SILENT_AFTER_MS
        this.setHasSound(true)
        if (frame.format.codec === 'aac') this.sounds.emit(frame as AudioFrame)
        else this.toAac.write(frame)
      },
    }
  }

  private tick() {
    if ((this.timeLeftMs.packet -= TICK_MS) <= 0) this.connection.abort()
    if ((this.timeLeftMs.picture -= TICK_MS) <= 0 && !this.fault)
      this.fail(new SourceError('silent'))
    if (!this.fault && (this.timeLeftMs.sound -= TICK_MS) < 0) this.setHasSound(false)
  }

  private setHasSound(hasSound: boolean) {
    if (hasSound === this.hasSound) return
    this.hasSound = hasSound
    this.changes.emit()
  }

  private fail(error: SourceError) {
    if (!this.logged.has(error.fault)) this.log.warn(error.about(this.source.label))
    this.logged.add(error.fault)
    this.fault = error.fault
    this.changes.emit()
  }

  private recover() {
    this.timeLeftMs.picture = SILENT_AFTER_MS
    if (!this.fault) return
    this.log.info(`The source ${this.source.label} is sending a picture`)
    this.logged.clear()
    this.fault = null
    this.timeLeftMs.sound = SILENT_AFTER_MS
    this.changes.emit()
  }
}
