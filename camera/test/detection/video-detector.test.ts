import { DEFAULT_SETTINGS } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { VideoDetector } from '../../src/detection/video-detector'

const [WIDTH, HEIGHT] = [416, 234]
const STEP_MS = 125

type Scene = (x: number, y: number, step: number) => number

const wall: Scene = (x, y) => 60 + ((Math.floor(x / 20) + Math.floor(y / 20)) % 2) * 40
const walker =
  (height: number): Scene =>
  (x, y, step) =>
    y < height && x >= step * 6 && x < step * 6 + 12 ? 220 : wall(x, y, step)
const fan: Scene = (x, y, step) => (x < 30 && y < 30 ? (step % 2) * 200 : wall(x, y, step))

async function watch(scene: Scene, { sensitivity = 3, isTurning = false, steps = 24 } = {}) {
  const seen = { motion: 0, looks: [] as number[] }
  const detector = new VideoDetector({
    settings: () => ({ ...DEFAULT_SETTINGS, sensitivity }),
    isTurning: () => isTurning,
    models: {
      isReady: () => true,
      inTurn: (work) => work(),
      async score(type, { at }: any) {
        if (type === 'human') seen.looks.push(at)
        return 0
      },
    },
    onFound: () => seen.motion++,
  })
  for (let step = 0; step < steps; step++) {
    const rgb = new Uint8Array(WIDTH * HEIGHT * 3)
    for (let pixel = 0; pixel < WIDTH * HEIGHT; pixel++) {
      const byte = pixel * 3
      rgb[byte] =
        rgb[byte + 1] =
        rgb[byte + 2] =
          scene(pixel % WIDTH, Math.floor(pixel / WIDTH), step)
    }
    await detector.analyse({ width: WIDTH, height: HEIGHT, rgb, at: step * STEP_MS })
  }
  return seen
}

test('each step of sensitivity finds something smaller', async () => {
  for (const [index, height] of [210, 90, 36, 21, 12].entries()) {
    const sensitivity = index + 1
    expect((await watch(walker(height), { sensitivity, steps: 4 })).motion).toBeGreaterThan(0)
    if (sensitivity === 1) continue
    expect((await watch(walker(height), { sensitivity: index, steps: 4 })).motion).toBe(0)
  }
})

test('a burnt-in clock, a lamp and a turning camera are not motion', async () => {
  const clock: Scene = (x, y, step) =>
    y < 14 && x < 150 ? (Math.floor(step / 8) % 2) * 255 : wall(x, y, step)
  const lamp: Scene = (x, y, step) => wall(x, y, step) + Math.min(Math.max(step - 5, 0), 4) * 30
  const turned: Scene = (x, y, step) => wall(x + step * 7, y, step)
  expect(await watch(clock, { sensitivity: 5 })).toEqual({ motion: 0, looks: [] })
  expect((await watch(lamp, { sensitivity: 5 })).motion).toBe(0)
  expect((await watch(turned, { sensitivity: 5 })).motion).toBe(0)
  expect(await watch(walker(200), { isTurning: true })).toEqual({ motion: 0, looks: [] })
})

test('the models look at once at an arrival, and seldom at a fan', async () => {
  const { looks } = await watch(fan, { steps: 96 })
  expect(looks.slice(0, 2)).toEqual([2 * STEP_MS, 4 * STEP_MS])
  expect(looks.filter((at) => at > 4000)).toHaveLength(2)
})
