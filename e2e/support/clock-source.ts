import { setTimeout as sleep } from 'node:timers/promises'
import { ffmpeg } from './ffmpeg'
import { rtspOutput, waitForPublisher, type MediaMtx } from './mediamtx'
import type { Program } from './program'
import type { Rig } from './rig'
import { BLOCKS, ROW_HEIGHT, encodeTimeCode } from './time-code'

const DEFAULTS = {
  width: 1280,
  height: 720,
  fps: 30,
  keyframeSeconds: 2,
  kbps: 2500,
  /** A quiet tone in AAC, with a loud beep for the first 100 ms of each of the clock's seconds. */
  sound: false,
  /** Output options that override ours, such as `['-bf', '2']` or `['-c:a', 'pcm_alaw']`. */
  encoderArgs: [] as string[],
  /** A video to loop under the clock, in place of the generated picture. */
  footage: '',
}
type Settings = typeof DEFAULTS
export type ClockOptions = Partial<Settings>

const SUBSTREAM = { height: 360, kbps: 400 }
const TONE = "aevalsrc='0.05*sin(2*PI*440*t)+0.7*lt(mod(t,1),0.1)*sin(2*PI*1000*t)':s=48000"

/** A live RTSP camera whose frames carry the wall clock at their capture. */
export async function startClockSource(
  rig: Rig,
  server: MediaMtx,
  options: ClockOptions & { stream?: string; substream?: boolean } = {}
) {
  const { stream = 'clock', substream = false, ...rest } = options
  const settings = { ...DEFAULTS, ...rest }
  const small = `${stream}-sub`
  const split = `,split[main][copy];[copy]scale=-2:${SUBSTREAM.height}:flags=fast_bilinear[small]`
  const args = [
    ...inputs(settings, substream ? split : '[main]'),
    ...encoding('[main]', settings),
    ...rtspOutput(server, stream),
  ]
  if (substream) {
    args.push(...encoding('[small]', { ...settings, kbps: SUBSTREAM.kbps, sound: false }))
    args.push(...rtspOutput(server, small))
  }
  const program = await rig.start({
    name: `clock source ${stream}`,
    command: ['ffmpeg', '-v', 'error', ...args],
    onStart(started) {
      void feedWallClock(started, settings.fps)
      return waitForPublisher(started, server, substream ? small : stream)
    },
  })
  return Object.assign(program, {
    url: server.readUrl(stream),
    substreamUrl: substream ? server.readUrl(small) : undefined,
  })
}

/** Writes a video whose frames carry their own position, in milliseconds. */
export async function writeClockFile(file: string, options: ClockOptions & { seconds: number }) {
  const settings = { ...DEFAULTS, ...options }
  const codes = Array.from({ length: options.seconds * settings.fps }, (_, frame) =>
    encodeTimeCode(frameTime(frame, settings.fps))
  )
  const args = [...inputs(settings, '[main]'), ...encoding('[main]', settings)]
  await ffmpeg([...args, '-t', String(options.seconds), '-y', file], Buffer.concat(codes))
  return file
}

/** Starts on a whole second, where the beeps are. Each code makes ffmpeg put out one frame. */
async function feedWallClock(program: Program, fps: number) {
  const { stdin } = program.child
  const start = Math.ceil(Date.now() / 1000) * 1000
  for (let frame = 0; ; frame++) {
    const time = start + frameTime(frame, fps)
    if (time > Date.now()) await sleep(time - Date.now())
    if (!stdin.writable) return
    stdin.write(encodeTimeCode(time))
  }
}

function frameTime(frame: number, fps: number) {
  return Math.round((frame * 1000) / fps)
}

function inputs({ width, height, fps, sound, footage }: Settings, graphEnd: string) {
  const row = 2 * Math.round((height * ROW_HEIGHT) / 2)
  const graph = [
    `[0:v]scale=${width}:${row}:flags=neighbor,format=yuv420p,setsar=1[row]`,
    footage
      ? `[${sound ? 2 : 1}:v]fps=${fps},scale=${width}:${height - row},setsar=1[scene]`
      : // Still grain makes keyframes as large as a real camera's.
        `testsrc2=s=${width}x${height - row}:r=${fps},noise=c0s=12[scene]`,
    `[row][scene]vstack=shortest=1${graphEnd}`,
  ]
  return [
    ...['-probesize', '32', '-f', 'rawvideo', '-pixel_format', 'gray'],
    ...['-video_size', `${BLOCKS}x1`, '-framerate', String(fps), '-i', 'pipe:0'],
    ...(sound ? ['-f', 'lavfi', '-i', TONE] : []),
    ...(footage ? ['-stream_loop', '-1', '-i', footage] : []),
    ...['-filter_complex_threads', '1', '-filter_complex', graph.join(';')],
  ]
}

function encoding(picture: string, { fps, keyframeSeconds, kbps, sound, encoderArgs }: Settings) {
  return [
    ...['-map', picture, '-r', String(fps), '-c:v', 'libx264', '-pix_fmt', 'yuv420p'],
    ...['-preset', 'ultrafast', '-tune', 'zerolatency', '-threads', '1'],
    ...['-g', String(Math.round(fps * keyframeSeconds)), '-sc_threshold', '0'],
    ...['-b:v', `${kbps}k`, '-maxrate', `${kbps}k`, '-bufsize', `${kbps}k`],
    ...(sound ? ['-map', '1:a', '-c:a', 'aac', '-b:a', '48k'] : []),
    ...encoderArgs,
  ]
}
