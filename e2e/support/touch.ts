import type { Locator } from '@playwright/test'

/** Puts a finger on the middle of the target, as the browser's own touch input. */
export async function touch(target: Locator) {
  await target.scrollIntoViewIfNeeded()
  const box = (await target.boundingBox())!
  const point = { x: box.x + box.width / 2, y: box.y + box.height / 2 }
  const page = target.page()
  const screen = await page.context().newCDPSession(page)
  const send = (type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel', down = true) =>
    screen.send('Input.dispatchTouchEvent', { type, touchPoints: down ? [point] : [] })
  await send('touchStart')
  return {
    async drift(x: number, y: number, steps = 10) {
      for (let step = 0; step < steps; step++) {
        point.x += x / steps
        point.y += y / steps
        await send('touchMove')
      }
    },
    lift: () => send('touchEnd', false),
    cancel: () => send('touchCancel', false),
  }
}
