import { AAC_FRAME_SAMPLES, silentAacFrame, type NewRecord } from '@homecam/protocol'
import type { AudioFormat, AudioFrame } from '../media/frames'

/** Smaller slips than this are the jitter of timestamps, and are left alone. */
const MAX_SLIP_MS = 40

/**
 * Players run sound frames back to back, whatever their times say. So a gap is filled with
 * silence and a surplus is dropped, which keeps the sound in step with the picture.
 */
export class SoundTrack {
  private format: AudioFormat
  private frameMs: number
  private nextAt: number
  private started = false

  constructor(
    first: AudioFrame,
    clipAt: number,
    private append: (record: NewRecord) => void
  ) {
    const { sampleRate, channels, config } = first.format
    this.format = first.format
    this.frameMs = (AAC_FRAME_SAMPLES * 1000) / sampleRate
    this.nextAt = first.at - Math.ceil((first.at - clipAt) / this.frameMs) * this.frameMs
    append({ kind: 'sound', at: this.nextAt, shape: [sampleRate, channels], data: config })
  }

  accepts(format: AudioFormat) {
    return format.config.equals(this.format.config)
  }

  add({ at, data }: AudioFrame) {
    const slip = at - this.nextAt
    const tolerance = this.started ? Math.max(MAX_SLIP_MS, this.frameMs / 2) : this.frameMs / 2
    if (slip < -tolerance) return
    const missing = slip > tolerance ? Math.round(slip / this.frameMs) : 0
    const silence = silentAacFrame(this.format.channels)
    for (let count = 0; count < missing; count++) this.write(silence)
    this.write(data)
  }

  private write(data: Uint8Array) {
    this.append({ kind: 'audio', at: this.nextAt, data })
    this.nextAt += this.frameMs
    this.started = true
  }
}
