import type { Logger } from 'pino'
import { FULL_SIZE, type Encoding } from './encodings'
import { lastLine } from './ffmpeg'
import type { CodedFormat, CodedFrame, VideoFrame } from './frames'
import type { OnPicture } from './picture'
import { VideoConverter } from './video-converter'
import { WarmBuffer, type BufferBounds } from './warm-buffer'

const RATE_WINDOW_FRAMES = 60
const MIN_RATE_FRAMES = 3
const RATE_TOLERANCE = 1.3

type Input = Pick<WarmBuffer<CodedFrame>, 'from'>

/**
 * A buffer that follows another stream, as it is or converted. What it follows, and how, may
 * change with any frame. The buffer still changes format only at a keyframe, and never goes back.
 */
export class VideoStream {
  readonly buffer: WarmBuffer<VideoFrame>
  /** From the next frame on, a conversion also gives pictures of its input to this. */
  onPicture?: OnPicture
  private following?: { format: CodedFormat; filter?: string; onPicture?: OnPicture }
  private converter?: VideoConverter
  private converterRate = 0
  private converterFailed = false
  private lastFailure?: string
  private recentTimes: number[] = []
  private last?: VideoFrame
  private awaitingKey = true
  /** Where the next converter takes over, when only the encoding has changed. */
  private resumeAt?: number
  /** No conversion is wanted any more, but the input can take over only at a keyframe. */
  private bridging = false

  constructor(
    bounds: BufferBounds,
    private log: Logger
  ) {
    this.buffer = new WarmBuffer(bounds)
  }

  get isConverting() {
    return this.following?.filter !== undefined
  }

  /** `frame` is the newest of `input`. Without an encoding it must be usable as it is. */
  take(frame: CodedFrame, input: Input, wanted?: Encoding) {
    if (frame.format !== this.following?.format) void this.stop()
    this.bridging = !wanted && this.isConverting && !this.converterFailed
    const encoding = this.bridging ? FULL_SIZE : wanted
    const { following } = this
    const onPicture = encoding && this.onPicture
    if (following && (encoding?.filter !== following.filter || onPicture !== following.onPicture)) {
      void this.stopConverter()
      this.resumeAt = this.last && this.last.decodeAt + 1
    }
    this.following = { format: frame.format, filter: encoding?.filter, onPicture }
    if (!encoding) return this.append(frame as VideoFrame)
    this.recentTimes = [...this.recentTimes.slice(1 - RATE_WINDOW_FRAMES), frame.at]
    if (frame.key && (this.converterFailed || this.rateHasChanged())) void this.stopConverter()
    if (this.converter) this.converter.write(frame)
    else this.startConverter(frame, input, encoding)
  }

  stop() {
    this.following = this.resumeAt = undefined
    this.recentTimes = []
    return this.stopConverter()
  }

  private async stopConverter() {
    const converter = this.converter
    this.converter = undefined
    this.converterFailed = false
    this.awaitingKey = true
    await converter?.ffmpeg.stop()
  }

  private startConverter(frame: CodedFrame, input: Input, encoding: Encoding) {
    const backlog = input
      .from(this.resumeAt ?? Infinity)
      .filter(({ format }) => format === frame.format)
    const ownTimes = this.recentTimes.length >= MIN_RATE_FRAMES
    const times = ownTimes ? this.recentTimes : backlog.map(({ at }) => at)
    if (times.length < MIN_RATE_FRAMES || !backlog[0]) return
    this.converterRate = frameRate(times)
    const newestShown = backlog.findLast(({ at }) => at <= frame.decodeAt) ?? backlog[0]
    const converter = new VideoConverter({
      encoding,
      backlog,
      from: this.resumeAt ?? Math.max(newestShown.at, (this.last?.decodeAt ?? 0) + 1),
      framesPerSecond: this.converterRate,
      onFrame: (converted) => this.takeConverted(converted, input),
      onPicture: this.onPicture,
    })
    this.resumeAt = undefined
    this.converter = converter
    void converter.ffmpeg.ended.then((errors) => {
      if (converter !== this.converter) return
      this.converterFailed = true
      if (errors && !this.lastFailure) this.log.warn(`Converting video failed: ${lastLine(errors)}`)
      this.lastFailure = errors
    })
  }

  private takeConverted(frame: VideoFrame, input: Input) {
    if (!this.converter) return
    const unconverted = this.bridging ? input.from(frame.at) : []
    if (unconverted[0]?.at !== frame.at) return this.append(frame)
    void this.stop()
    for (const each of unconverted) this.append(each as VideoFrame)
    this.following = { format: unconverted.at(-1)!.format }
  }

  /** Cameras slow down at night, and the encoder's bits for each frame must follow. */
  private rateHasChanged() {
    if (this.recentTimes.length < RATE_WINDOW_FRAMES) return false
    const ratio = frameRate(this.recentTimes) / this.converterRate
    return Math.max(ratio, 1 / ratio) > RATE_TOLERANCE
  }

  private append(frame: VideoFrame) {
    const earliest = (this.last?.decodeAt ?? 0) + 1
    if (this.awaitingKey && !frame.key) return
    this.awaitingKey = false
    const decodeAt = Math.max(frame.decodeAt, earliest)
    const late = decodeAt > frame.decodeAt
    this.last = late ? { ...frame, decodeAt, at: Math.max(frame.at, decodeAt) } : frame
    this.buffer.push(this.last)
  }
}

function frameRate(times: number[]) {
  const sorted = times.toSorted((a, b) => a - b)
  const gaps = sorted.slice(1).map((time, index) => time - sorted[index]!)
  const median = gaps.sort((a, b) => a - b)[(gaps.length - 1) >> 1]!
  return Math.min(Math.max(Math.round(1000 / median), 1), 60)
}
