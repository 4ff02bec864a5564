import { expect, onTestFinished, test } from 'vitest'
import type { Channel } from '../../src/media/channel'
import { sdEncoding } from '../../src/media/encodings'
import { VideoConverter } from '../../src/media/video-converter'
import { CAMERA_CLIPS, CLIP_FPS } from '../support/clips'
import { startMockCamera } from '../support/mock-rtsp'
import { frozen } from '../support/still-scenes'
import { isBehind, nextFrames, nextPictures, openSource } from '../support/watch-channel'

const LIT_TOP_LEFT = 'color=c=black,drawbox=w=iw/2:h=ih/2:c=white:t=fill'

async function cornersOf(channel: Channel) {
  const { width, height, rgb } = (await nextPictures(channel, 1))[0]
  const corners = [0, width - 1, (height - 1) * width, height * width - 1]
  return `${width}x${height} ${corners.map((pixel) => (rgb[3 * pixel] > 128 ? '#' : '.')).join('')}`
}

test('pictures come from the substream, and from the main stream while that is lost', async () => {
  const main = await startMockCamera({ picture: 'color=c=white' })
  const sub = await startMockCamera({ picture: 'color=c=black', size: '160x90' })
  const { channel } = await openSource(main.url, sub.url)
  await expect.poll(() => cornersOf(channel)).toBe('416x234 ....')
  sub.silent = true
  await expect.poll(() => cornersOf(channel)).toBe('416x234 ####')
  sub.silent = false
  await expect.poll(() => cornersOf(channel)).toBe('416x234 ....')
})

test('pictures are upright at each rotation, flipped too', async () => {
  const camera = await startMockCamera({ picture: LIT_TOP_LEFT })
  const { channel } = await openSource(camera.url)
  for (const [rotation, flipped, corners] of [
    [0, false, '416x234 #...'],
    [90, false, '234x416 .#..'],
    [180, false, '416x234 ...#'],
    [270, false, '234x416 ..#.'],
    [90, true, '234x416 #...'],
  ] as const) {
    channel.orient({ rotation, flipped })
    await expect.poll(() => cornersOf(channel)).toBe(corners)
  }
})

test('pictures of a converted substream have the shape of the main stream, and its flip', async () => {
  const main = await startMockCamera({ picture: 'color=c=white' })
  const graph = frozen(LIT_TOP_LEFT, '320x240', CLIP_FPS)
  const sub = await startMockCamera({ graph, seconds: 1, options: '-pix_fmt yuv422p' })
  const { channel } = await openSource(main.url, sub.url)
  await expect.poll(() => cornersOf(channel)).toBe('416x234 #...')
  channel.orient({ rotation: 0, flipped: true })
  await expect.poll(() => cornersOf(channel)).toBe('416x234 .#..')
})

test('pictures go on when the camera changes its format', async () => {
  const camera = await startMockCamera({ picture: LIT_TOP_LEFT })
  const { channel } = await openSource(camera.url)
  await expect.poll(() => cornersOf(channel)).toBe('416x234 #...')
  await camera.changeTo({ ...CAMERA_CLIPS['b-frames'], picture: LIT_TOP_LEFT, size: '256x192' })
  await expect.poll(() => cornersOf(channel)).toBe('416x312 #...')
  await camera.changeTo({ ...CAMERA_CLIPS['ten-bit'], picture: 'color=c=white' })
  await expect.poll(() => cornersOf(channel)).toBe('416x234 ####')
})

test('SD loses no frame when pictures start and stop', async () => {
  const camera = await startMockCamera()
  const { channel } = await openSource(camera.url)
  const { buffer } = channel.video('sd')
  camera.waitsWhile = () =>
    buffer.latest ? isBehind(buffer, channel.original.latest) : channel.original.from(0).length > 10
  await nextFrames(buffer, 3)
  const shown = new Set<number>()
  const sent: number[] = []
  buffer.arrivals.on(({ at }) => shown.add(at))
  channel.original.arrivals.on(({ at }) => sent.push(at))

  await nextPictures(channel, 3)
  channel.watchPictures(undefined)
  const { format } = buffer.latest
  await expect.poll(() => buffer.latest.format !== format).toBe(true)
  expect(sent.filter((at) => at <= buffer.latest.at && !shown.has(at))).toEqual([])
})

test('a conversion that gives pictures holds back no frame, and no picture', async () => {
  const { channel } = await openSource((await startMockCamera()).url)
  await nextFrames(channel.original, 12)
  const frames = channel.original.from(0).slice(0, 12)
  const made = { frames: 0, pictures: 0 }
  const converter = new VideoConverter({
    encoding: sdEncoding(frames[0].format),
    backlog: frames.slice(0, 3),
    from: frames[0].at,
    framesPerSecond: CLIP_FPS,
    onFrame: () => made.frames++,
    onPicture: () => made.pictures++,
  })
  onTestFinished(() => converter.ffmpeg.stop())
  let [pictures, pictureAt] = [0, -Infinity]
  for (const [index, frame] of frames.entries()) {
    if (frame.at - pictureAt >= 115) [pictures, pictureAt] = [pictures + 1, frame.at]
    if (index < 3) continue
    converter.write(frame)
    await expect.poll(() => made).toEqual({ frames: index + 1, pictures })
  }
})
