import { pino } from 'pino'
import { afterEach, expect, test, vi } from 'vitest'
import { ServerRefusal } from '../../src/api/call'
import { cameraNow } from '../../src/clock'
import { CLOUD_LIMITS } from '../../src/cloud/limits'
import { UploadQueue } from '../../src/cloud/upload-queue'
import { createUploader } from '../../src/cloud/uploader'
import { newFolder } from '../device/support'

const HOUR = 3_600_000

afterEach(() => vi.restoreAllMocks())

function setWallClock(leadMs: number) {
  vi.spyOn(Date, 'now').mockImplementation(() => Math.round(cameraNow()) + leadMs)
}

async function openQueue(dir: string) {
  const logged: string[] = []
  const log = pino({}, { write: (line) => logged.push(JSON.parse(line).msg) })
  const options = { dir, log, limits: { ...CLOUD_LIMITS, queuedClips: 3, minFreeBytes: 0 } }
  const queue = await UploadQueue.open(options)
  async function add(eventType) {
    const clip = queue.begin({ channel: 0, eventType })
    clip.reel.append({ kind: 'end', at: 0 } as any)
    queue.finish(clip)
    await queue.settle()
  }
  const types = () => [...queue.waiting].map(({ label }) => label.eventType)
  return { queue, options, logged, add, types }
}

test('a full queue drops what came first, whatever the clock said, and rings last', async () => {
  const dir = newFolder()
  const first = await openQueue(dir)
  await first.add('doorbell_ring')
  await first.add('motion')
  setWallClock(-1000 * HOUR)
  await (await openQueue(dir)).add('human')
  const { add, types, logged } = await openQueue(dir)
  await add('face')
  expect(types()).toEqual(['doorbell_ring', 'human', 'face'])
  expect(logged).toEqual([expect.stringMatching(/^Dropped 1 cloud clips/)])
})

test('a clip recorded after a step keeps its age across a restart', async () => {
  const dir = newFolder()
  setWallClock(5 * HOUR)
  await (await openQueue(dir)).add('motion')
  const [clip] = (await openQueue(dir)).queue.waiting
  expect(Math.abs(clip.now() - cameraNow())).toBeLessThan(HOUR)
})

test.each([
  ['not_found', 1],
  ['unauthorized', 1],
  ['plan_off', 0],
])('a refusal with %s leaves %d clips', async (code, left) => {
  const { queue, options, add } = await openQueue(newFolder())
  await add('motion')
  const call = () => Promise.reject(new ServerRefusal(code, 'No', true))
  const uploader = createUploader({ ...options, queue, call })
  await uploader.flush()
  uploader.stop()
  expect(queue.waiting.size).toBe(left)
})
