import { execFile } from 'node:child_process'
import { stat } from 'node:fs/promises'
import { resolve } from 'node:path'
import { promisify } from 'node:util'
import { UserError } from '@homecam/protocol'
import { lastLine, words } from '../media/ffmpeg'
import { SourceError, type Source } from './feed'
import { CONVERT_VIDEO, COPY_VIDEO, readWithFfmpeg, type FfmpegInput } from './ffmpeg-feed'

/** No playlists, which could name other files or addresses. */
const PLAIN_FILES_ONLY = words(`-protocol_whitelist file
  -format_whitelist mov,matroska,avi,mpegts,mpeg,flv,asf,ogg,ivf,h264,hevc,dhav`)
const CONTAINERS_WITH_FULL_TIMING = /mov|matroska|flv|mpegts/
const PROBE_TIMEOUT_MS = 15_000

interface ProbedStream {
  index: number
  codec_type: string
  codec_name?: string
  sample_aspect_ratio?: string
  disposition?: { attached_pic: number }
  side_data_list?: { rotation?: number }[]
}

/** A video file, looped in real time. Throws a UserError if it cannot be played now. */
export async function fileSource(path: string): Promise<Source> {
  const absolute = resolve(path)
  await inspect(absolute).catch((error: SourceError) => {
    throw new UserError(error.about(path))
  })
  return {
    label: path,
    async feed(sink, signal) {
      sink.allow(PROBE_TIMEOUT_MS)
      const errors = await readWithFfmpeg(await inspect(absolute), sink, signal)
      if (errors) throw new SourceError('failed', lastLine(errors))
    },
  }
}

async function inspect(path: string): Promise<FfmpegInput> {
  const stats = await stat(path).catch(() => undefined)
  if (!stats) throw new SourceError('missing')
  if (!stats.isFile()) throw new SourceError('not_video', 'it is not a file')
  const input = [...PLAIN_FILES_ONLY, '-i', `file:${path}`]
  const { streams, format } = await probe(input)
  const video = streams.find((s) => s.codec_type === 'video' && !s.disposition?.attached_pic)
  const sound = streams.find((s) => s.codec_type === 'audio' && s.codec_name)
  if (!video) throw new SourceError('not_video')
  const copy = CONTAINERS_WITH_FULL_TIMING.test(format.format_name) && showsAsCoded(video)
  return {
    input: [...words('-re -stream_loop -1'), ...input],
    video: { stream: `0:${video.index}`, options: copy ? COPY_VIDEO : CONVERT_VIDEO },
    soundStream: sound && `0:${sound.index}`,
  }
}

async function probe(input: string[]) {
  const args = [...words('-v error -of json -show_streams -show_format'), ...input]
  try {
    const { stdout } = await promisify(execFile)('ffprobe', args, { timeout: PROBE_TIMEOUT_MS })
    return JSON.parse(stdout) as { streams: ProbedStream[]; format: { format_name: string } }
  } catch (error) {
    const { code, stderr } = error as { code?: string; stderr?: string }
    if (code === 'ENOENT') throw new SourceError('failed', 'ffmpeg is not installed')
    if (stderr?.includes('Permission denied')) throw new SourceError('failed', 'permission denied')
    throw new SourceError('not_video')
  }
}

function showsAsCoded({ codec_name, sample_aspect_ratio = '1:1', side_data_list }: ProbedStream) {
  const rotated = side_data_list?.some(({ rotation }) => rotation)
  return codec_name === 'h264' && ['1:1', '0:1'].includes(sample_aspect_ratio) && !rotated
}
