import { expect, onTestFinished, vi } from 'vitest'
import pino from 'pino'
import { cameraNow } from '../../src/clock'
import type { Channel } from '../../src/media/channel'
import { words } from '../../src/media/ffmpeg'
import { FLV_SOUND_HEADER, flvAacConfigTag, flvSoundTag } from '../../src/media/flv'
import type { AudioFrame, Frame, VideoFrame } from '../../src/media/frames'
import { ivfFrame, ivfHeader, ivfInput } from '../../src/media/ivf'
import type { Picture } from '../../src/media/picture'
import { renderJpeg } from '../../src/media/still'
import type { WarmBuffer } from '../../src/media/warm-buffer'
import { openChannels } from '../../src/source'
import { Ingest } from '../../src/source/ingest'
import { Anchor } from '../../src/source/timeline'
import { CLIP_FPS, makeClip, type ClipOptions } from './clips'
import { ffmpegOutput } from './run-ffmpeg'

/**
 * As `openRawSource`, but alike on a busy machine. The watchdog waits for `startWatchdog`, since it
 * takes a starved ffmpeg for a silent camera.
 */
export async function openSource(source: string, substream = '') {
  const watchdog = vi.spyOn(Ingest.prototype, 'tick').mockReturnValue()
  const startWatchdog = () => watchdog.mockRestore()
  onTestFinished(startWatchdog)
  removeJitter()
  return { ...(await openRawSource(source, substream)), startWatchdog }
}

/** Opens one source until the test ends. `lines` fills with what it logs. */
export async function openRawSource(source: string, substream = '') {
  const lines: string[] = []
  const log = pino({}, { write: (line) => lines.push(JSON.parse(line).msg) })
  const [channel] = await openChannels({ sources: [source], substreams: [substream], log })
  onTestFinished(() => channel.close())
  return { channel, lines }
}

/** Each packet counts as being as late as the first, so no stall or burst moves a frame's time. */
function removeJitter() {
  const { observe } = Anchor.prototype
  if (vi.isMockFunction(observe)) return
  const offsets = new Map<Anchor, number>()
  const spy = vi.spyOn(Anchor.prototype, 'observe').mockImplementation(function (time, arrival) {
    if (!offsets.has(this)) offsets.set(this, arrival - time)
    observe.call(this, time, time + offsets.get(this))
  })
  onTestFinished(() => spy.mockRestore())
}

/** The next `count` frames to arrive, after those since the last keyframe. */
export async function nextFrames<F extends Frame<unknown>>(buffer: WarmBuffer<F>, count: number) {
  const frames = buffer.from(Infinity)
  const wanted = frames.length + count
  const stop = buffer.arrivals.on((frame) => frames.push(frame))
  await expect.poll(() => frames.length, { timeout: 30_000 }).toBeGreaterThanOrEqual(wanted)
  stop()
  return frames
}

/** A new converter takes up only the last second or so of what a starved one left undone. */
export function isBehind(output: WarmBuffer<VideoFrame>, newestInput?: Frame<unknown>) {
  return newestInput !== undefined && newestInput.decodeAt - output.latest.decodeAt >= 600
}

export async function nextPictures(channel: Channel, count: number) {
  const pictures: Picture[] = []
  channel.watchPictures((picture) => pictures.push(picture))
  await expect.poll(() => pictures.length, { timeout: 30_000 }).toBeGreaterThanOrEqual(count)
  return pictures
}

/** The mean brightness of each decoded picture. Fails on any decoding error. */
export async function decodeBrightness(frames: VideoFrame[]) {
  const { codec } = frames[0].format
  const body = frames.map((frame) => {
    const record = ivfFrame(codec === 'vp8' ? { ...frame, data: Buffer.alloc(0) } : frame, frame.at)
    if (codec !== 'vp8') return record
    record.writeUInt32LE(frame.data.length)
    return Buffer.concat([record, frame.data])
  })
  // Frames that came in a burst can share a time, which ffmpeg would report as an error.
  const output = words('-vf setpts=N,scale=1:1:flags=area,format=gray -fps_mode passthrough')
  const args = [...ivfInput(codec), ...output, ...words('-enc_time_base 1:1000 -f rawvideo -')]
  return [...(await ffmpegOutput(args, Buffer.concat([ivfHeader(codec), ...body])))]
}

/** The pitch of AAC frames in Hz, played back to back: frames of a burst can share a time. */
export async function pitchOf(frames: AudioFrame[]) {
  const tags = frames.map(({ at, data }) => flvSoundTag('aac', Math.round(at - frames[0].at), data))
  const flv = Buffer.concat([FLV_SOUND_HEADER, flvAacConfigTag(frames[0].format.config), ...tags])
  const pcm = await ffmpegOutput(
    words('-f flv -i - -af asetpts=N/SR/TB -ac 1 -ar 8000 -f s16le -'),
    flv
  )
  const periods: number[] = []
  for (let index = 1, last = 0; index < pcm.length / 2; index++) {
    if (pcm.readInt16LE(2 * index - 2) >= 0 || pcm.readInt16LE(2 * index) < 0) continue
    periods.push(index - last)
    last = index
  }
  return 8000 / median(periods)
}

export async function expectGoodFile(clip: ClipOptions) {
  const { channel, lines } = await openSource(await makeClip(clip))
  await expectGoodChannel(channel, clip.size ?? '320x180', !clip.options?.includes('-an'))
  expect(lines).toEqual([])
}

/** What must hold for every camera stream, whatever it was sent as. */
export async function expectGoodChannel(channel: Channel, size: string, hasSound: boolean) {
  const [width, height] = size.split('x').map(Number)
  const shown = new Set(channel.original.from(0).map(({ at }) => at))
  channel.original.arrivals.on(({ at }) => shown.add(at))
  const buffers = [channel.original, channel.video('hd').buffer, channel.video('sd').buffer]
  const [original, hd, sd] = await Promise.all(buffers.map((buffer) => nextFrames(buffer, 12)))
  expect(channel.status).toEqual({ fault: null, hasSound, size: { width, height } })
  expect(hd[0].format).toMatchObject({ codec: 'h264', width, height })
  expect(sd[0].format.width / sd[0].format.height).toBeCloseTo(width / height, 1)
  expect(sd[0].format.width * sd[0].format.height).toBeLessThan(640 * 370)

  const isPassedThrough = hd.every((frame) => original.includes(frame))
  for (const frames of isPassedThrough ? [original, sd] : [original, hd, sd]) {
    expect(await decodeBrightness(frames)).toHaveLength(frames.length)
    const gaps = frames.slice(1).map((frame, index) => frame.decodeAt - frames[index].decodeAt)
    expect(Math.min(...gaps)).toBeGreaterThan(0)
    expect(median(gaps)).toBeCloseTo(1000 / CLIP_FPS, -1)
  }
  expect([...hd, ...sd].filter(({ at, decodeAt }) => at !== decodeAt || !shown.has(at))).toEqual([])
  expect(await renderJpeg(channel, cameraNow())).toMatchObject({ width, height })

  if (!hasSound) return expect(channel.aac.latest).toBeUndefined()
  const [aac, opus] = await Promise.all([
    nextFrames(channel.aac, 10),
    nextFrames(channel.opus().buffer, 10),
  ])
  expect(await pitchOf(aac)).toBeCloseTo(440, -2)
  expect(opus[1].at - opus[0].at).toBeCloseTo(20)
}

function median(values: number[]) {
  return values.toSorted((a, b) => a - b)[values.length >> 1]
}
