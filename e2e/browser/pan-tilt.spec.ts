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

  // A picture that stalls on a loaded machine rightly ends a hold, so it is tried again.
  const hold = (dir: string, press: () => Promise<unknown>, release: () => Promise<unknown>) =>
    expect(async () => {
      await page.evaluate(() => (window.ptz.sent = []))
      await press()
      await expect
        .poll(sent, { intervals: [100], timeout: 5000 })
        .toMatch(new RegExp(`(${dir} ?){4}|stop`))
        .finally(release)
      await expect.poll(sent, { timeout: 5000 }).toMatch(new RegExp(`^(${dir} ){4,}stop$`))
    }).toPass()

  await test.step('hold left for a second', async () => {
    const { x, y, width, height } = (await button(page, 'Pan left').boundingBox())!
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44)
    const screen = await page.context().newCDPSession(page)
    const touchPoints = [{ x: x + width / 2, y: y + height / 2 }]
    await hold(
      'left',
      () => screen.send('Input.dispatchTouchEvent', { type: 'touchStart', touchPoints }),
      () => screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
    )
    await expect.poll(() => hasTurnedFrom(page, home)).toBe(true)
  })

  await test.step('return home', async () => {
    await button(page, 'Return home').click()
    await expect.poll(() => hasTurnedFrom(page, home)).toBe(false)
  })

  await test.step('by keyboard in landscape, with the stop lost', async () => {
    await page.setViewportSize({ width: 844, height: 390 })
    await expect(page.getByTestId('live-fading').first()).toBeAttached()
    await page.evaluate(() => (window.ptz.losesStop = true))
    const press = async () => {
      await button(page, 'Pan right').focus()
      await page.keyboard.down('Space')
      // A held key repeats.
      await page.keyboard.down('Space')
    }
    await hold('right', press, () => page.keyboard.up('Space'))
    await expect.poll(() => hasTurnedFrom(page, home)).toBe(true)
    await outlookAtRest(page)
  })
})
