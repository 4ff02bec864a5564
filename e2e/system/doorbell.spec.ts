import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { Account } from '../support/account'
import { button, deviceCard, expectMovingVideo, openSignedIn, tab } from '../support/app'
import { capture } from '../support/captures'
import { leanChromium, PHONE } from '../support/chromium'
import { writeClockFile } from '../support/clock-source'
import { ringByCommand } from '../support/doorbell'
import { expect, test } from '../support/fixtures'
import { startCamera } from '../support/homecam'
import { openMicrophones, speakTone } from '../support/voice'

const SMALL = { width: 640, height: 360, kbps: 300, keyframeSeconds: 1, seconds: 2 }
const permissions = ['microphone']

test.use({ permissions, launchOptions: leanChromium(['--use-fake-device-for-media-stream']) })

test('a press rings two phones over their screens, and one of them gets the call', async ({
  rig,
  account,
  browser,
  page,
}) => {
  const source = await writeClockFile(rig.file('source.mp4'), SMALL)
  const other = await (await browser.newContext({ ...PHONE, permissions })).newPage()
  await speakTone(page, 700)
  const [door, garden] = await Promise.all([
    startCamera(rig, account, { type: 'doorbell', name: 'Door', source }),
    startCamera(rig, account, { name: 'Garden', source }),
    openSignedIn(page, account),
    openSignedIn(other, await Account.signIn(account)),
  ])
  await expect(ringByCommand(garden)).rejects.toThrow(/homecam: .* is no doorbell/)

  await deviceCard(page, 'Garden').click()
  await expectMovingVideo(page)
  await capture(page, 'Record')
  await button(page, 'Talk').tap()
  await expect(button(page, 'Stop talking')).toBeVisible()
  await tab(other, 'Account').click()
  await button(other, 'Delete account').click()
  const typed = other.getByRole('textbox', { name: 'Password', exact: true })
  await typed.fill('half typed')

  await test.step('declining silences one phone, and leaves its dialog as it was', async () => {
    await ringByCommand(door)
    await expect(other.getByRole('img', { name: 'Who rang' })).toBeVisible()
    await button(other, 'Decline').click()
    await expect(typed).toHaveValue('half typed')
  })

  await test.step('the ring has closed the microphone that it covers', async () => {
    await expect(button(page, 'Answer')).toBeVisible()
    expect(await openMicrophones(page)).toBe(0)
  })

  await test.step('another press rings the phone that declined', async () => {
    await ringByCommand(door)
    await expect(button(other, 'Answer')).toBeVisible()
  })

  await test.step('a press joins the call, and the other device goes on recording', async () => {
    await button(page, 'Answer').click()
    await expect(page).toHaveURL(new RegExp(`/live/${door.deviceId}`))
    await expect(button(page, 'End call')).toBeVisible()
    // The toast can be over before the command has exited.
    await Promise.all([
      expect(page.getByText('The doorbell was pressed.')).toBeVisible(),
      ringByCommand(door),
    ])
    await expect.poll(() => readdirSync(join(door.data, 'events'))).toEqual([])
    const { items } = await account.call('GET', '/alerts?type=doorbell_ring')
    expect(items).toHaveLength(1)
    await expect(button(other, 'Answer')).toBeHidden()
    await expect(button(page, 'End call')).toBeVisible()
    await page.goBack()
    await expect(button(page, 'Stop recording')).toBeVisible()
  })

  await test.step('of two phones that answer at once, one wins and one is told', async () => {
    const phones = [page, other]
    let release
    const bothAsked = new Promise((resolve) => (release = resolve))
    for (const phone of phones) {
      await phone.route('**/answer', (route) => bothAsked.then(() => route.continue()))
    }
    await ringByCommand(door)
    for (const phone of phones) await button(phone, 'Answer').click()
    release()
    const loser = await Promise.any(
      phones.map(async (phone) => {
        await phone.getByText('Answered on another phone.').waitFor()
        return phone
      })
    )
    const winner = loser === page ? other : page
    await expect(winner).toHaveURL(new RegExp(`/live/${door.deviceId}`))
    await expect(winner.getByRole('dialog')).toHaveCount(0)
    await expect(button(winner, 'End call')).toBeVisible()
    await expect(button(loser, 'Answer')).toBeHidden()
    expect(loser.url()).not.toContain(door.deviceId)
  })
  await other.context().close()
})
