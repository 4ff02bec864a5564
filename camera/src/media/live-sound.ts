import type { AudioFrame } from './frames'
import { SoundConverter } from './sound-converter'
import type { WarmBuffer } from './warm-buffer'

const HALF_A_PACKET_MS = 10

/** Lowers the live sound while a voice plays beside the microphone. */
export interface Ducker {
  /** Takes a time on the camera's clock. */
  lowerUntil(at: number): void
  release(): void
}

/**
 * Makes the live Opus. A running ffmpeg cannot be told a new volume, so during a talk a second one
 * makes a lowered copy, and each packet comes from one or the other.
 */
export class LiveSound {
  private full = new SoundConverter('opus', (frame) => this.take(frame, false))
  private lowered = new SoundConverter('loweredOpus', (frame) => this.take(frame, true))
  private talk?: { lowerUntil: number; hasCopy: boolean }

  constructor(private buffer: WarmBuffer<AudioFrame>) {}

  write(frame: AudioFrame) {
    this.full.write(frame)
    if (this.talk) this.lowered.write(frame)
  }

  ducker(): Ducker {
    const talk = { lowerUntil: 0, hasCopy: false }
    this.talk = talk
    return {
      lowerUntil: (at) => (talk.lowerUntil = at),
      release: () => {
        this.talk = undefined
        void this.lowered.stop()
      },
    }
  }

  async stop() {
    await Promise.all([this.full.stop(), this.lowered.stop()])
  }

  private take(frame: AudioFrame, isLowered: boolean) {
    const { talk } = this
    if (talk && isLowered) talk.hasCopy = true
    const wantsLowered = talk !== undefined && talk.hasCopy && frame.at < talk.lowerUntil
    const isNew = frame.at > (this.buffer.latest?.at ?? -Infinity) + HALF_A_PACKET_MS
    if (isLowered === wantsLowered && isNew) this.buffer.push(frame)
  }
}
