import type { CaptureEnd, Unsubscribe } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Channel } from '../media/channel'
import { rotationOf } from '../media/rotation'
import { Interleaver } from './interleaver'
import type { CaptureLimits } from './limits'
import type { Reel } from './reel'
import { addPoster } from './stills'
import { Timeline } from './timeline'

/** How long frames from before the end may take to arrive, before the source counts as silent. */
const LATE_FRAMES_MS = 1500
/** Sound that starts a little before the first picture still covers it. */
const SOUND_OVERLAP_MS = 200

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
  finished = false
  private heardAt: number
  private deadline: { at: number; end: CaptureEnd }
  private timeline: Timeline
  private interleaver: Interleaver
  private subscriptions: Unsubscribe[]

  constructor(private options: RecorderOptions) {
    const { reel, channel, at, stopAt, log, now, limits } = options
    const frames = channel.original.from(at - limits.leadMs)
    const startAt = frames[0]!.at
    reel.startAt = startAt
    this.heardAt = now()
    this.deadline = { at: startAt + limits.capMs, end: 'cap' }
    if (stopAt !== null) this.stopAt(stopAt)

    this.timeline = new Timeline({
      append: (record) => reel.append(record),
      rotationOf: (format) => rotationOf(channel, format),
      addPoster: (clipAt) => addPoster({ reel, channel, at: Math.max(at, clipAt), log }),
    })
    this.interleaver = new Interleaver({
      expectsSound: () => channel.status.hasSound,
      video: (frame) => this.admits(frame.decodeAt) && this.timeline.addVideo(frame),
      audio: (frame) => this.admits(frame.decodeAt) && this.timeline.addAudio(frame),
    })
    this.subscriptions = [
      channel.original.arrivals.on((frame) => this.interleaver.add([frame], [])),
      channel.aac.arrivals.on((frame) => this.interleaver.add([], [frame])),
    ]
    this.interleaver.add(frames, channel.aac.from(startAt - SOUND_OVERLAP_MS))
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
    this.interleaver.flush()
    this.close(end, Math.min(this.options.now(), this.deadline.at))
  }

  private admits(decodeAt: number) {
    if (decodeAt >= this.deadline.at) this.close(this.deadline.end, this.deadline.at)
    return !this.finished
  }

  private close(end: CaptureEnd, at: number) {
    if (this.finished) return
    this.finished = true
    for (const unsubscribe of this.subscriptions) unsubscribe()
    this.timeline.end(at)
    this.options.reel.finish(end)
  }
}
