import { Emitter } from '@homecam/protocol'
import type { Frame } from './frames'

export interface BufferBounds {
  /** The buffer reaches back to the last keyframe at least this old. */
  keepMs: number
  maxBytes: number
}

/** The last seconds of one encoded stream. It always starts at a keyframe. */
export class WarmBuffer<F extends Frame<unknown>> {
  /** Every frame as it arrives, also one that the bounds do not let the buffer keep. */
  readonly arrivals = new Emitter<F>()
  private groups: F[][] = []
  private bytes = 0

  constructor(private bounds: BufferBounds) {}

  get latest(): F | undefined {
    return this.groups.at(-1)?.at(-1)
  }

  get oldest(): F | undefined {
    return this.groups[0]?.[0]
  }

  push(frame: F) {
    if (frame.key) this.groups.push([])
    const group = this.groups.at(-1)
    if (group) {
      group.push(frame)
      this.bytes += frame.data.length
      this.evict(frame.decodeAt - this.bounds.keepMs)
    }
    this.arrivals.emit(frame)
  }

  /** All frames from the last keyframe at or before `at`, or else from the oldest one. */
  from(at: number): F[] {
    const start = this.groups.findLastIndex((group) => group[0]!.at <= at)
    return this.groups.slice(Math.max(start, 0)).flat()
  }

  clear() {
    this.groups = []
    this.bytes = 0
  }

  private evict(horizon: number) {
    while (this.bytes > this.bounds.maxBytes || (this.groups[1]?.[0]?.at ?? Infinity) <= horizon) {
      for (const frame of this.groups.shift()!) this.bytes -= frame.data.length
    }
  }
}
