import { statSync } from 'node:fs'
import type { Page } from '@playwright/test'
import { Account } from '../support/account'
import { button, deviceCard, expectMovingVideo, openSignedIn } from '../support/app'
import { leanChromium, PHONE } from '../support/chromium'
import { expect, test } from '../support/fixtures'
import { startCamera } from '../support/homecam'
import { countConnected, trackConnections } from '../support/page-connections'
import { expectTone } from '../support/stream-checks'
import { toneFile } from '../support/tone-file'
import { touch } from '../support/touch'
import { lastSamples, levelAt, openMicrophones, speakTone } from '../support/voice'

const FIRST_HZ = 700
const SECOND_HZ = 1200

test.use({
  serviceWorkers: 'block',
  launchOptions: leanChromium(['--use-fake-device-for-media-stream', '--deny-permission-prompts']),
})

test('a call goes both ways, for one phone at a time, until that phone vanishes', async ({
  page,
  browser,
  rig,
  account,
}) => {
  const speaker = rig.file('speaker.pcm')
  const { deviceId } = await startCamera(rig, account, {
    type: 'doorbell',
    source: await toneFile(rig),
    args: ['--speaker', `file:${speaker}`],
  })
  const expectVoice = (hertz: number) =>
    expect.poll(() => levelAt(lastSamples(speaker, 100), hertz)).toBeGreaterThan(0.2)
  const first = await (await browser.newContext(PHONE)).newPage()

  await test.step('an answered doorbell is a call in both directions', async () => {
    await giveMicrophone(first, FIRST_HZ)
    await trackConnections(first)
    await openSignedIn(first, await Account.signIn(account))
    await first.goto(new URL(`live/${deviceId}?talk=1`, `${account.url}/app/`).href)
    await expect(button(first, 'End call')).toBeVisible()
    await expect(first).not.toHaveURL(/talk=1/)
    await expectVoice(FIRST_HZ)
    await expectTone(first)
  })

  await test.step('the call goes on over a new connection', async () => {
    await first.evaluate(() => window.connections.at(-1)!.close())
    await expect.poll(() => countConnected(first)).toBe(1)
    // Half a second more, so that what is measured came over the new connection.
    const { size } = statSync(speaker)
    await expect.poll(() => statSync(speaker).size).toBeGreaterThan(size + 8000)
    await expectVoice(FIRST_HZ)
  })

  await test.step('a second phone is turned away, and lets go of its microphone', async () => {
    await giveMicrophone(page, SECOND_HZ)
    await watch(page, account)
    await button(page, 'Call').click()
    await expect(page.getByText('Device is in a call')).toBeVisible()
    expect(await openMicrophones(page)).toBe(0)
    await expectVoice(FIRST_HZ)
  })

  await test.step('the device is free once the first phone has vanished', async () => {
    await first.context().close()
    await expect(async () => {
      if (await button(page, 'Talk').isVisible()) await button(page, 'Talk').click()
      await expect(button(page, 'Stop talking')).toBeVisible({ timeout: 500 })
    }).toPass()
    await expectVoice(SECOND_HZ)
    await button(page, 'Stop talking').click()
  })

  await test.step('holding talks until the release', async () => {
    await button(page, 'Talk').hover()
    await page.mouse.down()
    await expect(button(page, 'Talking')).toBeVisible()
    await page.mouse.up()
    await expect(button(page, 'Talk')).toBeVisible()
    expect(await openMicrophones(page)).toBe(0)
  })

  await test.step('a finger may drift, in a panel that scrolls, until it lifts or is taken', async () => {
    await page.setViewportSize({ width: 360, height: 640 })
    for (const end of ['lift', 'cancel'] as const) {
      const finger = await touch(button(page, 'Talk'))
      await finger.drift(0, -20)
      await expect(button(page, 'Talking')).toBeVisible()
      await finger.drift(30, -150)
      await expectVoice(SECOND_HZ)
      expect(await openMicrophones(page)).toBe(1)
      await finger[end]()
      await expect(button(page, 'Talk')).toBeVisible()
      expect(await openMicrophones(page)).toBe(0)
    }
  })
})

async function giveMicrophone(page: Page, hertz: number) {
  await page.context().grantPermissions(['microphone'])
  await speakTone(page, hertz)
}

async function watch(page: Page, account: Account) {
  await openSignedIn(page, account)
  await deviceCard(page, 'Camera').click()
  await expectMovingVideo(page)
}
