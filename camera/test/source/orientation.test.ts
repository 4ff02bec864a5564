import { expect, test, vi } from 'vitest'
import { renderJpeg } from '../../src/media/still'
import { CLIP_FPS } from '../support/clips'
import { colourAt } from '../support/jpeg'
import { startMockCamera } from '../support/mock-rtsp'
import { decodeBrightness, isBehind, nextFrames, openSource } from '../support/watch-channel'

const CORNERS = ['top left', 'top right', 'bottom left', 'bottom right']
const LIT_TOP_LEFT = 'color=c=black,drawbox=w=iw/2:h=ih/2:c=white:t=fill'

async function openCamera(options = '') {
  const main = await startMockCamera({ picture: LIT_TOP_LEFT, options })
  const sub = await startMockCamera({ picture: LIT_TOP_LEFT, size: '160x90' })
  const { channel } = await openSource(main.url, sub.url)
  await nextFrames(channel.original, 5)
  return { channel, main }
}

async function litCorner(original, rotation) {
  const { jpeg } = await renderJpeg({ original, rotation }, Infinity)
  const colours = [0.25, 0.75].flatMap((y) => [0.25, 0.75].map((x) => colourAt(jpeg, x, y)))
  const corners = (await Promise.all(colours)).map(([red]) => red)
  return CORNERS[corners.indexOf(Math.max(...corners))]
}

function longestGap(frames, until) {
  const times = frames.flatMap(({ at }) => (at <= until ? [at] : [])).sort((a, b) => a - b)
  return Math.max(...times.slice(1).map((at, index) => at - times[index]))
}

function untilMirrored(buffer, mirrored) {
  return expect.poll(() => buffer.latest?.format.mirrored, { timeout: 30_000 }).toBe(mirrored)
}

test('a rotation converts nothing, and a flip mirrors the upright picture', async () => {
  const { channel } = await openCamera()
  const { original } = channel
  const { format } = original.latest
  const atEachTurn = () => Promise.all([0, 90, 180, 270].map((turn) => litCorner(original, turn)))

  channel.orient({ rotation: 90, flipped: false })
  expect(channel.status.size).toEqual({ width: 180, height: 320 })
  expect(await renderJpeg(channel, 0, { maxWidth: 90 })).toMatchObject({ width: 90, height: 160 })
  expect(await atEachTurn()).toEqual(['top left', 'top right', 'bottom right', 'bottom left'])
  expect((await nextFrames(original, 2)).at(-1).format).toBe(format)

  channel.orient({ rotation: 90, flipped: true })
  const [hd, sd, vp8] = ['hd', 'sd', 'vp8'].map((rendition) => channel.video(rendition).buffer)
  for (const buffer of [hd, sd, vp8]) await untilMirrored(buffer, true)
  expect(await atEachTurn()).toEqual(['top right', 'top left', 'bottom left', 'bottom right'])
  expect(await litCorner(sd, 0)).toBe('top right')
})

test.each(['', '-bf 2 -b_strategy 0'])('flipping and back loses no frame %s', async (options) => {
  const { channel, main } = await openCamera(options)
  const { original } = channel
  const { format } = original.latest
  const before = original.from(Infinity)
  const frames = [...before]
  const take = vi.spyOn(channel.main.video, 'take')
  main.waitsWhile = () => isBehind(original, take.mock.lastCall?.[0])
  const stop = original.arrivals.on((frame) => frames.push(frame))

  channel.orient({ rotation: 0, flipped: true })
  await untilMirrored(original, true)
  channel.orient({ rotation: 0, flipped: false })
  await expect.poll(() => original.latest.format === format, { timeout: 30_000 }).toBe(true)
  await nextFrames(original, 3)
  stop()

  const until = original.latest.decodeAt
  const received = take.mock.calls.map(([frame]) => frame)
  const allowedMs = longestGap([...before, ...received], until) + 500 / CLIP_FPS
  expect(longestGap(frames, until)).toBeLessThan(allowedMs)
  const flipped = frames.filter((frame) => frame.format.mirrored)
  const restored = frames.slice(frames.findLastIndex((frame) => frame.format !== format) + 1)
  for (const part of [flipped, restored]) {
    expect(await decodeBrightness(part)).toHaveLength(part.length)
  }
})
