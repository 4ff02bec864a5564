import { expect, test } from 'vitest'
import { writeClockFile } from '../support/clock-source'
import { decodeWarnings, ffmpeg, probe } from '../support/ffmpeg'
import { readBeepPositions, readFrameTimes, readPictureTime } from '../support/read-file-clock'
import { SAMPLES, decodeTimeCode, encodeTimeCode } from '../support/time-code'
import { rigForTest } from '../support/vitest-rig'

test('a time code with any one block wrong, or a plain row, reads as no time', () => {
  const time = Date.UTC(2030, 0, 1, 12, 0, 0, 123)
  const sampled = (blocks) => [...blocks].flatMap((grey) => [grey, grey, grey])
  const blocks = encodeTimeCode(time)
  expect(decodeTimeCode(sampled(blocks))).toBe(time)
  blocks.forEach((grey, at) =>
    expect(decodeTimeCode(sampled(blocks.with(at, 255 - grey)))).toBeNull()
  )
  for (const grey of [0, 255]) expect(decodeTimeCode(Array(SAMPLES).fill(grey))).toBeNull()
})

test('the clock is read from every frame after scaling and compression, in step with the beeps', async () => {
  const rig = rigForTest()
  const file = await writeClockFile(rig.file('clock.mp4'), { seconds: 3, fps: 10, sound: true })
  expect(await probe(file)).toMatchObject({
    video: { codec_name: 'h264', width: 1280, height: 720 },
    audio: { codec_name: 'aac' },
  })
  expect(await decodeWarnings(file)).toBe('')

  const small = rig.file('small.mp4')
  await ffmpeg(['-i', file, '-vf', 'scale=-2:360', '-preset', 'ultrafast', '-crf', '40', small])
  expect((await readFrameTimes(small)).map(({ time }) => time)).toEqual(
    Array.from({ length: 30 }, (_, frame) => frame * 100)
  )

  await ffmpeg(['-ss', '1.5', '-i', small, '-frames:v', '1', rig.file('still.jpg')])
  expect(await readPictureTime(rig.file('still.jpg'))).toBe(1500)
  expect(await readBeepPositions(file)).toEqual([
    expect.closeTo(1000, -1),
    expect.closeTo(2000, -1),
  ])
})
