import { once } from 'node:events'
import { Emitter } from '@homecam/protocol'
import { flvNals } from '../media/access-units'
import { encoderOptions, FULL_SIZE } from '../media/encodings'
import { runFfmpeg, words, type Ffmpeg } from '../media/ffmpeg'
import { flvOutput, flvReader, type FlvPacket } from '../media/flv'
import { AAC_ENCODER, aacReader } from '../media/sound-converter'
import type { FeedSink, Source } from './feed'

/** Keeps both outputs above zero, where ffmpeg would otherwise shift each by its own amount. */
const SHARED_START = words('-output_ts_offset 10')

/** ffmpeg gives nothing before a keyframe. */
const FIRST_KEYFRAME_MS = 20_000

export const COPY_VIDEO = words('-c:v copy')
export const CONVERT_VIDEO = encoderOptions(FULL_SIZE)

export interface FfmpegInput {
  input: string[]
  /** The picture's stream specifier, and the output options that make H.264 of it. */
  video: { stream: string; options: string[] }
  /** The sound's stream specifier, if there is sound. */
  soundStream?: string
  /** A second encoding of the picture, which spares decoding the first to make SD. */
  substream?: PipedSubstream
  /** Writes what ffmpeg reads from its pipes. */
  supply?(ffmpeg: Ffmpeg): void
}

/** Reads an input until it ends or `signal` aborts. Returns ffmpeg's errors if it ended itself. */
export async function readWithFfmpeg(
  { input, video, soundStream, substream, supply }: FfmpegInput,
  sink: FeedSink,
  signal: AbortSignal
) {
  if (signal.aborted) return ''
  const output = (stream: string, options: string[], descriptor: number) => [
    ...['-map', stream, '-map_metadata', '-1', ...options],
    ...[...SHARED_START, ...flvOutput(descriptor)],
  ]
  const ffmpeg = runFfmpeg([
    ...input,
    ...output(video.stream, video.options, 1),
    ...(soundStream ? output(soundStream, AAC_ENCODER, 3) : []),
    ...(substream ? output(video.stream, substream.options, 5) : []),
  ])
  const readPictures = flvReader(picturesTo(sink))
  const readSound = aacReader((data, format, time) => sink.sound({ data, format, time }))
  ffmpeg.pipe(1).on('data', readPictures)
  ffmpeg.pipe(3).on('data', readSound)
  if (substream) ffmpeg.pipe(5).on('data', substream.reader(sink))
  signal.addEventListener('abort', () => void ffmpeg.stop())
  sink.allow(FIRST_KEYFRAME_MS)
  supply?.(ffmpeg)
  const errors = await ffmpeg.ended
  return signal.aborted ? '' : errors
}

/** The substream that a source's own ffmpeg writes. It outlives each run of that ffmpeg. */
export class PipedSubstream implements Source {
  private packets = new Emitter<FlvPacket>()

  constructor(
    readonly label: string,
    readonly options: string[]
  ) {}

  feed = async (sink: FeedSink, signal: AbortSignal) => {
    const stop = this.packets.on(picturesTo(sink))
    await once(signal, 'abort')
    stop()
  }

  reader(main: FeedSink) {
    return flvReader((packet) => {
      main.offerSubstream(this)
      this.packets.emit(packet)
    })
  }
}

function picturesTo(sink: FeedSink) {
  const nalsOf = flvNals()
  return (packet: FlvPacket) =>
    sink.picture({ codec: 'h264', nals: nalsOf(packet), time: packet.time })
}
