import type { CaptureEnd } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Channel } from '../media/channel'
import { Filming } from './filming'
import type { CaptureLimits } from './limits'
import { sinceGap, type Past, type Stretch } from './past'
import type { Reel } from './reel'
import { addPoster } from './stills'

/** How long frames from before the end may take to arrive, before the source counts as silent. */
export const LATE_FRAMES_MS = 1500

export interface RecorderOptions {
  reel: Reel
  channel: Channel
  past: Past
  /** The recording's opening, when that has left the buffer. */
  stretch?: Stretch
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
  private filming: Filming
  /** What was last taken from the card, until the recording has caught up with the buffer. */
  private stretch?: Stretch

  constructor(private options: RecorderOptions) {
    const { reel, channel, stretch, at, stopAt, log, limits } = options
    const frames = openingFrames(channel, stretch, at - limits.leadMs)
    reel.startAt = frames[0]!.at
    this.deadline = { at: Math.min(reel.startAt, at) + limits.capMs, end: 'cap' }
    if (stopAt !== null) this.stopAt(stopAt)

    this.filming = new Filming({
      channel,
      append: (record) => reel.append(record),
      addPoster: (clipAt) =>
        addPoster({ reel, channel, stretch: this.stretch, at: Math.max(at, clipAt), log }),
      beforeFrame: ({ decodeAt }) => {
        if (decodeAt >= this.deadline.at) this.close(this.deadline.end, this.deadline.at)
      },
    })
    if (stretch) void this.catchUp(stretch)
    else this.filming.start(frames)
  }

  get finished() {
    return this.filming.stopped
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
    if (this.stretch) return reel.sync()
    if (now() > this.deadline.at + LATE_FRAMES_MS) return this.finish(this.deadline.end)
    if (now() > this.abandonedAt) return this.finish('abandoned')
    reel.sync()
  }

  finish(end: CaptureEnd) {
    this.filming.flush()
    this.close(end, Math.min(this.stretch?.end ?? this.options.now(), this.deadline.at))
  }

  /** One stretch at a time, so that a long recording is never held in memory. */
  private async catchUp(first: Stretch) {
    const { reel, channel, past } = this.options
    for (let next: Stretch | undefined = first; next && !this.finished;) {
      this.stretch = next
      this.filming.add(next.video, next.audio)
      await reel.settle()
      next = await past.after(next)
    }
    if (this.finished) return
    const { end } = this.stretch!
    this.stretch = undefined
    this.filming.start(channel.original.from(end))
  }

  private close(end: CaptureEnd, at: number) {
    if (this.finished) return
    this.filming.stop(at)
    this.options.reel.finish(end)
  }
}

/** From the last keyframe at or before `at`, or else the first that the camera has. */
export function openingFrames(channel: Channel, stretch: Stretch | undefined, at: number) {
  return stretch?.video ?? sinceGap(channel.original.from(at), at)
}
