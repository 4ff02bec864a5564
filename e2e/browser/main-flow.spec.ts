import { writeClockFile } from '../support/clock-source'
import { probe } from '../support/ffmpeg'
import { expect, test } from '../support/fixtures'
import { startDemo } from '../support/homecam'
import { watchCaptureAndShare } from '../support/main-flow'
import { readFrameTimes, readPictureTime } from '../support/read-file-clock'
import { sharedMedia } from '../support/shared-media'

/** Longer than the file that loops. */
const RECORD_MS = 5000

test('watch, snapshot, record and share a video file that loops', async ({ page, rig }) => {
  const source = { width: 1280, height: 720, keyframeSeconds: 2, kbps: 1500 }
  const file = await writeClockFile(rig.file('a clock.mp4'), {
    ...source,
    fps: 10,
    seconds: 4,
    sound: true,
  })
  const demo = await startDemo(rig, { args: ['--source', file] })

  const { picture, clip } = await watchCaptureAndShare(page, demo, source, rig.root, RECORD_MS)

  expect(await readPictureTime(picture)).not.toBeNull()
  const times = (await readFrameTimes(clip)).map(({ time }) => time)
  expect(times).toEqual(times.map((_, frame) => (times[0] + frame * 100) % 4000))
  const { seconds, audio } = await probe(clip)
  expect(seconds).toBeCloseTo(times.length / 10, 0)
  expect(audio.codec_name).toBe('aac')
})

test('watch, snapshot, record and share real footage with B-frames', async ({ page, rig }) => {
  const footage = sharedMedia('video/one-by-one-person-detection.mp4')
  test.skip(footage.skip, footage.reason)
  const { width, height } = (await probe(footage.file)).video
  const source = { width, height, keyframeSeconds: 2 }
  const demo = await startDemo(rig, { args: ['--source', footage.file] })

  const { clip } = await watchCaptureAndShare(page, demo, source, rig.root, RECORD_MS)

  expect((await probe(clip)).audio).toBeUndefined()
})
