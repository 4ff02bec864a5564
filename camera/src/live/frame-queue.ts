import type { VideoFrame } from '../media/frames'

const MAX_WAIT_MS = 1000
const LATE_MS = 300

export interface QueuedFrame {
  frame: VideoFrame
  /** Its time for the viewer. Replayed frames are squeezed together, to be shown at once. */
  showAt: number
  replayed: boolean
  queuedAt: number
}

/** One viewer's unsent frames. A viewer that falls behind skips to a keyframe, and holds no more. */
export class FrameQueue {
  private frames: QueuedFrame[] = []
  private skipping = false

  get isEmpty() {
    return this.frames.length === 0
  }

  isLate(now: number) {
    return this.skipping || this.waitMs(now) > LATE_MS
  }

  replace(frames: VideoFrame[], now: number) {
    const endAt = frames.at(-1)?.at ?? now
    this.skipping = false
    this.frames = frames.map((frame, index) => ({
      frame,
      showAt: endAt - (frames.length - 1 - index),
      replayed: index < frames.length - 1,
      queuedAt: now,
    }))
  }

  add(frame: VideoFrame, now: number) {
    if (this.waitMs(now) > (frame.key ? LATE_MS : MAX_WAIT_MS)) {
      this.frames = []
      this.skipping = true
    }
    if (frame.key) this.skipping = false
    if (!this.skipping)
      this.frames.push({ frame, showAt: frame.at, replayed: false, queuedAt: now })
  }

  take() {
    return this.frames.shift()
  }

  private waitMs(now: number) {
    return now - (this.frames[0]?.queuedAt ?? now)
  }
}
