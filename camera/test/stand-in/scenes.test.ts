import { beforeAll, describe, expect, it } from 'vitest'
import { createScene, SCENE_NAMES, type Scene } from '../../src/stand-in'

const START = Date.UTC(2027, 0, 15, 8)
const CLOCK = { left: 900, right: 1260, top: 665, bottom: 705 }
const ABOVE_CLOCK = { left: 0, right: 1280, top: 0, bottom: CLOCK.top }

describe.each(SCENE_NAMES)('the %s scene', (name) => {
  let scene: Scene
  beforeAll(async () => {
    scene = await createScene(name)
  }, 60_000)

  it('is 720p in limited-range yuv420p', () => {
    const picture = scene.picture(START)
    expect(scene).toMatchObject({ width: 1280, height: 720, framesPerSecond: 15 })
    expect(picture.length).toBe(1280 * 720 * 1.5)
    expect(picture.subarray(0, 1280 * 720).every((luma) => luma >= 16 && luma <= 235)).toBe(true)
  })

  it('gives the same picture for a time, whatever was asked in between', () => {
    const first = scene.picture(START + 9000)
    scene.picture(START + 17_000).fill(0)
    expect(scene.picture(START + 9000).equals(first)).toBe(true)
  })

  it('always moves a little, with quiet spells between large movements', () => {
    const changes = Array.from({ length: 30 }, (_, index) => {
      const at = START + index * 2000
      return changedPixels(scene.picture(at), scene.picture(at + 700), ABOVE_CLOCK)
    })
    expect(changes.filter((count) => count > 0).length).toBeGreaterThan(27)
    expect(Math.max(...changes) - Math.min(...changes)).toBeGreaterThan(3000)
  }, 60_000)

  it('shows a clock that changes with the second', () => {
    const picture = scene.picture(START)
    expect(changedPixels(picture, scene.picture(START + 900), CLOCK)).toBe(0)
    expect(changedPixels(picture, scene.picture(START + 1000), CLOCK)).toBeGreaterThan(50)
  })

  it('sounds audible and unclipped', () => {
    const sound = scene.sound(START, scene.sampleRate * 20)
    const samples = new Int16Array(sound.buffer, sound.byteOffset, sound.length / 2)
    const peak = samples.reduce((most, sample) => Math.max(most, Math.abs(sample)), 0)
    expect(peak).toBeGreaterThan(1000)
    expect(peak).toBeLessThan(16_000)
  }, 60_000)

  it('sounds the same in pieces as in one call', () => {
    const at = START + 16_000.3
    const pieces = Array.from({ length: 50 }, (_, index) =>
      scene.sound(at + index * 20, scene.sampleRate / 50)
    )
    expect(Buffer.concat(pieces).equals(scene.sound(at, scene.sampleRate))).toBe(true)
  })
})

function changedPixels(before: Buffer, after: Buffer, { left, right, top, bottom }: typeof CLOCK) {
  let count = 0
  for (let y = top; y < bottom; y++) {
    for (let index = y * 1280 + left; index < y * 1280 + right; index++) {
      if (before[index] !== after[index]) count++
    }
  }
  return count
}
