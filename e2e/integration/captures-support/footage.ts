import { execFileSync } from 'node:child_process'
import { readFileSync } from 'node:fs'
import { join } from 'node:path'
import { parameterSetsIn } from '../../../camera/src/media/access-units'
import { ffmpeg } from '../../support/ffmpeg'

const FPS = 10
const QUICK_AAC = '-c:a aac -aac_coder fast -q:a 1 -aac_tns 0 -aac_pns 0 -aac_is 0 -aac_ms 0'

const decoded = new Map<string, ReturnType<typeof ffmpeg>>()

export type Footage = Awaited<ReturnType<typeof makeFootage>>

/** Every picture differs, a keyframe comes each 2 s, and a beep starts with each even second. */
export async function makeFootage(
  dir: string,
  seconds: number,
  { size = '160x120', bFrames = 0, sampleRate = 16_000, channels = 1, fps = FPS, x264 = '' } = {}
) {
  const file = join(dir, `${seconds}-${size}-${bFrames}-${sampleRate}-${channels}-${fps}.mp4`)
  await ffmpeg(
    `-v error -y -f lavfi -i testsrc2=s=${size}:r=${fps}
    -f lavfi -i aevalsrc=sin(5000*t)*lt(mod(t\\,2)\\,0.3):s=${sampleRate}
    -t ${seconds} -c:v libx264 -preset veryfast -pix_fmt yuv420p -sc_threshold 0 -threads 1
    -bf ${bFrames} -g ${2 * fps} ${x264} ${QUICK_AAC} -ac ${channels}`
      .split(/\s+/)
      .concat(file)
  )
  const bytes = readFileSync(file)
  const [width, height] = size.split('x').map(Number)
  const avcAt = bytes.lastIndexOf('avcC')
  const avcC = bytes.subarray(avcAt + 4, avcAt - 4 + bytes.readUInt32BE(avcAt - 4))
  const rateIndex = { 48000: 3, 44100: 4, 16000: 8, 8000: 11 }[sampleRate]
  const config = Buffer.alloc(2)
  config.writeUInt16BE((2 << 11) | (rateIndex << 7) | (channels << 3))
  const framesOf = (stream: string, format: object) =>
    packetsOf(file, stream).map(({ pts_time, dts_time, pos, size, flags }) => ({
      at: pts_time * 1000,
      decodeAt: dts_time * 1000,
      key: flags.includes('K'),
      data: bytes.subarray(Number(pos), Number(pos) + Number(size)),
      format,
    }))
  return {
    video: framesOf('v', {
      codec: 'h264',
      width,
      height,
      avcC,
      parameterSets: parameterSetsIn(avcC),
    }),
    audio: framesOf('a', { codec: 'aac', sampleRate, channels, config }),
    hashes: (await decode(file)).hashes,
  }
}

export function packetsOf(file: string, stream: string) {
  const args = ['-v', 'error', '-of', 'json', '-select_streams', stream, '-show_packets', file]
  return JSON.parse(execFileSync('ffprobe', args, { maxBuffer: Infinity }).toString()).packets
}

/** Which of the footage's pictures the file shows, in order. One that is none of them is -1. */
export async function picturesIn(file: string, { hashes }: Footage) {
  return (await decode(file)).hashes.map((hash) => hashes.indexOf(hash))
}

/** When the file shows a picture that is all black, in seconds. */
export async function blackTimesIn(file: string) {
  const filter =
    'signalstats,metadata=print:key=lavfi.signalstats.YMAX:value=17:function=less:file=-'
  const output = ['-an', '-vf', filter, '-fps_mode', 'passthrough', '-f', 'null', '-']
  const { stdout } = await ffmpeg(['-v', 'error', '-i', file, ...output])
  return (stdout.toString().match(/(?<=pts_time:)[\d.]+/g) ?? []).map(Number)
}

/** When the beeps start, in seconds, to a player that runs the sound with no regard to gaps. */
export async function beepsIn(file: string) {
  const rate = 8000
  const output = `-vn -ac 1 -ar ${rate} -f s16le -`.split(' ')
  const { stdout } = await ffmpeg(['-v', 'error', '-i', file, ...output])
  const beeps: number[] = []
  let loudAt = -Infinity
  for (let index = 0; index < stdout.length / 2; index++) {
    if (Math.abs(stdout.readInt16LE(index * 2)) < 6000) continue
    if (index - loudAt > rate / 2) beeps.push(index / rate)
    loudAt = index
  }
  return beeps
}

export function range(from: number, to: number) {
  return Array.from({ length: to - from }, (_, index) => from + index)
}

/** The hash of each picture, and what ffmpeg complains of. A file is decoded only once. */
export async function decode(file: string) {
  const output = '-fps_mode passthrough -enc_time_base:v 1/90000 -f framemd5 -'.split(' ')
  if (!decoded.has(file)) {
    decoded.set(file, ffmpeg(['-v', 'warning', '-threads', '1', '-i', file, ...output]))
  }
  const { stdout, stderr } = await decoded.get(file)
  const hashes = [...stdout.toString().matchAll(/^0,.* ([0-9a-f]{32})$/gm)].map(([, hash]) => hash)
  return { hashes, warnings: stderr }
}
