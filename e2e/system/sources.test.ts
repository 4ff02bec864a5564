import { writeFileSync } from 'node:fs'
import { expect, test } from 'vitest'
import { cameraNow } from '../../camera/src/clock'
import { renderJpeg } from '../../camera/src/media/still'
import { CAMERA_CLIPS, makeClip, type ClipOptions } from '../../camera/test/support/clips'
import {
  expectGoodChannel,
  nextFrames,
  openRawSource,
} from '../../camera/test/support/watch-channel'
import { startClockSource } from '../support/clock-source'
import { publishFile, startMediaMtx } from '../support/mediamtx'
import { descendantsOf } from '../support/processes'
import { readPictureTime } from '../support/read-file-clock'
import { rigForTest } from '../support/vitest-rig'

const PASSWORD = 'p@ss#/%1@'
const CLIPS: Record<string, ClipOptions> = {
  ...CAMERA_CLIPS,
  opus: { options: '-c:a libopus -ac 2', extension: 'mkv' },
}

test.for(Object.entries(CLIPS))('a %s stream from MediaMTX plays rightly', async ([, clip]) => {
  const rig = rigForTest()
  const server = await startMediaMtx(rig, { password: PASSWORD })
  const { url } = await publishFile(rig, server, await makeClip(clip))
  const { channel, lines } = await openRawSource(url)
  await expectGoodChannel(channel, clip.size ?? '320x180', !clip.options?.includes('-an'))
  const commands = descendantsOf(process.pid).map(({ command }) => command)
  expect([...lines, ...commands].join()).not.toMatch(/p@ss|p%40ss/)
})

test('MediaMTX’s refusals are told apart', async () => {
  const rig = rigForTest()
  const server = await startMediaMtx(rig, { password: PASSWORD })
  const { url } = await publishFile(rig, server, await makeClip())
  const refused = await openRawSource(url.replace(PASSWORD, 'wrong'))
  const lost = await openRawSource(server.readUrl('elsewhere'))
  await expect.poll(() => refused.channel.status.fault).toBe('wrong_password')
  await expect.poll(() => lost.channel.status.fault).toBe('wrong_path')
  await server.stop()
  await expect.poll(() => lost.channel.status.fault).toBe('unreachable')
})

test('a camera may come back with another codec, size and sound', async () => {
  const rig = rigForTest()
  const server = await startMediaMtx(rig)
  const { channel } = await openRawSource(server.readUrl('file'))
  const clips = [
    { ...CAMERA_CLIPS.g711, size: '320x180' },
    { options: `${CAMERA_CLIPS.h265.options} -an`, size: '256x192' },
    { size: '384x216' },
  ]
  for (const clip of clips) {
    const publisher = await publishFile(rig, server, await makeClip(clip))
    await expect
      .poll(() => channel.status)
      .toMatchObject({ fault: null, hasSound: clip !== clips[1] })
    await expect
      .poll(() => channel.video('sd').buffer.latest?.format.width)
      .toBe(parseInt(clip.size))
    await publisher.stop()
    await expect.poll(() => channel.status.fault).not.toBe(null)
  }
})

test('after a silence on an open socket, snapshots show the moment asked for', async () => {
  const rig = rigForTest()
  const server = await startMediaMtx(rig)
  const source = await startClockSource(rig, server, { width: 640, height: 360, fps: 15 })
  const { channel } = await openRawSource(source.url)
  await nextFrames(channel.original, 5)
  server.freeze()
  await expect.poll(() => channel.status.fault).toBe('silent')
  server.resume()
  await expect.poll(() => channel.status.fault).toBe(null)

  await expect
    .poll(async () => {
      const moment = cameraNow() - 200
      writeFileSync(rig.file('still.jpg'), (await renderJpeg(channel, moment)).jpeg)
      return Math.abs((await readPictureTime(rig.file('still.jpg')))! - moment)
    })
    .toBeLessThan(250)
})
