import { probe } from '../support/ffmpeg'
import { expect, test } from '../support/fixtures'
import { startDemo } from '../support/homecam'
import { watchCaptureAndShare } from '../support/main-flow'
import { sharedMedia } from '../support/shared-media'

test('watch, snapshot, record and share real footage with B-frames', async ({ page, rig }) => {
  const footage = sharedMedia('video/one-by-one-person-detection.mp4')
  test.skip(footage.skip, footage.reason)
  const { width, height } = (await probe(footage.file)).video
  const source = { width, height, keyframeSeconds: 2 }
  const demo = await startDemo(rig, { args: ['--source', footage.file] })

  const { clip } = await watchCaptureAndShare(page, demo, source, rig.root)

  expect((await probe(clip)).audio).toBeUndefined()
})
