import { rtpReader } from '../source/rtsp/rtp'
import { FRAME_BYTES, FRAME_MS, isAudible, SILENCE, VOICE_RATE } from './g711'

const MAX_HELD_FRAMES = 15
/** More than this is worked off in the pauses between words. */
const SPARE_FRAMES = 1
/** How long a missing frame is waited for, once a later one has come. */
const REORDER_FRAMES = 2

/** Puts one connection's voice back in order. It holds only as much as the path has made late. */
export class VoiceBuffer {
  private held = new Map<number, Buffer>()
  private played = -Infinity
  private waited = 0
  private filler: Buffer = SILENCE

  readonly add = rtpReader(VOICE_RATE, ({ payload, time }) => {
    let index = Math.round(time / FRAME_MS)
    for (let end = FRAME_BYTES; end <= payload.length; end += FRAME_BYTES, index++) {
      if (index > this.played) this.held.set(index, payload.subarray(end - FRAME_BYTES, end))
      if (this.held.size > MAX_HELD_FRAMES) this.takeOldest()
    }
  })

  /** The next 20 ms. A gap is bridged by one repeat, and then by silence. */
  next() {
    const isDue = this.played === -Infinity || this.held.has(this.played + 1)
    if (this.held.size === 0 || (!isDue && this.waited++ < REORDER_FRAMES)) {
      const { filler } = this
      this.filler = SILENCE
      return filler
    }
    let frame = this.takeOldest()
    while (this.held.size > SPARE_FRAMES && !isAudible(frame)) frame = this.takeOldest()
    this.waited = 0
    this.filler = frame
    return frame
  }

  private takeOldest() {
    this.played = Math.min(...this.held.keys())
    const frame = this.held.get(this.played)!
    this.held.delete(this.played)
    return frame
  }
}
