import { rotatedSize, type Rotation } from '@homecam/protocol'
import type { Logger } from 'pino'
import { lastLine, runFfmpeg, words, type Ffmpeg } from '../media/ffmpeg'
import type { VideoFormat, VideoFrame } from '../media/frames'
import { ivfFrame, ivfHeader, ivfInput } from '../media/ivf'
import { recordReader } from '../media/records'
import { turnFilters } from '../media/rotation'
import { pictureSize, type Picture } from './picture'

const MIN_GAP_SECONDS = 0.115
const MAX_QUEUED_BYTES = 200_000

interface Run {
  ffmpeg: Ffmpeg
  format: VideoFormat
  rotation: Rotation
  origin: number
}

/** Turns H.264 into up to eight pictures a second. It starts, and starts anew, at a keyframe. */
export class PictureDecoder {
  private run?: Run
  private newestAt = 0
  private isSkipping = false
  private hasWarned = false

  constructor(
    private onPicture: (picture: Picture) => void,
    private log: Logger
  ) {}

  write(frame: VideoFrame, rotation: Rotation) {
    if (frame.format !== this.run?.format || rotation !== this.run.rotation) void this.stop()
    if (frame.key) this.run ??= this.start(frame, rotation)
    if (!this.run) return
    const input = this.run.ffmpeg.pipe(0)
    this.isSkipping = input.writableLength > MAX_QUEUED_BYTES || (this.isSkipping && !frame.key)
    if (this.isSkipping) return
    this.newestAt = frame.at
    input.write(ivfFrame(frame, Math.round(frame.at - this.run.origin)))
  }

  async stop() {
    const { run } = this
    this.run = undefined
    await run?.ffmpeg.stop()
  }

  private start({ format, at }: VideoFrame, rotation: Rotation): Run {
    const size = pictureSize(rotatedSize(format, rotation))
    const filters = [
      `select=isnan(prev_selected_t)+gte(t-prev_selected_t\\,${MIN_GAP_SECONDS})`,
      ...turnFilters(rotation),
      `scale=${size.width}:${size.height}:flags=bilinear`,
    ]
    const ffmpeg = runFfmpeg([
      ...words('-threads 1'),
      ...ivfInput('h264'),
      ...words(`-vf ${filters.join()} -fps_mode passthrough -enc_time_base:v 1:1000 -threads 1
        -pix_fmt rgb24 -f rawvideo -flush_packets 1 pipe:1`),
    ])
    const read = recordReader(
      () => size.width * size.height * 3,
      (rgb) => this.onPicture({ ...size, rgb, at: this.newestAt })
    )
    ffmpeg.pipe(1).on('data', read)
    ffmpeg.pipe(0).write(ivfHeader('h264'))
    void ffmpeg.ended.then((errors) => {
      if (ffmpeg !== this.run?.ffmpeg) return
      this.run = undefined
      if (!this.hasWarned) this.log.warn(`Decoding for detection failed: ${lastLine(errors)}`)
      this.hasWarned = true
    })
    return { ffmpeg, format, rotation, origin: at }
  }
}
