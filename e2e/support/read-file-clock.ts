import { ffmpeg } from './ffmpeg'
import { ROW_HEIGHT, SAMPLES, decodeTimeCode } from './time-code'

/** For each frame of a video or picture: its place in the file, and its drawn time. Both in ms. */
export async function readFrameTimes(file: string) {
  const filters = [
    `crop=iw:ih*${ROW_HEIGHT / 2}:0:ih*${ROW_HEIGHT / 4}`,
    'format=gray',
    `scale=${SAMPLES}:1:flags=area`,
    'showinfo',
  ]
  const { stdout, stderr } = await ffmpeg([
    ...['-copyts', '-i', file, '-an', '-vf', filters.join(',')],
    ...['-fps_mode', 'passthrough', '-f', 'rawvideo', '-'],
  ])
  return [...stderr.matchAll(/ pts_time:(\S+)/g)].map(([, seconds], frame) => ({
    position: Number(seconds) * 1000,
    time: decodeTimeCode(stdout.subarray(frame * SAMPLES, (frame + 1) * SAMPLES)),
  }))
}

export async function readPictureTime(file: string) {
  const [frame] = await readFrameTimes(file)
  return frame!.time
}

/** The places in the file, in ms, at which a clock source's beeps begin. */
export async function readBeepPositions(file: string) {
  const detect = ['-af', 'silencedetect=noise=0.25:duration=0.05']
  const { stderr } = await ffmpeg(['-copyts', '-i', file, '-vn', ...detect, '-f', 'null', '-'])
  // Only a beep is followed by another silence. The last silence ends with the file.
  const beeps = stderr.matchAll(/silence_end: (\S+)[^]*?silence_start/g)
  return [...beeps].map(([, seconds]) => Number(seconds) * 1000)
}
