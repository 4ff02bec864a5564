import type { Page } from '@playwright/test'
import { Account } from '../support/account'
import { button, openSignedIn, tab } from '../support/app'
import { pairBareDevice } from '../support/bare-device'
import { PHONE } from '../support/chromium'
import { expect, test as base } from '../support/fixtures'
import { loseReply } from '../support/lost-replies'

const test = base.extend<{ other: Page }>({
  async other({ browser, account }, use) {
    const context = await browser.newContext(PHONE)
    const other = await context.newPage()
    await openSignedIn(other, await Account.signIn(account))
    await use(other)
    await context.close()
  },
})

const sendAlerts = (page: Page) => page.getByRole('switch', { name: 'Send alerts' })

test('settings outlive a lost reply, reach the other phone, and are not saved over', async ({
  page,
  other,
  account,
}) => {
  const { deviceId } = await pairBareDevice(account, Date.now)
  await openSignedIn(page, account)
  for (const phone of [page, other]) await phone.goto(`${account.url}/app/settings/${deviceId}`)
  await button(other, 'Add window').click()

  const lost = await loseReply(page, 'PUT', /settings$/)
  await sendAlerts(page).click()
  await expect(sendAlerts(other)).not.toBeChecked()
  await button(page, 'Add window').click()
  await page.getByRole('textbox', { name: 'From' }).fill('8')
  await button(page, 'Save schedule').click()
  await expect(button(page, 'Save schedule')).toBeHidden()
  expect(lost.status()).toBe(200)
  await expect(sendAlerts(page)).not.toBeChecked()
  await expect(page.getByText(/not saved/i)).toBeHidden()

  await button(other, 'Save schedule').click()
  await expect(other.getByText(/another phone has changed the schedule/)).toBeVisible()
  await button(other, 'Save schedule').click()
  await expect(page.getByRole('textbox', { name: 'From' })).toHaveCount(2)
  expect(await account.call('GET', `/devices/${deviceId}/settings`)).toMatchObject({
    alertsEnabled: false,
    schedule: [{ start: '08:00' }, { start: '22:00' }],
  })

  await page.getByRole('textbox', { name: 'Find another zone' }).fill('new york')
  await button(page, 'America/New York').click()
  await expect(other.getByText(/by the time in America\/New York/)).toBeVisible()
})

test("alerts and the badge follow the other phone, also a removed device's", async ({
  page,
  other,
  account,
}) => {
  const device = await pairBareDevice(account, Date.now)
  await device.event('motion')
  await device.event('human')
  await account.call('DELETE', `/devices/${device.deviceId}`)
  await openSignedIn(page, account)
  for (const phone of [page, other]) {
    await expect(tab(phone, 'Alerts')).toContainText('2')
    await tab(phone, 'Alerts').click()
  }
  const unread = other.getByRole('button', { name: /unread$/ })
  await expect(unread).toHaveCount(2)

  await page.getByRole('button', { name: /^Delete: Motion/ }).click()
  await expect(unread).toHaveCount(1)
  await expect(tab(other, 'Alerts')).toContainText('1')
  await button(page, 'Mark all read').click()
  await expect(unread).toHaveCount(0)
  await expect(tab(other, 'Alerts')).not.toContainText('1')
})
