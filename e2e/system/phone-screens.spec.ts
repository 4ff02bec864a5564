import { button, deviceCard, galleryItems, openSignedIn, tab } from '../support/app'
import { capture, openLiveView } from '../support/captures'
import { ringByCommand } from '../support/doorbell'
import { expect, test } from '../support/fixtures'
import { startCamera } from '../support/homecam'
import { expectFitsEveryPhone } from '../support/layout'
import { smallSource } from './support/small-source'

test("a new account's screens fit every phone, upright and on its side", async ({
  page,
  account,
}) => {
  await page.goto(account.url)
  await expectFitsEveryPhone(button(page, 'Sign in'))
  await openSignedIn(page, account)
  await expectFitsEveryPhone(page.getByText('No devices yet'))
  await tab(page, 'Gallery').tap()
  await expectFitsEveryPhone(page.getByText('No captures yet'))
  await tab(page, 'Account').tap()
  await expectFitsEveryPhone(button(page, 'Sign out'))

  await tab(page, 'Devices').tap()
  await button(page, 'Add').tap()
  await expectFitsEveryPhone(button(page, 'Doorbell'))
  await button(page, 'Doorbell').tap()
  await expectFitsEveryPhone(button(page, 'Skip Wi-Fi'))
  await button(page, 'Skip Wi-Fi').tap()
  await expectFitsEveryPhone(page.getByRole('timer'))
})

test("a device's screens fit every phone, and no toast covers anything", async ({
  page,
  rig,
  account,
}) => {
  const name = 'A doorbell with a lengthy name'
  const source = await smallSource(rig)
  const door = await startCamera(rig, account, { type: 'doorbell', name, source })
  await openSignedIn(page, account)
  await expectFitsEveryPhone(deviceCard(page, name))

  await openLiveView(page, name)
  await capture(page, 'Record')
  await expectFitsEveryPhone(button(page, 'Stop recording'))
  await button(page, 'Stop recording').tap()
  await button(page, 'Status details').tap()
  await expectFitsEveryPhone(button(page, 'Close'))
  await button(page, 'Close').tap()
  await expectFitsEveryPhone(page.getByRole('status').getByText(/sound/), async () => {
    await page.keyboard.press('Shift')
    await button(page, 'No sound').tap()
  })

  await ringByCommand(door)
  await expect(button(page, 'Decline')).toBeVisible()
  await expectFitsEveryPhone(page.getByRole('dialog').getByText(/sound/), () =>
    page.locator('[aria-label="No sound"]').dispatchEvent('click')
  )
  await button(page, 'Decline').tap()
  await button(page, 'Playback').tap()
  await expectFitsEveryPhone(button(page, 'Export clip'))
  await button(page, 'Back').tap()
  await button(page, 'Device settings').tap()
  await button(page, 'Remove device').tap()
  await expectFitsEveryPhone(button(page, 'Remove'))
  await button(page, 'Cancel').tap()
  await expectFitsEveryPhone(button(page, 'Remove device'))

  await page.goto(`${account.url}/app/alerts`)
  await expectFitsEveryPhone(button(page, 'Mark all read'))
  await tab(page, 'Gallery').tap()
  await galleryItems(page, 'Clip').tap()
  const downloaded = page.getByText('Download started')
  await expectFitsEveryPhone(downloaded, () => button(page, 'Download').tap())
  await button(page, 'Trim').tap()
  await expectFitsEveryPhone(button(page, 'Save as new clip'))
  await button(page, 'Cancel').tap()
  await button(page, 'Back').tap()
  await expectFitsEveryPhone(button(page, 'Select all'), async () => {
    if (await button(page, 'Select').isHidden()) await button(page, 'Cancel').tap()
    await button(page, 'Select').tap()
    await button(page, 'Select all').tap()
    await button(page, 'Download').tap()
    await expect(downloaded).toBeVisible()
    await button(page, 'Select').tap()
  })
})
