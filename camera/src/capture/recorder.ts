import type { CaptureEnd } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Channel } from '../media/channel'
import { Filming } from './filming'
import type { CaptureLimits } from './limits'
import type { Reel } from './reel'
import { addPoster } from './stills'

/** How long frames from before the end may take to arrive, before the source counts as silent. */
export const LATE_FRAMES_MS = 1500

export interface RecorderOptions {
  reel: Reel
  channel: Channel
  at: number
  stopAt: number | null
  log: Logger
  now(): number
  limits: CaptureLimits
}

/** Fills a reel from a channel's warm buffers, and decides when the recording ends. */
export class Recorder {
  private heardAt: number
  private deadline: { at: number; end: CaptureEnd }
  private filming: Filming

  constructor(private options: RecorderOptions) {
    const { reel, channel, at, stopAt, log, now, limits } = options
    const frames = channel.original.from(at - limits.leadMs)
    const startAt = frames[0]!.at
    reel.startAt = startAt
    this.heardAt = now()
    this.deadline = { at: startAt + limits.capMs, end: 'cap' }
    if (stopAt !== null) this.stopAt(stopAt)

    this.filming = new Filming({
      channel,
      append: (record) => reel.append(record),
      addPoster: (clipAt) => addPoster({ reel, channel, at: Math.max(at, clipAt), log }),
      beforeFrame: ({ decodeAt }) => {
        if (decodeAt >= this.deadline.at) this.close(this.deadline.end, this.deadline.at)
      },
    })
    this.filming.start(frames)
  }

  get finished() {
    return this.filming.stopped
  }

  heardFromPhone() {
    this.heardAt = this.options.now()
  }

  /** When this comes late the reel is longer than asked, and the phone leaves the rest out. */
  stopAt(at: number) {
    if (at < this.deadline.at) this.deadline = { at, end: 'done' }
  }

  tick() {
    const { reel, now, limits } = this.options
    if (reel.end) return this.finish(reel.end)
    if (now() > this.deadline.at + LATE_FRAMES_MS) return this.finish(this.deadline.end)
    if (now() - this.heardAt > limits.abandonedAfterMs) return this.finish('abandoned')
    reel.sync()
  }

  finish(end: CaptureEnd) {
    this.filming.flush()
    this.close(end, Math.min(this.options.now(), this.deadline.at))
  }

  private close(end: CaptureEnd, at: number) {
    if (this.finished) return
    this.filming.stop(at)
    this.options.reel.finish(end)
  }
}
