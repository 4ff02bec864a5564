import type { NewRecord, Unsubscribe } from '@homecam/protocol'
import type { Channel } from '../media/channel'
import type { AudioFrame, VideoFrame } from '../media/frames'
import { rotationOf } from '../media/rotation'
import { Interleaver } from './interleaver'
import { Timeline, type TimelineOutput } from './timeline'

/** Sound that starts a little before the first picture still covers it. */
const SOUND_OVERLAP_MS = 200
/** Two frames of sound that start this close together are the same one. */
const SAME_SOUND_MS = 10

export interface MuxerOptions extends Pick<TimelineOutput, 'addPoster' | 'clipMs'> {
  channel: Channel
  append(record: NewRecord): void
  /** Sees each frame before it is written, and may call `stop` to end the reel before it. */
  beforeFrame(frame: VideoFrame | AudioFrame): void
}

/** Turns a channel's picture and sound into a reel's records, until it is stopped. */
export class Muxer {
  stopped = false
  private timeline: Timeline
  private interleaver: Interleaver
  private subscriptions: Unsubscribe[] = []
  private lastDecodeAt = -Infinity
  private lastSoundAt = -Infinity

  constructor(private options: MuxerOptions) {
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
    this.add(frames, aac.from((frames[0]?.at ?? Infinity) - SOUND_OVERLAP_MS))
  }

  /** Before `start`, takes footage that is older than the buffer. What repeats is left out. */
  add(video: VideoFrame[], audio: AudioFrame[]) {
    const unseen = video.filter(({ decodeAt }) => decodeAt > this.lastDecodeAt)
    const unheard = audio.filter(({ at }) => at > this.lastSoundAt + SAME_SOUND_MS)
    this.lastDecodeAt = unseen.at(-1)?.decodeAt ?? this.lastDecodeAt
    this.lastSoundAt = unheard.at(-1)?.at ?? this.lastSoundAt
    this.interleaver.add(unseen, unheard)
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
