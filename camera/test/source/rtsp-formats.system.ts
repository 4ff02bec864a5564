import { expect, test } from 'vitest'
import { CAMERA_CLIPS } from '../support/clips'
import { startMockCamera } from '../support/mock-rtsp'
import { expectGoodChannel, nextFrames, openSource } from '../support/watch-channel'

test('parameter sets that are only in the description are enough', async () => {
  const camera = await startMockCamera()
  const { channel } = await openSource(camera.url)
  await expectGoodChannel(channel, '320x180', false)
  expect(camera.connections()).toBe(1)
})

test('size, B-frames and bit depth may change on one connection', async () => {
  const camera = await startMockCamera()
  const { channel } = await openSource(camera.url)
  await nextFrames(channel.original, 1)
  const changes = [
    { ...CAMERA_CLIPS['b-frames'], size: '256x192' },
    { ...CAMERA_CLIPS['ten-bit'], size: '192x108' },
    { size: '384x216' },
  ]
  for (const clip of changes) {
    await camera.changeTo(clip)
    await expect
      .poll(() => channel.video('sd').buffer.latest?.format.width)
      .toBe(parseInt(clip.size))
    await nextFrames(channel.original, 12)
    await expectGoodChannel(channel, clip.size, false)
  }
  expect(camera.connections()).toBe(1)
}, 180_000)

test('a stream with recovery points and no keyframes is converted', async () => {
  const camera = await startMockCamera(CAMERA_CLIPS['recovery-points'])
  await expect.poll(camera.position).toBeGreaterThan(0)
  const { channel } = await openSource(camera.url)
  await expectGoodChannel(channel, '320x180', false)
})
