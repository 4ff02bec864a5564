import { chromium } from '@playwright/test'
import { expect, onTestFinished, test } from 'vitest'
import { pressButton } from '../../camera/src/events/button-socket'
import { notification, startOnvifCamera } from '../../camera/test/support/mock-onvif'
import { Account } from '../support/account'
import { button, openSignedIn } from '../support/app'
import { leanChromium, PHONE } from '../support/chromium'
import { startCamera, startServer } from '../support/homecam'
import { rigForTest } from '../support/vitest-rig'

const VISITOR = 'tns1:RuleEngine/MyRuleDetector/Visitor'

test("a press on an ONVIF doorbell rings the app, with the visitor's picture", async () => {
  const rig = rigForTest()
  const browser = await chromium.launch(leanChromium())
  onTestFinished(() => browser.close())
  const doorbell = await startOnvifCamera({ only: '320x180' })
  const account = await Account.signUp((await startServer(rig)).url)
  const page = await browser.newPage(PHONE)
  const [{ deviceId, data }] = await Promise.all([
    startCamera(rig, account, { type: 'doorbell', source: doorbell.url }),
    openSignedIn(page, account),
  ])
  const rings = async () => (await account.call('GET', '/alerts?type=doorbell_ring')).items
  await expect.poll(() => doorbell.subscriptions.size).toBe(1)
  expect(await rings()).toEqual([])

  doorbell.notify(notification(VISITOR, false), notification(VISITOR, true))
  await page.getByRole('img', { name: 'Who rang' }).waitFor()
  await button(page, 'Answer').click()
  await page.waitForURL(new RegExp(`/live/${deviceId}`))

  // This phone has no microphone, and a second press still joins its call.
  await page.getByText(/Talk is off|Talk needs|microphone is missing/).waitFor()
  await pressButton(data)
  await page.getByText('The doorbell was pressed.').waitFor()
  expect(await button(page, 'Answer').count()).toBe(0)
  expect(await rings()).toMatchObject([{ deviceId }])
})
