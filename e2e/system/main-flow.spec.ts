import { startClockSource } from '../support/clock-source'
import { expect, test } from '../support/fixtures'
import { startDemo } from '../support/homecam'
import { watchCaptureAndShare } from '../support/main-flow'
import { startMediaMtx } from '../support/mediamtx'
import { readFrameTimes, readPictureTime } from '../support/read-file-clock'

/** This tells the right moment from a wrong one. How close it comes is a benchmark's question. */
const LAG_MS = 2000

test('watch, snapshot, record and share an RTSP camera behind a password', async ({
  page,
  rig,
}) => {
  const password = 'p@ss#/%1@'
  const source = { width: 1280, height: 720, keyframeSeconds: 2, kbps: 2500 }
  const rtsp = await startMediaMtx(rig, { password })
  const camera = await startClockSource(rig, rtsp, { ...source, fps: 20, sound: true })
  const demo = await startDemo(rig, { args: ['--source', camera.url] })

  const { picture, clip, snapshot, recording } = await watchCaptureAndShare(
    page,
    demo,
    source,
    rig.root
  )

  const pictureTime = await readPictureTime(picture)
  expect(pictureTime).toBeGreaterThan(snapshot.from - LAG_MS)
  expect(pictureTime).toBeLessThan(snapshot.to + LAG_MS)

  const times = (await readFrameTimes(clip)).map(({ time }) => time)
  expect(times).toEqual(times.map((_, frame) => times[0] + frame * 50))
  expect(times[0]).toBeLessThan(recording.from)
  expect(Math.abs(times.at(-1) - recording.to)).toBeLessThan(LAG_MS)
  expect(demo.log).not.toContain(password)
})
