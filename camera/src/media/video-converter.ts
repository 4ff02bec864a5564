import { AccessUnitReader, flvNals } from './access-units'
import { encoderOptions, encoderOptionsWithCopy, type Encoding } from './encodings'
import { runFfmpeg, words, type Ffmpeg } from './ffmpeg'
import { flvOutput, flvReader } from './flv'
import type { CodedFrame, VideoFormat, VideoFrame } from './frames'
import { ivfFrame, ivfHeader, ivfInput, ivfReader } from './ivf'
import { PICTURE_FILTER, pictureOutput, pictureReader, type OnPicture } from './picture'

const MAX_BEHIND_SECONDS = 3
const MAX_QUEUED_BYTES = 32_000_000
/** Keeps the times of frames that are shown before the first keyframe above zero. */
const TIME_MARGIN_MS = 1000

export interface Conversion {
  encoding: Encoding
  /** The stream so far, from a keyframe. */
  backlog: CodedFrame[]
  /** Frames before this are decoded and not encoded. */
  from: number
  framesPerSecond: number
  onFrame(frame: VideoFrame): void
  /** Gets small pictures of the frames, as they are before encoding. */
  onPicture?: OnPicture
}

/** One ffmpeg that re-encodes one format. Each frame keeps the `at` of the frame that it shows. */
export class VideoConverter {
  readonly ffmpeg: Ffmpeg
  private origin: number
  /** The times of the frames that have gone in and not yet come out. */
  private unfinished: number[] = []
  private maxUnfinished: number
  private skipping = false

  constructor({ encoding, backlog, from, framesPerSecond, onFrame, onPicture }: Conversion) {
    const { at, format } = backlog[0]!
    this.origin = at - TIME_MARGIN_MS
    this.maxUnfinished = Math.max(framesPerSecond, 10) * MAX_BEHIND_SECONDS
    const filter = `select=gte(pts\\,${from - this.origin}),${encoding.filter}`
    const selecting = { ...encoding, filter }
    this.ffmpeg = runFfmpeg([
      // Each frame thread holds one frame back, which only H.265 is slow enough to be worth.
      ...words(`-threads ${format.codec === 'hevc' ? 2 : 1}`),
      ...ivfInput(format.codec),
      ...(onPicture
        ? encoderOptionsWithCopy(selecting, PICTURE_FILTER)
        : encoderOptions(selecting)),
      // Without this, x264 takes the millisecond time base for the frame rate, and starves frames.
      ...(encoding.codec === 'h264' ? ['-x264-params', `fps=${framesPerSecond}`] : []),
      ...(encoding.codec === 'h264' ? flvOutput(1) : words('-f ivf -flush_packets 1 pipe:1')),
      ...(onPicture ? ['-map', '[copy]', ...pictureOutput(3)] : []),
    ])
    const mirrored = encoding.mirrors || format.mirrored
    let shownAt = from
    this.ffmpeg.pipe(3).on(
      'data',
      pictureReader((picture) => onPicture?.({ ...picture, at: shownAt }, mirrored))
    )
    const read = encoding.codec === 'h264' ? h264Reader : vp8Reader
    this.ffmpeg.pipe(1).on(
      'data',
      read((picture, time) => {
        shownAt = this.origin + time
        this.unfinished = this.unfinished.filter((other) => other > shownAt)
        if (mirrored) picture.format.mirrored = true
        onFrame({ ...picture, at: shownAt, decodeAt: shownAt })
      })
    )
    this.ffmpeg.pipe(0).write(ivfHeader(format.codec))
    for (const frame of backlog) this.ffmpeg.pipe(0).write(ivfFrame(frame, frame.at - this.origin))
  }

  /** When ffmpeg falls behind, the rest of a keyframe interval is left out, so no delay builds. */
  write(frame: CodedFrame) {
    const input = this.ffmpeg.pipe(0)
    const behind = this.unfinished.length >= this.maxUnfinished
    this.skipping = frame.key ? input.writableLength > MAX_QUEUED_BYTES : this.skipping || behind
    if (this.skipping) return
    this.unfinished = [...this.unfinished.slice(-this.maxUnfinished), frame.at]
    input.write(ivfFrame(frame, frame.at - this.origin))
  }
}

type OnEncoded = (picture: Pick<VideoFrame, 'key' | 'data' | 'format'>, time: number) => void

function h264Reader(onEncoded: OnEncoded) {
  const units = new AccessUnitReader('h264')
  const nalsOf = flvNals()
  return flvReader((packet) => {
    const unit = units.read(nalsOf(packet))
    if (!unit) return
    onEncoded({ key: unit.key, data: unit.data, format: unit.format as VideoFormat }, packet.time)
  })
}

function vp8Reader(onEncoded: OnEncoded) {
  let format: VideoFormat | undefined
  return ivfReader((data, time) => {
    format ??= {
      codec: 'vp8',
      width: data.readUInt16LE(6) & 0x3fff,
      height: data.readUInt16LE(8) & 0x3fff,
      avcC: Buffer.alloc(0),
      parameterSets: [],
    }
    onEncoded({ key: (data[0]! & 1) === 0, data, format }, time)
  })
}
