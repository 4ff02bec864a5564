import { expect, test } from 'vitest'
import { createScene } from '../../src/stand-in'
import { Head } from '../../src/stand-in/head'

/** The cat is in view. */
const AT = Date.UTC(2027, 0, 15, 8) + 9000

test('the living room turns all the way round, with its moving things, and comes home', async () => {
  const scene = await createScene('living-room')
  let now = 0
  const head = new Head(() => now)
  const look = (afterMs) => scene.picture(AT, undefined, head.aimAt((now += afterMs)))
  const home = look(0)

  await head.move({ x: -1, y: 0 })
  let before = home
  for (let step = 0; step < 8; step++) {
    const after = look(500)
    expect(mismatch(before, after, 600, 0), `step ${step}`).toBeLessThan(0.02)
    before = after
  }
  expect(before.equals(home)).toBe(true)

  await head.move({ x: 0, y: 1 })
  const raised = look(10_000)
  expect(mismatch(home, raised, 0, 120)).toBeLessThan(0.02)
  await head.move({ x: 1, y: 0 })
  const turned = look(700)
  await head.stop()
  expect(look(3000).equals(turned)).toBe(true)
  await head.goHome()
  expect(look(100).equals(home)).toBe(false)
  expect(look(2000).equals(home)).toBe(true)
}, 60_000)

/** The mean difference above the clock, if the picture has slid right and down by so much. */
function mismatch(before: Buffer, after: Buffer, right: number, down: number) {
  let sum = 0
  for (let y = down; y < 660; y++) {
    for (let x = right; x < 1280; x++) {
      sum += Math.abs(after[y * 1280 + x] - before[(y - down) * 1280 + x - right])
    }
  }
  return sum / ((660 - down) * (1280 - right))
}
