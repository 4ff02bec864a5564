import { Emitter, type Rendition } from '@homecam/protocol'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import type { VideoFrame } from '../media/frames'
import type { WarmBuffer } from '../media/warm-buffer'

/** A buffer whose last frame is older holds the past, which must not pass for live. */
const STALE_MS = 1500
const BITRATE_WINDOW_MS = 4000

interface Tap {
  rendition: Rendition
  buffer: WarmBuffer<VideoFrame>
  close(): void
}

export interface FrameSink {
  restart(frames: VideoFrame[]): void
  send(frame: VideoFrame): void
}

/** Picks one viewer's frames from a channel: a start from the buffer, then switches at keyframes. */
export class VideoFeed {
  /** Fires as the first frames are passed on, with how many of them precede the live one. */
  readonly started = new Emitter<number>()
  private current?: Tap
  private next?: Tap

  constructor(
    private channel: Channel,
    private sink: FrameSink
  ) {}

  get rendition() {
    return this.current?.rendition ?? null
  }

  get format() {
    return this.current?.buffer.latest?.format
  }

  /** Nothing has come from the source, or nothing for a while. */
  get isStarved() {
    return !this.current || !isFresh(this.current.buffer)
  }

  hasFresh(rendition: Rendition) {
    const lease = this.channel.video(rendition)
    lease.release()
    return isFresh(lease.buffer)
  }

  /** Starts from the first of these that is fresh. If none is, a later switch makes the start. */
  start(choices: Rendition[]) {
    this.close()
    for (const rendition of choices) {
      const tap = this.open(rendition)
      if (!isFresh(tap.buffer)) {
        tap.close()
        continue
      }
      this.current = tap
      const frames = tap.buffer.from(Infinity)
      this.sink.restart(frames)
      return this.started.emit(frames.length - 1)
    }
    this.sink.restart([])
  }

  /** Takes effect at that rendition's next keyframe, so the picture neither rewinds nor stops. */
  switchTo(rendition: Rendition) {
    if (rendition === (this.next ?? this.current)?.rendition) return
    this.next?.close()
    this.next = rendition === this.rendition ? undefined : this.open(rendition)
    if (this.next && this.next.buffer === this.current?.buffer) this.promote()
  }

  bitsPerSecond(rendition: Rendition) {
    const lease = this.channel.video(rendition)
    const frames = lease.buffer.from(cameraNow() - BITRATE_WINDOW_MS)
    lease.release()
    const bytes = frames.reduce((sum, frame) => sum + frame.data.length, 0)
    const ms = (frames.at(-1)?.at ?? 0) - (frames[0]?.at ?? 0)
    return (bytes * 8000) / Math.max(ms, BITRATE_WINDOW_MS)
  }

  close() {
    this.current?.close()
    this.next?.close()
    this.current = this.next = undefined
  }

  private open(rendition: Rendition) {
    const lease = this.channel.video(rendition)
    const unsubscribe = lease.buffer.arrivals.on((frame) => {
      const wouldRewind = () => !isFresh(tap.buffer) && !this.isStarved
      if (tap === this.next && frame.key && !wouldRewind()) this.promote()
      if (tap === this.current) this.sink.send(frame)
    })
    const tap: Tap = {
      rendition,
      buffer: lease.buffer,
      close() {
        unsubscribe()
        lease.release()
      },
    }
    return tap
  }

  private promote() {
    const previous = this.current
    previous?.close()
    this.current = this.next
    this.next = undefined
    if (!previous) this.started.emit(0)
  }
}

function isFresh({ latest }: WarmBuffer<VideoFrame>) {
  return cameraNow() - (latest?.at ?? 0) <= STALE_MS
}
