import type { AudioFrame, VideoFrame } from '../media/frames'

/** How long one stream waits for the other, which can pass through a converter or fall silent. */
const MAX_WAIT_MS = 1500

export interface InterleaverOutput {
  expectsSound(): boolean
  video(frame: VideoFrame): void
  audio(frame: AudioFrame): void
}

/** Merges picture and sound by time, so that a reel can be cut anywhere and have both. */
export class Interleaver {
  private video: VideoFrame[] = []
  private audio: AudioFrame[] = []

  constructor(private output: InterleaverOutput) {}

  add(video: VideoFrame[], audio: AudioFrame[]) {
    this.video.push(...video)
    this.audio.push(...audio)
    while (this.nextIsKnown()) this.emitNext()
  }

  flush() {
    while (this.video.length + this.audio.length > 0) this.emitNext()
  }

  private nextIsKnown() {
    if (this.video.length > 0 && (this.audio.length > 0 || !this.output.expectsSound())) return true
    return span(this.video) > MAX_WAIT_MS || span(this.audio) > MAX_WAIT_MS
  }

  private emitNext() {
    const videoAt = this.video[0]?.decodeAt ?? Infinity
    const audioAt = this.audio[0]?.decodeAt ?? Infinity
    if (videoAt <= audioAt) this.output.video(this.video.shift()!)
    else this.output.audio(this.audio.shift()!)
  }
}

function span(frames: { decodeAt: number }[]) {
  return frames.length > 0 ? frames.at(-1)!.decodeAt - frames[0]!.decodeAt : 0
}
