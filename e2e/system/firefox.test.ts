import type { Page } from 'puppeteer-core'
import { expect, onTestFinished, test } from 'vitest'
import { Account } from '../support/account'
import { launchFirefox } from '../support/firefox'
import { startCamera, startServer } from '../support/homecam'
import { litCorner, writeLitSource } from '../support/lit-corner'
import { rigForTest } from '../support/vitest-rig'

const TURNED_ASPECT_RATIO = 540 / 960
/** Not on a screen that another one covers. */
const SHOWN = ':not([aria-hidden=true] *)'
/** Firefox reports these as errors, though zod catches its trial of eval and a socket reconnects. */
const HANDLED = [
  /blocked a JavaScript eval/,
  /establish a connection to the server at ws:/,
  /The connection to ws:\S+ was interrupted/,
]

test('in Firefox a rotated camera plays turned, and so do its snapshot and clip', async () => {
  const rig = rigForTest()
  const account = await Account.signUp((await startServer(rig)).url)
  const source = await writeLitSource(rig.file('source.mp4'))
  const { deviceId } = await startCamera(rig, account, { source })
  const orientation = { rotation: 90, flipped: false }
  await account.call('PATCH', `/devices/${deviceId}`, { orientation })
  const browser = await launchFirefox()
  onTestFinished(() => browser.close())
  const page = await browser.newPage()
  const errors = []
  page.on(
    'pageerror',
    ({ message }) => HANDLED.some((text) => text.test(message)) || errors.push(message)
  )
  const tap = (name: string) => page.locator(`[aria-label^="${name}"]${SHOWN}`).click()
  const isRefused = () => document.body.innerText.includes('the picture is not live')
  async function capture(name: string) {
    do {
      await expect.poll(() => page.evaluate(isRefused)).toBe(false)
      await tap(name)
    } while (await page.evaluate(isRefused))
  }

  await page.goto(account.url)
  await page.locator('input[aria-label="E-mail"]').fill(account.email)
  await page.locator('input[aria-label="Password"]').fill(account.password)
  await page.keyboard.press('Enter')
  await tap('Camera')
  await page.locator('[data-testid=live-resolution]').wait()
  await expect.poll(() => cornerOnScreen(page, '[data-testid=live-picture]')).toBe('top right')

  await capture('Snapshot')
  await tap('Last capture')
  await expect.poll(() => cornerOnScreen(page, '[aria-label^=Picture][role=img]')).toBe('top right')
  await tap('Back')

  await page.locator('[data-testid=live-badge]').wait()
  await capture('Record')
  await page.waitForFunction(() =>
    /0:(0[2-9]|[1-5])/.test(
      document.querySelector('[data-testid=recording-timer]')?.textContent ?? ''
    )
  )
  await tap('Stop recording')
  await tap('Last capture')
  await page.waitForFunction(() =>
    [...document.querySelectorAll('video')].some((clip) => !clip.srcObject && clip.currentTime > 1)
  )
  await expect.poll(() => cornerOnScreen(page, 'video[src]')).toBe('top right')
  expect(errors).toEqual([])
})

/** Reads the screen's own pixels, where an upright picture fits the element. */
async function cornerOnScreen(page: Page, selector: string) {
  const element = await page.locator(selector + SHOWN).waitHandle()
  const box = (await element.boundingBox())!
  const width = Math.min(box.width, box.height * TURNED_ASPECT_RATIO)
  const height = width / TURNED_ASPECT_RATIO
  const [x, y] = [box.x + (box.width - width) / 2, box.y + (box.height - height) / 2]
  const shot = await page.screenshot({ clip: { x, y, width, height } })
  return litCorner('-', Buffer.from(shot))
}
