import { expect, test } from 'vitest'
import { startClockSource } from '../support/clock-source'
import { ffmpeg, probe } from '../support/ffmpeg'
import { startMediaMtx } from '../support/mediamtx'
import { readFrameTimes } from '../support/read-file-clock'
import { rigForTest } from '../support/vitest-rig'

test('the live source carries the wall clock on both streams, behind a password', async () => {
  const rig = rigForTest()
  const server = await startMediaMtx(rig, { password: 'secret' })
  const started = Date.now()
  const source = await startClockSource(rig, server, { fps: 10, substream: true, sound: true })
  const file = rig.file('recorded.mkv')
  const record = (url) =>
    ffmpeg(['-rtsp_transport', 'tcp', '-i', url, '-t', '3', '-c', 'copy', '-y', file])

  for (const [url, height] of [
    [source.url, 720],
    [source.substreamUrl, 360],
  ]) {
    await record(url)
    expect((await probe(file)).video.height).toBe(height)
    const times = (await readFrameTimes(file)).map(({ time }) => time)
    expect(times[0]).toBeGreaterThanOrEqual(started)
    expect(times.at(-1)).toBeLessThan(Date.now())
    expect(times).toEqual(times.map((_, frame) => times[0] + frame * 100))
  }
  await expect(record(server.publishUrl('clock'))).rejects.toThrow('401')
})
