import { createHash } from 'node:crypto'
import fs from 'node:fs'
import { join } from 'node:path'
import { pino } from 'pino'
import { expect, onTestFinished } from 'vitest'
import { Card } from '../../src/card/card'
import { nameOf } from '../../src/card/segment'
import { CardSlot } from '../../src/card/slot'
import { newFolder } from '../device/support'
import { FRAME_MS, steadySource } from './support'

export const T = 1_000_000
export const HOUR = 3_600_000
export const DAY = 24 * HOUR
const ALWAYS = { start: 0, end: Number.MAX_SAFE_INTEGER }
const LIMITS = { tickMs: 5, retryMs: 0, minFreeBytes: 0, segmentMs: 6000, pieceMs: 2000 }

/** A card with a steady source, whose clock moves only as it is played. */
export async function start(options: any = {}) {
  const { dir = newFolder(), dataDir = newFolder(), startAt = T, isPaired = false } = options
  const source = steadySource(startAt)
  const lines = []
  const card = await Card.open({
    ownerId: 'owner',
    channels: [source],
    log: pino({}, { write: (line) => lines.push(line) }),
    now: () => source.now,
    ...options,
    slot: await CardSlot.open({ dataDir, card: dir, isPaired, mountTables: options.mountTables }),
    limits: { ...LIMITS, ...options.limits },
  })
  onTestFinished(() => card.close())
  const states = [card.status.cardState]
  card.changes.on(
    () => states.at(-1) === card.status.cardState || states.push(card.status.cardState)
  )
  const spans = () => card.spans(0, ALWAYS)
  const feed = (seconds) => {
    for (let ms = 0; ms < seconds * 1000; ms += FRAME_MS) source.step()
  }
  const play = async (seconds, offsetMs = 0) => {
    feed(seconds)
    const edge = { start: source.now + offsetMs - 199, end: source.now + offsetMs }
    await expect.poll(() => card.spans(0, edge), { interval: 5 }).not.toEqual([])
  }
  const folder = join(dir, 'homecam-recordings')
  const reels = () => fs.readdirSync(folder).filter((name) => name.endsWith('.reel'))
  const becomes = (state) => expect.poll(() => card.status.cardState).toBe(state)
  const said = () => lines.join('')
  return { dir, dataDir, folder, card, source, states, spans, feed, play, reels, becomes, said }
}

/** A card as 0.1.0 and 0.2.0 left it: names and nothing else. Its segments last a second each. */
export function oldCard(count: number, bytes: number) {
  const dir = newFolder()
  const folder = join(dir, 'homecam-recordings')
  const owner = createHash('sha256').update('owner').digest('hex').slice(0, 8)
  fs.mkdirSync(folder)
  for (let number = 0; number < count; number++) {
    const times = { start: number * 1000, end: (number + 1) * 1000 }
    const name = nameOf({ number, owner, channel: 0, ...times, bytes, finished: true })
    fs.writeFileSync(join(folder, name), '')
  }
  return dir
}
