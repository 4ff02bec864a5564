import { startClockSource, writeClockFile } from '../support/clock-source'
import { probe } from '../support/ffmpeg'
import { expect, test } from '../support/fixtures'
import { startDemo } from '../support/homecam'
import { watchCaptureAndShare } from '../support/main-flow'
import { startMediaMtx } from '../support/mediamtx'
import { readFrameTimes, readPictureTime } from '../support/read-file-clock'
import { expectAtTap } from '../support/stream-checks'

test('watch, snapshot, record and share an RTSP camera behind a password', async ({
  page,
  rig,
}) => {
  const password = 'p@ss#/%1@'
  const source = { width: 1280, height: 720, keyframeSeconds: 2, kbps: 2500 }
  const rtsp = await startMediaMtx(rig, { password })
  const camera = await startClockSource(rig, rtsp, { ...source, fps: 20, sound: true })
  const demo = await startDemo(rig, { args: ['--source', camera.url] })

  const { picture, clip, snapshot, start, stop } = await watchCaptureAndShare(
    page,
    demo,
    source,
    rig.root,
    10_000
  )

  expectAtTap(await readPictureTime(picture), {
    from: snapshot.before.time,
    to: snapshot.after.time,
  })

  const times = (await readFrameTimes(clip)).map(({ time }) => time)
  expect(times).toEqual(times.map((_, frame) => times[0] + frame * 50))
  expect(times[0]).toBeLessThan(start.before.time)
  expectAtTap(times.at(-1), { from: stop.before.time, to: stop.after.time })
  expect(demo.log).not.toContain(password)
})

test('watch, snapshot, record and share a video file that loops', async ({ page, rig }) => {
  const source = { width: 1280, height: 720, keyframeSeconds: 2, kbps: 1500 }
  const file = await writeClockFile(rig.file('a clock.mp4'), {
    ...source,
    fps: 10,
    seconds: 4,
    sound: true,
  })
  const demo = await startDemo(rig, { args: ['--source', file] })

  const { picture, clip } = await watchCaptureAndShare(page, demo, source, rig.root)

  expect(await readPictureTime(picture)).not.toBeNull()
  const times = (await readFrameTimes(clip)).map(({ time }) => time)
  expect(times).toEqual(times.map((_, frame) => (times[0] + frame * 100) % 4000))
  const { seconds, audio } = await probe(clip)
  expect(seconds).toBeCloseTo(times.length / 10, 0)
  expect(audio.codec_name).toBe('aac')
})
