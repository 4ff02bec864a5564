const WINDOW_MS = 1500
const STEP_ABOVE_MS = 200
const SLEW = 0.01
const SLEW_WINDOWS = 6
const JUMP_BACK_MS = 200
const MAX_REORDER_MS = 3000
const MAX_REORDER_DEPTH = 16

/**
 * Maps a stream's timestamps to the camera's clock, by the arrivals that were least delayed.
 * It follows a slow or fast source clock gently, and a jump at once.
 */
export class Anchor {
  /** Add this to a timestamp. It never puts a frame after its own arrival. */
  offset = 0
  private isSet = false
  private lastTime = -Infinity
  private windowStart = -Infinity
  private leastOffset = Infinity
  private earlierLeastOffsets: number[] = []
  private owed = 0

  observe(time: number, arrival: number) {
    const offset = arrival - time
    const elapsed = time - this.lastTime
    this.lastTime = time
    if (elapsed < -JUMP_BACK_MS || !this.isSet) {
      this.isSet = true
      this.offset = offset
      this.earlierLeastOffsets = []
      return this.startWindow(arrival, offset, 0)
    }
    const slew = Math.min(this.owed, Math.max(elapsed, 0) * SLEW)
    this.owed = offset < this.offset ? 0 : this.owed - slew
    this.offset = Math.min(this.offset + slew, offset)
    this.leastOffset = Math.min(this.leastOffset, offset)
    if (arrival - this.windowStart < WINDOW_MS) return
    if (this.leastOffset - this.offset > STEP_ABOVE_MS) {
      this.offset = this.leastOffset
      this.earlierLeastOffsets = []
    }
    const recent = [...this.earlierLeastOffsets.slice(1 - SLEW_WINDOWS), this.leastOffset]
    this.earlierLeastOffsets = recent
    this.startWindow(arrival, offset, Math.max(Math.min(...recent) - this.offset, 0))
  }

  /** The next arrival sets the offset afresh. */
  restart() {
    this.isSet = false
  }

  private startWindow(arrival: number, offset: number, owed: number) {
    this.windowStart = arrival
    this.leastOffset = offset
    this.owed = owed
  }
}

interface Reorderable {
  time: number
  mayBeReordered: boolean
  sps?: { reorderDepth: number }
}

/** Works out when frames are decoded from when they are shown, which is all that RTP says. */
export class DecodeOrder {
  /** False for the first few frames, whose decoding times are made up. */
  steady = false
  private waiting: number[] = []
  private last = -Infinity

  /** `depth` is how many frames are sent ahead of their turn. */
  constructor(public depth = 0) {}

  /** A stream that declares B-frames is believed, since its first one may come much later. */
  static learnedFrom(frames: Reorderable[]) {
    const trial = new DecodeOrder(frames.at(-1)?.sps?.reorderDepth)
    for (const frame of frames) trial.next(frame)
    return new DecodeOrder(trial.depth)
  }

  next({ time, mayBeReordered }: Reorderable) {
    if (time < this.last && !(mayBeReordered && this.last - time < MAX_REORDER_MS)) {
      this.waiting = []
    } else if (time < this.last) {
      this.depth = Math.min(this.depth + 1, MAX_REORDER_DEPTH)
    }
    this.waiting.push(time)
    this.waiting.sort((a, b) => a - b)
    const missing = this.depth + 1 - this.waiting.length
    this.steady = missing <= 0
    this.last = this.steady ? this.waiting.shift()! : this.waiting[0]! - missing
    return this.last
  }
}
