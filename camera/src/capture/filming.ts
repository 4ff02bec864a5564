import type { NewRecord, Unsubscribe } from '@homecam/protocol'
import type { Channel } from '../media/channel'
import type { AudioFrame, VideoFrame } from '../media/frames'
import { rotationOf } from '../media/rotation'
import { Interleaver } from './interleaver'
import { Timeline, type TimelineOutput } from './timeline'

/** Sound that starts a little before the first picture still covers it. */
const SOUND_OVERLAP_MS = 200

export interface FilmingOptions extends Pick<TimelineOutput, 'addPoster' | 'clipMs'> {
  channel: Channel
  append(record: NewRecord): void
  /** Sees each frame before it is written, and may call `stop` to end the reel before it. */
  beforeFrame(frame: VideoFrame | AudioFrame): void
}

/** Turns a channel's picture and sound into a reel's records, until it is stopped. */
export class Filming {
  stopped = false
  private timeline: Timeline
  private interleaver: Interleaver
  private subscriptions: Unsubscribe[] = []

  constructor(private options: FilmingOptions) {
    const { channel } = options
    this.timeline = new Timeline({
      ...options,
      rotationOf: (format) => rotationOf(channel, format),
    })
    this.interleaver = new Interleaver({
      expectsSound: () => channel.status.hasSound,
      video: (frame) => this.admits(frame) && this.timeline.addVideo(frame),
      audio: (frame) => this.admits(frame) && this.timeline.addAudio(frame),
    })
  }

  /**
   * `frames` run from a keyframe to the newest in the channel's buffer. A call from a listener of
   * that buffer would get the newest twice.
   */
  start(frames: VideoFrame[]) {
    const { original, aac } = this.options.channel
    this.subscriptions = [
      original.arrivals.on((frame) => this.interleaver.add([frame], [])),
      aac.arrivals.on((frame) => this.interleaver.add([], [frame])),
    ]
    this.interleaver.add(frames, aac.from(frames[0]!.at - SOUND_OVERLAP_MS))
  }

  /** Writes the frames that still wait for the other stream. */
  flush() {
    this.interleaver.flush()
  }

  stop(at: number) {
    if (this.stopped) return
    this.stopped = true
    for (const unsubscribe of this.subscriptions) unsubscribe()
    this.timeline.end(at)
  }

  private admits(frame: VideoFrame | AudioFrame) {
    if (!this.stopped) this.options.beforeFrame(frame)
    return !this.stopped
  }
}
