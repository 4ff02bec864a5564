import { buffer as readAll } from 'node:stream/consumers'
import { rotatedSize, type Rotation } from '@homecam/protocol'
import pLimit from 'p-limit'
import type { Channel } from './channel'
import { toBt601, type Size } from './encodings'
import { lastLine, runFfmpeg, words } from './ffmpeg'
import type { VideoFrame } from './frames'
import { ivfFrame, ivfHeader, ivfInput } from './ivf'
import { rotationOf, turnFilters } from './rotation'

const TIMEOUT_MS = 30_000
const EXACT_SCALING = 'bicubic+accurate_rnd+full_chroma_int'
const JPEG =
  '-fps_mode passthrough -frames:v 1 -c:v mjpeg -q:v 2 -threads 1 -bitexact -f image2pipe'
const inTurn = pLimit(2)

export interface Still extends Size {
  jpeg: Buffer
  /** The time of the frame that it shows. */
  at: number
  /** A small copy, if one was asked for. */
  poster?: Buffer
}

export interface StillSource extends Pick<Channel, 'rotation'> {
  original: Pick<Channel['original'], 'from'>
}

export interface StillOptions {
  maxWidth?: number
  posterWidth?: number
}

/** The frame on screen at `at`, or the nearest that the buffer has, upright. Rejects if none. */
export async function renderJpeg(
  channel: StillSource,
  at: number,
  { maxWidth = Infinity, posterWidth }: StillOptions = {}
): Promise<Still> {
  const frames = channel.original.from(at)
  if (frames.length === 0) throw new Error('The source has given no picture yet')
  const shown = frames.reduce((best, frame) =>
    frame.at <= at && frame.at > best.at ? frame : best
  )
  const needed = frames.slice(0, frames.indexOf(shown) + 1)
  const rotation = rotationOf(channel, shown.format)
  const full = rotatedSize(shown.format, rotation)
  const width = Math.min(full.width, Math.floor(maxWidth))
  const height = Math.round((full.height * width) / full.width)
  const pictures = await inTurn(encodeLast, needed, rotation, { width, height }, posterWidth)
  return { ...pictures, at: shown.at, width, height }
}

async function encodeLast(
  frames: VideoFrame[],
  rotation: Rotation,
  { width, height }: Size,
  posterWidth?: number
) {
  const timeOf = (frame: VideoFrame) => Math.round(frame.at - frames[0]!.decodeAt)
  const filters = [
    `select=gte(pts\\,${timeOf(frames.at(-1)!)})`,
    ...turnFilters(rotation),
    // A JPEG is always full-range BT.601, whatever the stream is.
    `scale=${width}:${height}:flags=${EXACT_SCALING}:out_range=pc${toBt601(frames[0]!.format)}`,
    'setsar=1,format=yuvj420p',
  ]
  const outputs = posterWidth
    ? `,split[full][copy];[copy]scale=min(iw\\,${posterWidth}):-1:flags=area[poster]
      -map [full] ${JPEG} pipe:1 -map [poster] ${JPEG} pipe:3`
    : ` ${JPEG} pipe:1`
  const ffmpeg = runFfmpeg([
    ...ivfInput('h264'),
    ...words(`-filter_complex_threads 1 -filter_complex ${filters.join()}${outputs}`),
  ])
  const timeout = setTimeout(() => void ffmpeg.stop(), TIMEOUT_MS)
  try {
    ffmpeg.pipe(0).write(ivfHeader('h264'))
    for (const frame of frames) ffmpeg.pipe(0).write(ivfFrame(frame, timeOf(frame)))
    ffmpeg.pipe(0).end()
    const [jpeg, poster] = await Promise.all([readAll(ffmpeg.pipe(1)), readAll(ffmpeg.pipe(3))])
    if (jpeg.length > 0) return { jpeg, poster: poster.length > 0 ? poster : undefined }
    throw new Error(`The picture could not be decoded: ${lastLine(await ffmpeg.ended)}`)
  } finally {
    clearTimeout(timeout)
  }
}
