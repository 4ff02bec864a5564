import { button, deviceCard, expectMovingVideo, openSignedIn } from '../support/app'
import { expect, test } from '../support/fixtures'
import { startCamera } from '../support/homecam'
import { hasTurnedFrom, outlookAtRest, watchTurning } from '../support/page-turning'

declare global {
  interface Window {
    ptz: { sent: string[]; losesStop: boolean }
  }
}

test('holding left turns the camera until release, even if the stop is lost', async ({
  page,
  rig,
  account,
}) => {
  await page.addInitScript(() => {
    window.ptz = { sent: [], losesStop: false }
    const send: (text: string) => void = RTCDataChannel.prototype.send
    RTCDataChannel.prototype.send = function (data: unknown) {
      const { cmd, dir } = JSON.parse(data as string)
      if (cmd === 'ptz') window.ptz.sent.push(dir)
      if (dir !== 'stop' || !window.ptz.losesStop) send.call(this, data as string)
    }
  })
  const sent = () => page.evaluate(() => window.ptz.sent.join(' '))
  await startCamera(rig, account, { type: 'ptz_camera', source: 'stand-in:living-room' })
  await openSignedIn(page, account)
  await deviceCard(page, 'Camera').click()
  await expectMovingVideo(page)
  await watchTurning(page)
  const home = await outlookAtRest(page)

  await test.step('hold left for a second', async () => {
    await button(page, 'Pan left').hover()
    await page.mouse.down()
    await expect.poll(sent, { intervals: [100] }).toMatch(/(left ){3}left/)
    await page.mouse.up()
    await expect.poll(sent).toMatch(/^(left ){4,}stop$/)
    await expect.poll(() => hasTurnedFrom(page, home)).toBe(true)
  })

  await test.step('return home', async () => {
    await button(page, 'Return home').click()
    await expect.poll(() => hasTurnedFrom(page, home)).toBe(false)
  })

  await test.step('by keyboard in landscape, with the stop lost', async () => {
    await page.setViewportSize({ width: 844, height: 390 })
    await expect(page.getByTestId('live-fading').first()).toBeAttached()
    await page.evaluate(() => (window.ptz = { sent: [], losesStop: true }))
    await page.keyboard.press('Shift')
    await button(page, 'Pan right').focus()
    await page.keyboard.down('Space')
    await page.keyboard.down('Space')
    await expect.poll(sent, { intervals: [100] }).toMatch(/right right/)
    await page.keyboard.up('Space')
    await expect.poll(sent).toMatch(/^(right )+stop$/)
    await expect.poll(() => hasTurnedFrom(page, home)).toBe(true)
    await outlookAtRest(page)
  })
})
