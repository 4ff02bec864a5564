import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { onTestFinished } from 'vitest'
import { flvNals } from '../../src/media/access-units'
import { words } from '../../src/media/ffmpeg'
import { flvReader } from '../../src/media/flv'
import { ffmpegOutput } from './run-ffmpeg'

export const CLIP_FPS = 10
const H264 = '-c:v libx264 -preset veryfast -pix_fmt yuv420p -sc_threshold 0 -g 10 -bf 0'

const madeClips = new Map<string, Buffer>()

export interface ClipOptions {
  size?: string
  seconds?: number
  /** A lavfi source in place of the test picture. */
  picture?: string
  /** A whole lavfi graph, which sets its own size and rate. */
  graph?: string
  /** Output options that override plain H.264 with a 440 Hz tone in AAC. */
  options?: string
  extension?: string
}

/** Short clips shaped like what real cameras send. */
export const CAMERA_CLIPS = {
  plain: {},
  'b-frames': { options: '-bf 2 -b_strategy 0' },
  h265: { options: '-c:v libx265 -preset ultrafast -x265-params log-level=none:keyint=10' },
  g711: { options: '-c:a pcm_alaw -ar 8000', extension: 'mkv' },
  silent: { options: '-an' },
  'rare-keyframes': { options: '-g 100', seconds: 10 },
  'five-megapixels': { size: '2560x1920', seconds: 1, options: '-preset ultrafast -ar 16000' },
  mjpeg: {
    size: '320x176',
    options: '-c:v mjpeg -pix_fmt yuvj420p -huffman default -an',
    extension: 'mkv',
  },
  'ten-bit': { options: '-pix_fmt yuv420p10le' },
  'recovery-points': { options: '-intra-refresh 1', seconds: 30 },
} satisfies Record<string, ClipOptions>

/** A path in a folder that goes when the test ends. */
export function scratchFile(name: string) {
  const folder = mkdtempSync(join(tmpdir(), 'homecam-clip-'))
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }))
  return join(folder, name)
}

export async function makeClip(clip: ClipOptions = {}) {
  const { size = '320x180', seconds = 2, picture = 'testsrc2', options = '' } = clip
  const file = scratchFile(`clip.${clip.extension ?? 'mp4'}`)
  const key = JSON.stringify(clip)
  if (madeClips.has(key)) {
    writeFileSync(file, madeClips.get(key)!)
    return file
  }
  const source = picture.replace(/^\w+=?/, (name) => {
    const start = `${name.replace('=', '')}=s=${size}:r=${CLIP_FPS}`
    return name.endsWith('=') ? `${start}:` : start
  })
  await ffmpegOutput([
    ...['-f', 'lavfi', '-i', clip.graph ?? source],
    ...words(`-f lavfi -i sine=440 -t ${seconds} ${H264} -c:a aac ${options}`),
    file,
  ])
  madeClips.set(key, readFileSync(file))
  return file
}

/** The NAL units of each frame of an H.264 clip, with the parameter sets in the first. */
export async function makePictures(clip: ClipOptions = {}) {
  const file = await makeClip({ ...clip, options: `${clip.options ?? ''} -an`, extension: 'flv' })
  const nalsOf = flvNals()
  const pictures: { nals: Buffer[]; time: number }[] = []
  const read = flvReader((packet) => pictures.push({ nals: nalsOf(packet), time: packet.time }))
  read(readFileSync(file))
  return pictures
}
