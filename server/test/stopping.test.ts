import { randomUUID } from 'node:crypto'
import { mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { request } from 'node:http'
import { join } from 'node:path'
import { CLIP_KEY_HEADER } from '@homecam/protocol'
import { pino } from 'pino'
import { expect, onTestFinished, test, vi } from 'vitest'
import { connectStores } from '../src/storage/stores'
import { makeClip } from './support/clips'
import { newFolder, startHousehold } from './support/stage'
import { AT_HOME, pathsUnder } from './support/storage'

vi.mock('../src/limits', async (actual) => ({ ...(await actual()), STORE_PATIENCE_MS: 60_000 }))

test('a stop during uploads logs no failure, and the next start finds nothing half written', async () => {
  const [dataDir, lines] = [newFolder(), []]
  const log = pino({ level: 'warn' }, { write: (line) => lines.push(line) })
  const { stage, device } = await startHousehold({ dataDir, log, ...AT_HOME })
  const { key, body } = await makeClip(stage.timeIn(0))
  const headers = { authorization: `Bearer ${device.secret}`, [CLIP_KEY_HEADER]: key }
  const uploads = [1, 2].map(() =>
    request(`${stage.server.url}/device/clips?id=${randomUUID()}`, { method: 'POST', headers })
  )
  for (const upload of uploads) upload.on('error', () => {}).write(body.subarray(0, 50))
  await expect.poll(() => readdirSync(join(dataDir, 'clips'))).toHaveLength(2)
  mkdirSync(join(dataDir, 'outbox', 'address'), { recursive: true })
  for (const name of ['blobs/thumbnail-1', 'outbox/address/1.txt']) {
    writeFileSync(join(dataDir, `${name}.${randomUUID()}.tmp`), '')
  }

  const restarted = stage.restartAfter(0)
  uploads[0].destroy()
  uploads[1].end(body.subarray(50), () => uploads[1].destroy())
  await restarted

  expect(lines).toEqual([])
  const { db, close } = await connectStores({ dataDir })
  onTestFinished(close)
  const clips = await db.selectFrom('clips').select('id').execute()
  expect(readdirSync(join(dataDir, 'clips'))).toEqual(clips.map(({ id }) => id))
  expect(await db.selectFrom('discardedClips').selectAll().execute()).toEqual([])
  expect(pathsUnder(dataDir).filter((path) => path.endsWith('.tmp'))).toEqual([])
})
