import type { CaptureEnd } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Channel } from '../media/channel'
import { sinceGap, type Backfill, type CardFrames } from './backfill'
import type { CaptureLimits } from './limits'
import { Muxer } from './muxer'
import type { Reel } from './reel'
import { addPoster } from './stills'

/** How long frames from before the end may take to arrive, before the source counts as silent. */
export const LATE_FRAMES_MS = 1500

export interface RecorderOptions {
  reel: Reel
  channel: Channel
  backfill: Backfill
  /** The recording's opening, when that has left the buffer. */
  fromCard?: CardFrames
  at: number
  stopAt: number | null
  log: Logger
  now(): number
  limits: CaptureLimits
}

/** Fills a reel from the card and a channel's warm buffers, and decides when the recording ends. */
export class Recorder {
  private abandonedAt = Infinity
  private deadline: { at: number; end: CaptureEnd }
  private muxer: Muxer
  /** What was last taken from the card, until the recording has caught up with the buffer. */
  private fromCard?: CardFrames

  constructor(private options: RecorderOptions) {
    const { reel, channel, fromCard, at, stopAt, log, limits } = options
    const frames = openingFrames(channel, fromCard, at - limits.leadMs)
    reel.startAt = frames[0]!.at
    this.deadline = { at: Math.min(reel.startAt, at) + limits.capMs, end: 'cap' }
    if (stopAt !== null) this.stopAt(stopAt)

    this.muxer = new Muxer({
      channel,
      append: (record) => reel.append(record),
      addPoster: (clipAt) =>
        addPoster({ reel, channel, fromCard: this.fromCard, at: Math.max(at, clipAt), log }),
      beforeFrame: ({ decodeAt }) => {
        if (decodeAt >= this.deadline.at) this.close(this.deadline.end, this.deadline.at)
      },
    })
    if (fromCard) void this.catchUp(fromCard)
    else this.muxer.start(frames)
  }

  get finished() {
    return this.muxer.stopped
  }

  /** An app in the background may be put to sleep, so then only Stop and the cap count. */
  heardFromPhone(inBackground = false) {
    const { now, limits } = this.options
    this.abandonedAt = inBackground ? Infinity : now() + limits.abandonedAfterMs
  }

  /** Any other word from the phone, which leaves it in the background if it is there. */
  keepAlive() {
    this.heardFromPhone(this.abandonedAt === Infinity)
  }

  /** When this comes late the reel is longer than asked, and the phone leaves the rest out. */
  stopAt(at: number) {
    if (at < this.deadline.at) this.deadline = { at, end: 'done' }
  }

  tick() {
    const { reel, now } = this.options
    if (reel.end) return this.finish(reel.end)
    if (this.fromCard) return reel.sync()
    if (now() > this.deadline.at + LATE_FRAMES_MS) return this.finish(this.deadline.end)
    if (now() > this.abandonedAt) return this.finish('abandoned')
    reel.sync()
  }

  finish(end: CaptureEnd) {
    this.muxer.flush()
    this.close(end, Math.min(this.fromCard?.end ?? this.options.now(), this.deadline.at))
  }

  /** One piece at a time, so that a long recording is never held in memory. */
  private async catchUp(first: CardFrames) {
    const { reel, channel, backfill } = this.options
    for (let next: CardFrames | undefined = first; next && !this.finished;) {
      this.fromCard = next
      this.muxer.add(next.video, next.audio)
      await reel.settle()
      next = await backfill.after(next)
    }
    if (this.finished) return
    const { end } = this.fromCard!
    this.fromCard = undefined
    this.muxer.start(channel.original.from(end))
  }

  private close(end: CaptureEnd, at: number) {
    if (this.finished) return
    this.muxer.stop(at)
    this.options.reel.finish(end)
  }
}

/** From the last keyframe at or before `at`, or else the first that the camera has. */
export function openingFrames(channel: Channel, fromCard: CardFrames | undefined, at: number) {
  return fromCard?.video ?? sinceGap(channel.original.from(at), at)
}
