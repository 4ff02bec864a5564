import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { ffmpeg } from '../../camera/test/support/run-ffmpeg'

export { ffmpeg }

export interface ProbedStream {
  codec_type: string
  codec_name: string
  width?: number
  height?: number
  pix_fmt?: string
  has_b_frames?: number
  start_time?: string
  duration?: string
}

export async function probe(file: string) {
  const args = ['-v', 'error', '-of', 'json', '-show_format', '-show_streams', file]
  const { format, streams } = JSON.parse((await promisify(execFile)('ffprobe', args)).stdout) as {
    format: { format_name: string; duration: string; bit_rate: string; tags?: object }
    streams: ProbedStream[]
  }
  return {
    format: format.format_name,
    seconds: Number(format.duration),
    kbps: Number(format.bit_rate) / 1000,
    tags: format.tags,
    video: streams.find(({ codec_type }) => codec_type === 'video'),
    audio: streams.find(({ codec_type }) => codec_type === 'audio'),
  }
}

/** What ffmpeg complains of while it decodes the whole file. Empty for a sound file. */
export async function decodeWarnings(file: string) {
  const output = ['-fps_mode', 'passthrough', '-enc_time_base:v', '1/90000', '-f', 'null', '-']
  return (await ffmpeg(['-v', 'warning', '-i', file, ...output])).stderr
}

/** Cuts raw video or sound into pieces of that many bytes. A shorter rest is left out. */
export function rawPieces(bytes: Buffer, size: number) {
  return Array.from({ length: Math.floor(bytes.length / size) }, (_, index) =>
    bytes.subarray(index * size, (index + 1) * size)
  )
}
