import { expect, onTestFinished, test, vi } from 'vitest'
import { cameraNow } from '../../src/clock'
import { startMockCamera } from '../support/mock-rtsp'
import { decodeBrightness, nextFrames, openSource } from '../support/watch-channel'

const PASSWORD = 'p@ss#/%1@'

test.for([
  [PASSWORD, PASSWORD],
  [PASSWORD, encodeURIComponent(PASSWORD)],
  ['100%41', '100%41'],
])('the password %s connects when typed as %s', async ([password, typed]) => {
  const { port } = await startMockCamera({}, password)
  const { channel, lines } = await openSource(`rtsp://admin:${typed}@127.0.0.1:${port}/live`)
  await nextFrames(channel.original, 1)
  expect(lines).toEqual([])
})

test('each fault has its own code and one line, without the password', async () => {
  const [camera, gone] = [await startMockCamera({}, PASSWORD), await startMockCamera()]
  gone.close()
  const opened = await Promise.all([
    openSource(camera.url.replace(PASSWORD, `${PASSWORD}x`)),
    openSource(camera.url.replace('/live', '/password=p@ss')),
    openSource(gone.url.replace('//', `//admin:${PASSWORD}@`)),
  ])
  const faults = () => opened.map(({ channel }) => channel.status.fault)
  await expect.poll(faults).toEqual(['wrong_password', 'wrong_path', 'unreachable'])
  await expect.poll(camera.connections).toBeGreaterThan(4)
  expect(opened.map(({ lines }) => lines)).toEqual([
    [expect.stringContaining('refused the user name or password')],
    [expect.stringContaining('has no stream at that path')],
    [expect.stringContaining('cannot be reached')],
  ])
  expect(opened.flatMap(({ lines }) => lines).join()).not.toMatch(/p@ss|p%40ss/)
})

test('a camera that goes silent, then returns with sound only, recovers', async () => {
  const camera = await startMockCamera()
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  onTestFinished(() => void vi.useRealTimers())
  const { channel, startWatchdog } = await openSource(camera.url)
  await nextFrames(channel.original, 3)
  startWatchdog()
  camera.silent = true
  await expect.poll(() => vi.advanceTimersByTime(1000) && channel.status.fault).toBe('silent')
  camera.soundOnly = true
  camera.hangUp()
  await expect.poll(() => channel.status.fault).toBe('not_video')
  const backAt = cameraNow()
  Object.assign(camera, { silent: false, soundOnly: false })
  await expect.poll(() => channel.status.fault).toBe(null)
  await expect.poll(() => channel.video('sd').buffer.latest?.at).toBeGreaterThan(backAt)

  const frames = channel.original.from(0)
  const times = frames.map(({ decodeAt }) => decodeAt)
  expect(times[0]).toBeLessThan(backAt)
  expect(times).toEqual([...new Set(times)].sort())
  expect(await decodeBrightness(frames)).toHaveLength(frames.length)
})

test('SD is the substream, and is made while that is down', async () => {
  const main = await startMockCamera({ size: '480x270' })
  const substream = await startMockCamera({ size: '256x144' })
  const { channel } = await openSource(main.url, substream.url)
  const width = () => channel.video('sd').buffer.latest?.format.width
  await expect.poll(width).toBe(256)
  substream.silent = true
  await expect.poll(width).toBe(480)
  expect(channel.status.fault).toBe(null)
  substream.silent = false
  await expect.poll(width).toBe(256)
})

test('a squeezed substream gets the shape of the main stream', async () => {
  const main = await startMockCamera({ picture: 'color=c=black' })
  const substream = await startMockCamera({ size: '160x120', picture: 'color=c=white' })
  const { channel } = await openSource(main.url, substream.url)
  const { buffer } = channel.video('sd')
  await expect
    .poll(async () => {
      const frames = buffer.from(Infinity)
      return [frames[0].format.width, (await decodeBrightness(frames))[0] > 200]
    })
    .toEqual([320, true])
})
