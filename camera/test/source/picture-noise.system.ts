import { expect, test, vi } from 'vitest'
import { CLIP_FPS } from '../support/clips'
import { startMockCamera } from '../support/mock-rtsp'
import { frozen, STILL_SCENES } from '../support/still-scenes'
import { nextFrames, nextPictures, openSource } from '../support/watch-channel'

/** With a fixed quantiser every frame decodes alike, which no conversion of ours keeps up. */
async function stillCamera(size: string, options = '') {
  const graph = frozen(STILL_SCENES.gravel, size, CLIP_FPS)
  return (await startMockCamera({ graph, seconds: 1, options: `-qp 12 ${options}` })).url
}

test.each([
  ['no substream', '', undefined],
  ['B-frames', '-bf 2 -b_strategy 0', undefined],
  ['a stream that has to be converted', '-pix_fmt yuv422p', undefined],
  ['a substream', '', '640x360'],
  ['a squeezed substream', '', '640x480'],
])('with %s, pictures are as still as what the camera sent', async (_, options, substream) => {
  const main = await stillCamera('960x540', options)
  const { channel } = await openSource(main, substream && (await stillCamera(substream)))
  // A stall of this process would count as a lost substream.
  if (substream) vi.spyOn(channel, 'sdIsFromSubstream').mockReturnValue(true)
  await nextFrames(channel.video('sd').buffer, 15)

  const pictures = await nextPictures(channel, 8)
  const { rgb: first } = pictures[0]
  for (const { width, height, rgb } of pictures) {
    expect([width, height]).toEqual([416, 234])
    const change = rgb.reduce((sum, value, index) => sum + Math.abs(value - first[index]), 0)
    expect(change / rgb.length).toBeLessThan(0.5)
  }
  expect(pictures.at(-1).at).toBeGreaterThan(pictures[0].at)
})
