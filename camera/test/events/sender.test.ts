import { readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, onTestFinished, test, vi } from 'vitest'
import { ServerRefusal } from '../../src/api/call'
import { cameraNow } from '../../src/clock'
import { Outbox } from '../../src/events/outbox'
import { EventSender } from '../../src/events/sender'
import { log, newFolder } from '../device/support'

const JPEG = Buffer.from('ffd8ffe0', 'hex')

async function startSender(dir, reply) {
  const outbox = await Outbox.open({ dir, maxEvents: 3, log })
  const post = vi.fn(reply)
  const sender = new EventSender({ serial: 'HC-1', outbox, post, log })
  onTestFinished(async () => {
    sender.stop()
    await outbox.close()
  })
  return {
    outbox,
    sender,
    send: (type, at, picture?) => sender.send({ type, channel: 0, at, picture }),
    posted: (): any[] => post.mock.calls.map(([event]) => event),
  }
}

test('events outlast an outage and a restart, within the bound, and rings go first', async () => {
  const dir = newFolder()
  const before = await startSender(dir, () => Promise.reject(new Error('away')))
  before.send('doorbell_ring', 1)
  before.send('motion', 2)
  before.send('human', 3)
  before.send('doorbell_ring', 4)
  before.sender.stop()
  await before.outbox.close()
  writeFileSync(join(dir, 'torn.json.tmp'), '{"ty')

  const after = await startSender(dir, async () => {})
  await after.sender.flush()
  await after.sender.flush()
  expect(after.posted().map(({ ts }) => Date.parse(ts))).toEqual([1, 4, 3])
  expect(after.posted()[0].id).toBe(before.posted()[0].id)
  await after.outbox.close()
  expect(readdirSync(dir)).toEqual([])
})

test('an event from after a step of the clock keeps its age across a restart', async () => {
  const [dir, hourMs] = [newFolder(), 3_600_000]
  const wall = vi.spyOn(Date, 'now').mockImplementation(() => Math.round(cameraNow()) + 5 * hourMs)
  onTestFinished(() => wall.mockRestore())
  const before = await startSender(dir, () => Promise.reject(new Error('away')))
  await before.send('motion', cameraNow())
  before.sender.stop()

  const after = await startSender(dir, async () => {})
  await after.sender.flush()
  const [{ ts, sentAt }] = after.posted()
  for (const time of [ts, sentAt]) expect(Date.now() - Date.parse(time)).toBeLessThan(hourMs)
})

test('a ring waits neither for a stuck event nor for its picture', async () => {
  const stuckOnMotion = async ({ type }) => type === 'motion' && new Promise(() => {})
  const { send, posted } = await startSender(newFolder(), stuckOnMotion)
  send('motion', 1)
  send('doorbell_ring', 2, Promise.resolve(JPEG))
  const [, ring] = posted()
  expect(ring.type).toBe('doorbell_ring')
  expect(ring.thumbnailJpegBase64).toBeUndefined()
  await expect
    .poll(() => posted()[2])
    .toMatchObject({ id: ring.id, thumbnailJpegBase64: JPEG.toString('base64') })
})

test('an event that the server refuses for good does not block the next', async () => {
  const { send, outbox, posted } = await startSender(newFolder(), async ({ type }) => {
    throw new ServerRefusal('refused', 'No', type === 'motion')
  })
  send('motion', 1)
  send('human', 2)
  await expect.poll(() => posted().length).toBeGreaterThan(1)
  expect(outbox.waiting).toMatchObject([{ type: 'human' }])
})
