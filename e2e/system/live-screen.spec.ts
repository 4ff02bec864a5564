import type { Locator, Page } from '@playwright/test'
import { button, deviceCard, expectMovingVideo, openSignedIn } from '../support/app'
import { capture, untilAccepted } from '../support/captures'
import { PHONE } from '../support/chromium'
import { test as base, expect } from '../support/fixtures'
import { startCamera } from '../support/homecam'
import { smallSource } from './support/small-source'

const WINDOWS = {
  'small phone': { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  desktop: { width: 1440, height: 900 },
}

type Point = { x: number; y: number }

const test = base.extend<{ standIn: string; picture: Locator }>({
  standIn: ['', { option: true }],
  async picture({ page, rig, account, standIn }, use) {
    const name = 'A doorbell with a lengthy name'
    const source = standIn || (await smallSource(rig, { width: 960, height: 540, sound: true }))
    await startCamera(rig, account, { type: 'doorbell', name, source })
    await openSignedIn(page, account)
    await deviceCard(page, 'A doorbell').click()
    await expect(page.getByTestId('live-resolution')).toBeVisible()
    await use(page.locator('video'))
  },
})

test.use({ serviceWorkers: 'block' })

test.describe('with a battery, which makes the status longest', () => {
  test.use({ standIn: 'stand-in:porch' })

  test('every layout keeps the same picture, and controls that a thumb can hit', async ({
    page,
    picture,
  }) => {
    const element = await picture.elementHandle()
    await capture(page, 'Snapshot')

    for (const [name, size] of Object.entries(WINDOWS)) {
      await test.step(name, async () => {
        await page.setViewportSize(size)
        await expect(async () => {
          await page.keyboard.press('Shift')
          await expect(picture).toBeInViewport({ ratio: 1, timeout: 500 })
          const controls = ['Back', 'Status details', 'Full screen', 'Unmute', 'Quality: HD']
          for (const label of [...controls, 'Snapshot', 'Record', 'Last capture']) {
            const control = button(page, label)
            await expect(control, label).toBeInViewport({ ratio: 0.99, timeout: 500 })
            await control.click({ trial: true, timeout: 2000 })
            const { width, height } = (await control.boundingBox())!
            expect(Math.min(width, height), label).toBeGreaterThanOrEqual(44)
          }
        }).toPass()
      })
    }

    await expect(picture).toHaveCSS('object-fit', 'contain')
    expect(await element!.evaluate((node) => node.isConnected)).toBe(true)
    await expectMovingVideo(page)
  })
})

test('zoom stays put, by wheel, double tap and pinch', async ({ page, picture }) => {
  const whole = (await picture.boundingBox())!
  const point = { x: whole.x + whole.width * 0.3, y: whole.y + whole.height * 0.7 }
  const scale = async () => (await picture.boundingBox())!.width / whole.width
  const expectSpotAt = async ({ x, y }: Point) => {
    const box = (await picture.boundingBox())!
    expect((x - box.x) / box.width).toBeCloseTo(0.3, 1.7)
    expect((y - box.y) / box.height).toBeCloseTo(0.7, 1.7)
  }

  await page.mouse.move(point.x, point.y)
  // An emulated wheel counts in the device's pixels.
  await page.mouse.wheel(0, -600 * PHONE.deviceScaleFactor)
  await expect.poll(scale).toBeCloseTo(4)
  await expectSpotAt(point)

  await button(page, 'Quality: HD').click()
  await expect(page.getByTestId('live-resolution')).toHaveText(/×360$/)
  expect(await scale()).toBeCloseTo(4)
  await expectSpotAt(point)

  const before = (await picture.boundingBox())!
  await page.mouse.move(point.x, point.y)
  await page.mouse.down()
  await page.mouse.move(point.x + 100, point.y, { steps: 10 })
  await page.mouse.up()
  await expect.poll(async () => (await picture.boundingBox())!.x - before.x).toBeGreaterThan(60)

  await page.mouse.dblclick(point.x, point.y)
  await expect.poll(scale).toBeCloseTo(1, 3)
  await page.mouse.dblclick(point.x, point.y)
  await expect.poll(scale).toBeCloseTo(2.5, 3)
  await expectSpotAt(point)

  await pinchOut(page, point)
  await expect.poll(scale).toBeGreaterThan(3)
  await expectSpotAt(point)
})

test('the keyboard zooms, captures and works full screen', async ({ page, picture }) => {
  const whole = (await picture.boundingBox())!
  await tabTo(page, page.getByRole('img', { name: /^Picture from/ }))
  await page.keyboard.press('+')
  await expect.poll(async () => (await picture.boundingBox())!.width).toBeCloseTo(whole.width * 1.5)
  await page.keyboard.press('0')
  await expect.poll(() => picture.boundingBox()).toEqual(whole)

  await tabTo(page, button(page, 'Status details'))
  await page.keyboard.press('Enter')
  await expect(page.getByRole('dialog').getByText('Direct')).toBeVisible()
  await page.keyboard.press('Escape')

  await tabTo(page, button(page, 'Record'))
  await untilAccepted(page, () => page.keyboard.press('Space'))
  await expect(button(page, 'Stop recording')).toBeFocused()
  await page.keyboard.press('Space')
  await expect(button(page, 'Last capture')).toBeVisible()

  await tabTo(page, button(page, 'Full screen'))
  await page.keyboard.press('Enter')
  await expect(button(page, 'Exit full screen')).toBeVisible()
  await page.keyboard.press('Escape')
  await expect(button(page, 'Full screen')).toBeVisible()
})

test('in landscape the controls fade, and a tap, the mouse or a key brings them back', async ({
  page,
  picture,
}) => {
  await page.setViewportSize(WINDOWS.landscape)
  const controls = page.getByTestId('live-fading').filter({ has: button(page, 'Snapshot') })
  const signsOfLife = [
    () => page.touchscreen.tap(400, 200),
    () => page.mouse.move(300, 200),
    () => page.keyboard.press('Shift'),
  ]
  for (const wake of signsOfLife) {
    await expect(controls).toHaveCSS('opacity', '0')
    await wake()
    await expect(controls).toHaveCSS('opacity', '1')
  }
  expect(await picture.boundingBox()).toEqual({ x: 0, y: 0, ...WINDOWS.landscape })
})

async function tabTo(page: Page, target: Locator) {
  await expect(async () => {
    await page.keyboard.press('Tab')
    expect(await target.evaluate((node) => node === document.activeElement)).toBe(true)
  }).toPass({ intervals: [0] })
  await expect(target).not.toHaveCSS('outline-style', 'none')
}

async function pinchOut(page: Page, { x, y }: Point) {
  const session = await page.context().newCDPSession(page)
  for (let reach = 20; reach <= 80; reach += 5) {
    await session.send('Input.dispatchTouchEvent', {
      type: reach === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [
        { x: x - reach, y },
        { x: x + reach, y },
      ],
    })
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] })
}
