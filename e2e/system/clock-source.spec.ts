import { writeClockFile } from '../support/clock-source'
import { expect, test } from '../support/fixtures'
import { watchFrames } from '../support/read-page-clock'

test('Chromium plays H.264, and the clock is read from its frames', async ({ page, rig }) => {
  const size = { width: 640, height: 360 }
  const file = await writeClockFile(rig.file('clock.mp4'), { ...size, seconds: 2, fps: 10 })
  await page.route('http://127.0.0.1/', (route) => route.fulfill({ contentType: 'text/html' }))
  await page.route('http://127.0.0.1/clock.mp4', (route) => route.fulfill({ path: file }))
  await page.goto('http://127.0.0.1/')
  const watcher = await watchFrames(page)

  await page.evaluate(() => {
    document.body.innerHTML = '<video src="clock.mp4" autoplay muted loop></video>'
  })

  expect(await watcher.waitForFrame(({ time }) => time >= 1000)).toMatchObject(size)
  const positions = Array.from({ length: 20 }, (_, frame) => frame * 100)
  for (const { time } of await watcher.frames()) expect(positions).toContain(time)
})
