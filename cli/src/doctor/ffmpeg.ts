import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { causeOf, fail, ok, warn, type Finding } from './finding'

const TIMEOUT_MS = 15_000
const INSTALL = 'Install ffmpeg 5.1 or newer, such as with `apt install ffmpeg`.'
const FULL_BUILD = 'Install a full build of ffmpeg. On Fedora, that is the one from RPM Fusion.'

const CODECS = [
  { list: 'encoders', name: 'libx264', use: 'SD and every converted picture' },
  { list: 'encoders', name: 'aac', use: 'sound in recordings' },
  { list: 'encoders', name: 'libopus', use: 'live sound' },
  { list: 'encoders', name: 'mjpeg', use: 'snapshots' },
  { list: 'encoders', name: 'libvpx', use: 'browsers without H.264', optional: true },
  { list: 'decoders', name: 'h264', use: 'snapshots, SD and detection' },
  { list: 'decoders', name: 'aac', use: 'live sound' },
  { list: 'decoders', name: 'hevc', use: 'H.265 cameras', optional: true },
  { list: 'decoders', name: 'mjpeg', use: 'USB and MJPEG cameras', optional: true },
  { list: 'decoders', name: 'pcm_alaw', use: 'G.711 sound', optional: true },
  { list: 'decoders', name: 'pcm_mulaw', use: 'G.711 sound', optional: true },
] as const

export async function checkFfmpeg(): Promise<Finding[]> {
  try {
    const about = await ask('ffmpeg', '-version')
    const [encoders, decoders] = await Promise.all([
      ask('ffmpeg', '-encoders'),
      ask('ffmpeg', '-decoders'),
      ask('ffprobe', '-version'),
    ])
    return [checkVersion(about), ...checkCodecs({ encoders, decoders })]
  } catch (error) {
    return [fail((error as Error).message, INSTALL)]
  }
}

function checkVersion(about: string) {
  const version = /version (\S+)/.exec(about)?.[1]
  // A build from git has no release number, but its libraries have theirs. 5.1 came with 59.27.
  const [, major, minor] = (/libavformat\s+(\d+)\.\s*(\d+)/.exec(about) ?? []).map(Number)
  const isNewEnough = major! > 59 || (major === 59 && minor! >= 27)
  return isNewEnough ? ok(`Version ${version}`) : fail(`Version ${version} is too old`, INSTALL)
}

function checkCodecs(lists: Record<'encoders' | 'decoders', string>) {
  const missing = CODECS.filter(
    ({ list, name }) => !new RegExp(`^ \\S{6} ${name} `, 'm').test(lists[list])
  )
  if (missing.length === 0) return [ok('Has every encoder and decoder that is used')]
  return missing.map((codec) =>
    ('optional' in codec ? warn : fail)(
      `${codec.name} is not among its ${codec.list}, and is needed for ${codec.use}`,
      FULL_BUILD
    )
  )
}

async function ask(program: string, question: string) {
  try {
    const options = { timeout: TIMEOUT_MS, killSignal: 'SIGKILL' } as const
    return (await promisify(execFile)(program, ['-hide_banner', question], options)).stdout
  } catch (error) {
    const isMissing = causeOf(error) === 'ENOENT'
    const problem = isMissing ? 'is not on PATH' : `failed to answer ${question}`
    throw new Error(`${program} ${problem}`, { cause: error })
  }
}
