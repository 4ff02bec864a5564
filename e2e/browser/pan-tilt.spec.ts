import { button, deviceCard, expectMovingVideo, openSignedIn } from '../support/app'
import { expect, test } from '../support/fixtures'
import { startCamera } from '../support/homecam'
import { trackConnections } from '../support/page-connections'
import { hasTurnedFrom, outlookAtRest, watchTurning } from '../support/page-turning'
import { touch } from '../support/touch'

test.use({ serviceWorkers: 'block' })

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
  await trackConnections(page)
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

  await test.step('hold left for a second, with a finger that drifts', async () => {
    const { width, height } = (await button(page, 'Pan left').boundingBox())!
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44)
    let finger
    const press = async () => {
      finger = await touch(button(page, 'Pan left'))
      await finger.drift(20, -120)
    }
    await hold('left', press, () => finger.lift())
    await expect.poll(() => hasTurnedFrom(page, home)).toBe(true)
  })

  await test.step('a button that is let go after a reconnection turns nothing', async () => {
    await page.evaluate(() => (window.ptz.sent = []))
    await button(page, 'Pan left').hover()
    await page.mouse.down()
    // The page itself watches, since the button can be back between two looks from here.
    const seen = await page.evaluateHandle(() => {
      const state = { disabled: false }
      const look = () => {
        state.disabled ||= !!document.querySelector('[aria-label="Pan left"][aria-disabled=true]')
      }
      new MutationObserver(look).observe(document, {
        attributes: true,
        childList: true,
        subtree: true,
      })
      look()
      window.connections.at(-1)!.close()
      return state
    })
    await expect.poll(() => seen.jsonValue()).toEqual({ disabled: true })
    await expectMovingVideo(page)
    await expect(button(page, 'Pan left')).toBeEnabled()
    await page.evaluate(() => (window.ptz.sent = []))
    await page.mouse.up()
    expect(await sent()).not.toContain('left')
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
