import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { button, openSignedIn, tab } from '../support/app'
import { expect, test } from '../support/fixtures'
import { startCamera } from '../support/homecam'
import { toneFile } from '../support/tone-file'

const recordingsOf = ({ data }) =>
  readdirSync(join(data, 'card'), { recursive: true }).filter((name) => /\d{13}/.test(String(name)))

test('cards are called erased only once they are', async ({ page, rig, account }) => {
  const source = await toneFile(rig)
  const porch = await startCamera(rig, account, { name: 'Porch', card: true, source })
  const shed = await startCamera(rig, account, { name: 'Shed', card: true, source })
  for (const camera of [porch, shed]) await expect.poll(() => recordingsOf(camera)).not.toEqual([])
  await openSignedIn(page, account)

  await page.goto(`${account.url}/app/settings/${porch.deviceId}`)
  await button(page, 'Remove device').click()
  await expect(page.getByText(/Recordings stay on the card of Porch/)).toBeVisible()
  await page.getByRole('switch', { name: 'Also erase its recordings' }).click()
  await button(page, 'Remove').click()
  await expect(page.getByText('Recordings erased: Porch.')).toBeVisible()
  expect(recordingsOf(porch)).toEqual([])

  await shed.stop()
  await tab(page, 'Account').click()
  await button(page, 'Delete account').click()
  await page.getByRole('switch', { name: 'Also erase its recordings' }).click()
  await page.getByLabel('Password', { exact: true }).fill(account.password)
  await button(page, 'Delete for good').click()
  await expect(page.getByText(/Erasing is not confirmed yet: Shed/)).toBeVisible()
  expect(recordingsOf(shed)).not.toEqual([])
  await shed.restart()
  await expect(page.getByText('Recordings erased: Shed.')).toBeVisible()
  expect(recordingsOf(shed)).toEqual([])
})
