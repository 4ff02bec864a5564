import type { NewRecord } from '@homecam/protocol'
import { Muxer } from '../capture/muxer'
import type { Channel } from '../media/channel'
import type { AudioFrame, VideoFrame } from '../media/frames'
import type { CardLimits } from './limits'
import { isPicture } from './piece'

/** One channel's endless recording. An arriving frame is only noted: the card takes it later. */
export class ContinuousRecorder {
  private muxer?: Muxer
  private records: NewRecord[] = []
  private segmentBytes = 0
  private heardAt = 0
  /** The newest picture that has been recorded. */
  private last = { at: -Infinity, decodeAt: -Infinity, lengthMs: 1 }
  waitingBytes = 0

  constructor(
    private channel: Channel,
    private limits: CardLimits,
    private now: () => number
  ) {}

  /** Ends the recording when the source has gone silent, and takes it up at the next keyframe. */
  run() {
    if (this.now() - this.heardAt > this.limits.gapMs) this.pause()
    if (this.muxer && !this.muxer.stopped) return
    const { original } = this.channel
    const frames = original.from(this.last.at)
    const first = frames.findIndex(({ key, at }) => key && at > this.last.at)
    if (first === -1) return
    this.heardAt = this.now()
    this.segmentBytes = 0
    this.last.decodeAt = frames[first]!.decodeAt
    this.muxer = new Muxer({
      channel: this.channel,
      clipMs: this.limits.segmentMs,
      append: (record) => this.append(record),
      beforeFrame: (frame) => this.stopAtGap(frame),
    })
    this.muxer.start(frames.slice(first))
  }

  take() {
    this.waitingBytes = 0
    return this.records.splice(0)
  }

  pause() {
    this.muxer?.flush()
    this.stop()
  }

  /** Nothing from before this moment will be recorded any more. */
  skip() {
    this.pause()
    this.last.at = Math.max(this.last.at, this.channel.original.latest?.at ?? -Infinity)
  }

  private stopAtGap({ decodeAt }: VideoFrame | AudioFrame) {
    const { gapMs, segmentBytes } = this.limits
    if (decodeAt - this.last.decodeAt > gapMs || this.segmentBytes > segmentBytes) this.stop()
  }

  private stop() {
    this.muxer?.stop(this.last.at + this.last.lengthMs)
  }

  private append(record: NewRecord) {
    const { kind, at, decodeAt = at, data } = record
    if (kind === 'clip') this.segmentBytes = 0
    this.segmentBytes += data?.length ?? 0
    this.waitingBytes += data?.length ?? 0
    this.records.push(record)
    if (!isPicture(record)) return
    this.heardAt = this.now()
    const lengthMs = Math.max(1, decodeAt - this.last.decodeAt)
    this.last = { at: Math.max(at, this.last.at), decodeAt, lengthMs }
  }
}
