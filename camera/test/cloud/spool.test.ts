import { pino } from 'pino'
import { afterEach, expect, test, vi } from 'vitest'
import { cameraNow } from '../../src/clock'
import { CLOUD_LIMITS } from '../../src/cloud/limits'
import { Spool } from '../../src/cloud/spool'
import { Uploader } from '../../src/cloud/uploader'
import { ServerRefusal } from '../../src/device/server-call'
import { newFolder } from '../device/support'

const HOUR = 3_600_000

afterEach(() => vi.restoreAllMocks())

function setWallClock(leadMs: number) {
  vi.spyOn(Date, 'now').mockImplementation(() => Math.round(cameraNow()) + leadMs)
}

async function openSpool(dir: string) {
  const logged: string[] = []
  const log = pino({}, { write: (line) => logged.push(JSON.parse(line).msg) })
  const options = { dir, log, limits: { ...CLOUD_LIMITS, spooledClips: 3, minFreeBytes: 0 } }
  const spool = await Spool.open(options)
  async function add(eventType) {
    const clip = spool.begin({ channel: 0, eventType })
    clip.reel.append({ kind: 'end', at: 0 } as any)
    spool.finish(clip)
    await spool.settle()
  }
  const types = () => [...spool.waiting].map(({ label }) => label.eventType)
  return { spool, options, logged, add, types }
}

test('a full spool drops what came first, whatever the clock said, and rings last', async () => {
  const dir = newFolder()
  const first = await openSpool(dir)
  await first.add('doorbell_ring')
  await first.add('motion')
  setWallClock(-1000 * HOUR)
  await (await openSpool(dir)).add('human')
  const { add, types, logged } = await openSpool(dir)
  await add('face')
  expect(types()).toEqual(['doorbell_ring', 'human', 'face'])
  expect(logged).toEqual([expect.stringMatching(/^Dropped 1 cloud clips/)])
})

test('a clip filmed after a step keeps its age across a restart', async () => {
  const dir = newFolder()
  setWallClock(5 * HOUR)
  await (await openSpool(dir)).add('motion')
  const [clip] = (await openSpool(dir)).spool.waiting
  expect(Math.abs(clip.now() - cameraNow())).toBeLessThan(HOUR)
})

test.each([
  ['not_found', 1],
  ['unauthorized', 1],
  ['plan_off', 0],
])('a refusal with %s leaves %d clips', async (code, left) => {
  const { spool, options, add } = await openSpool(newFolder())
  await add('motion')
  const call = () => Promise.reject(new ServerRefusal(code, 'No', true))
  const uploader = new Uploader({ ...options, spool, call })
  await uploader.flush()
  uploader.stop()
  expect(spool.waiting.size).toBe(left)
})
