import type { Logger } from 'pino'
import { lastLine, runFfmpeg, words, type Ffmpeg } from './ffmpeg'
import type { VideoFormat, VideoFrame } from './frames'
import { ivfFrame, ivfHeader, ivfInput } from './ivf'
import { PICTURE_FILTER, pictureOutput, pictureReader, type OnPicture } from './picture'

const MAX_QUEUED_BYTES = 200_000

interface Run {
  ffmpeg: Ffmpeg
  format: VideoFormat
  origin: number
}

/** Makes pictures of H.264 that nothing else decodes. It starts, and starts anew, at a keyframe. */
export class PictureDecoder {
  private run?: Run
  private newestAt = 0
  private isSkipping = false
  private hasWarned = false

  constructor(
    private onPicture: OnPicture,
    private log: Logger
  ) {}

  write(frame: VideoFrame) {
    if (frame.format !== this.run?.format) void this.stop()
    if (frame.key) this.run ??= this.start(frame)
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

  private start({ format, at }: VideoFrame): Run {
    const ffmpeg = runFfmpeg([
      ...words('-threads 1'),
      ...ivfInput('h264'),
      ...['-vf', PICTURE_FILTER, ...pictureOutput(1)],
    ])
    const read = pictureReader((picture) => this.onPicture({ ...picture, at: this.newestAt }))
    ffmpeg.pipe(1).on('data', read)
    ffmpeg.pipe(0).write(ivfHeader('h264'))
    void ffmpeg.ended.then((errors) => {
      if (ffmpeg !== this.run?.ffmpeg) return
      this.run = undefined
      if (!this.hasWarned) this.log.warn(`Decoding for detection failed: ${lastLine(errors)}`)
      this.hasWarned = true
    })
    return { ffmpeg, format, origin: at }
  }
}
