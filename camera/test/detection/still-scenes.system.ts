import { expect, test } from 'vitest'
import { detectIn, POOR_STREAMS, STILL_SCENES } from '../support/still-scenes'

const SENSITIVITIES = [1, 2, 3, 4, 5]
const NOTHING = SENSITIVITIES.map(() => ({ motion: 0, looks: 0 }))
const FAIR_STREAM = { noise: 8, encoder: '-b:v 256k -maxrate 256k -bufsize 256k -g 30' }

test.each([
  ['gravel', 'starved'],
  ['gravel', 'starved and noisy'],
  ['lawn', 'starved'],
  ['lawn', 'noisy'],
  ['dunes', 'noisy'],
  ['fractal', 'starved and noisy'],
])('still %s in a %s stream is no motion, and wakes no model', async (scene, stream) => {
  const footage = { scene: STILL_SCENES[scene], stream: POOR_STREAMS[stream], seconds: 5 }
  expect(await detectIn(footage, SENSITIVITIES)).toEqual(NOTHING)
})

test.each([
  ['a cat', STILL_SCENES.fractal, { size: '40x24', colour: '0x303030', x: '40+t*90' }],
  ['a slow walker', STILL_SCENES.fractal, { size: '30x90', colour: '0x404040', x: '100+t*20' }],
  ['a waving arm', STILL_SCENES.dunes, { size: '24x50', colour: '0x202020', x: '200+20*sin(t*9)' }],
  ['grey on gravel', STILL_SCENES.gravel, { size: '30x80', colour: 'gray', x: '40+t*60' }],
  ['grey on grey', 'color=gray', { size: '30x90', colour: '0x606060', x: '10+t*40' }],
])('%s is found through noise and coarse keyframes', async (_, scene, mover) => {
  const counts = await detectIn({ scene, mover, stream: FAIR_STREAM, seconds: 4 }, [3, 4, 5])
  for (const { motion, looks } of counts) {
    expect(motion).toBeGreaterThan(5)
    expect(looks).toBeGreaterThan(0)
  }
})
