import { expect, test } from 'vitest'
import { CAMERA_CLIPS, makeClip, scratchFile } from '../support/clips'
import { ffmpegOutput } from '../support/run-ffmpeg'
import {
  decodeBrightness,
  expectGoodChannel,
  expectGoodFile,
  nextFrames,
  openSource,
} from '../support/watch-channel'

test.for(['h265', 'mjpeg', 'ten-bit'])('a %s file is converted', async (name) => {
  await expectGoodFile(CAMERA_CLIPS[name])
})

test('non-square pixels are made square', async () => {
  const clip = await makeClip({ size: '240x180', options: '-aspect 16:9' })
  await expectGoodChannel((await openSource(clip)).channel, '320x180', true)
})

test('a rotated file is shown upright', async () => {
  const [clip, rotated] = [await makeClip(), scratchFile('rotated.mp4')]
  // ffmpeg 6 replaced the second way with the first.
  await ffmpegOutput(['-display_rotation', '90', '-i', clip, '-c', 'copy', rotated]).catch(() =>
    ffmpegOutput(['-i', clip, '-c', 'copy', '-metadata:s:v', 'rotate=90', rotated])
  )
  await expectGoodChannel((await openSource(rotated)).channel, '180x320', true)
})

test('VP8 starts between rare keyframes, and stops with its last lease', async () => {
  const { channel } = await openSource(await makeClip(CAMERA_CLIPS['rare-keyframes']))
  await nextFrames(channel.video('sd').buffer, 8)
  const [first, second] = [channel.video('vp8'), channel.video('vp8')]
  first.release()
  first.release()
  const frames = await nextFrames(second.buffer, 5)
  expect(frames[0]).toMatchObject({ key: true, format: { codec: 'vp8', width: 320, height: 180 } })
  expect(await decodeBrightness(frames)).toHaveLength(frames.length)
  second.release()
  await nextFrames(channel.video('sd').buffer, 3)
  expect(second.buffer.latest).toBeUndefined()
})
