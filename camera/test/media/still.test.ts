import { expect, test } from 'vitest'
import { renderJpeg } from '../../src/media/still'
import { WarmBuffer } from '../../src/media/warm-buffer'
import { CAMERA_CLIPS, makeClip } from '../support/clips'
import { colourAt } from '../support/jpeg'
import { decodeBrightness, nextFrames, openSource } from '../support/watch-channel'

/** Frame n is a grey of 10 n. */
const COUNTING = 'color,format=rgb24,geq=r=10*N:g=10*N:b=10*N'
const ORANGE = [200, 90, 30]

test.for(['-bf 0', '-bf 3 -b_strategy 0'])(
  'with %s, ten taps give the frames shown',
  async (options) => {
    const { channel } = await openSource(
      await makeClip({ picture: COUNTING, options, size: '64x36' })
    )
    const frames = await nextFrames(channel.original, 20)
    const times = frames
      .map(({ at }) => at)
      .sort((a, b) => a - b)
      .slice(5, 15)
    const stills = times.map((at) => renderJpeg(channel, at + 0.5))
    channel.original.clear()
    for (const [index, { jpeg, at }] of (await Promise.all(stills)).entries()) {
      expect(at).toBe(times[index])
      expect(Math.round((await colourAt(jpeg))[0] / 10)).toBe(index + 5)
    }
  }
)

test('a made rendition shows the frame whose time it has', async () => {
  const clip = await makeClip({ picture: COUNTING, options: '-bf 2 -b_strategy 0', size: '64x36' })
  const { channel } = await openSource(clip)
  const sd = await nextFrames(channel.video('sd').buffer, 6)
  const { jpeg } = await renderJpeg(channel, sd[5].at)
  expect((await decodeBrightness(sd))[5] / 10).toBeCloseTo((await colourAt(jpeg))[0] / 10, 0)
})

test.for([
  ['BT.709', 'bt709', 'tv', '-colorspace bt709'],
  ['BT.601', 'bt601', 'tv', '-colorspace smpte170m'],
  ['full-range', 'bt709', 'pc', '-colorspace bt709 -color_range pc'],
  [
    'untagged, which Chromium shows as BT.709,',
    'bt709',
    'tv',
    '-bsf:v h264_metadata=matrix_coefficients=2',
  ],
])('%s colours are kept, in SD too', async ([, matrix, range, tags]) => {
  const picture = `color=c=0xc85a1e,format=rgb24,scale=out_color_matrix=${matrix}:out_range=${range},format=yuv420p`
  const { channel } = await openSource(await makeClip({ picture, options: tags }))
  const sd = channel.video('sd').buffer
  await nextFrames(sd, 1)
  expect(await colourError(channel.original)).toBeLessThan(6)
  expect(await colourError(sd)).toBeLessThan(6)
})

test('the colours of MJPEG survive converting', async () => {
  const { channel } = await openSource(
    await makeClip({ ...CAMERA_CLIPS.mjpeg, picture: 'color=c=0xc85a1e' })
  )
  await nextFrames(channel.original, 1)
  expect(await colourError(channel.original)).toBeLessThan(6)
})

test('a narrower picture keeps the shape, and none is enlarged', async () => {
  const { channel } = await openSource(await makeClip())
  await nextFrames(channel.original, 1)
  expect(await renderJpeg(channel, 0, { maxWidth: 160 })).toMatchObject({ width: 160, height: 90 })
  expect(await renderJpeg(channel, 0, { maxWidth: 999 })).toMatchObject({ width: 320, height: 180 })
})

test('it is refused before the first frame', async () => {
  const original = new WarmBuffer({ keepMs: 0, maxBytes: 0 })
  await expect(renderJpeg({ original }, 0)).rejects.toThrow('no picture yet')
})

async function colourError(original) {
  const colour = await colourAt((await renderJpeg({ original }, Infinity)).jpeg)
  return Math.max(...colour.map((value, index) => Math.abs(value - ORANGE[index])))
}
