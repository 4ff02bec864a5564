import { expect, it, vi } from 'vitest'
import { LiveSound } from '../../src/media/live-sound'
import { WarmBuffer } from '../../src/media/warm-buffer'

vi.mock('../../src/media/sound-converter', () => ({
  SoundConverter: class {
    constructor(
      private target,
      private onFrame
    ) {}
    write = ({ at }) => this.onFrame({ at, decodeAt: at, key: true, data: this.target })
    stop() {}
  },
}))

it('takes the lowered copy only while a voice plays, with no packet lost or doubled', () => {
  const buffer = new WarmBuffer({ keepMs: 5000, maxBytes: 1e6 })
  const taken: string[] = []
  buffer.arrivals.on(({ data }) => taken.push(data))
  const sound = new LiveSound(buffer)

  const ducker = sound.ducker()
  sound.write({ at: 0 })
  ducker.lowerUntil(50)
  for (const at of [20, 40, 60]) sound.write({ at })
  ducker.lowerUntil(500)
  ducker.release()
  sound.write({ at: 80 })

  expect(taken).toEqual(['opus', 'loweredOpus', 'loweredOpus', 'opus', 'opus'])
})
