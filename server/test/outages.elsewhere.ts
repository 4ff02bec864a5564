import { randomUUID } from 'node:crypto'
import { OFFLINE_AFTER_MS } from '@homecam/protocol'
import { pino } from 'pino'
import { expect, test } from 'vitest'
import { openStorage } from '../src/installation/open-storage'
import { UNFINISHED_UPLOAD_LIFETIME_MS } from '../src/limits'
import { download, makeClip, upload } from './support/clips'
import { startWithFootage } from './support/footage'
import { linkTo } from './support/link'
import { connectApp } from './support/socket'
import { newFolder, WITH_PICTURE } from './support/stage'
import { filesIn, pathsUnder, storageIn } from './support/storage'

async function startBehind(setting: 'databaseUrl' | 's3Url') {
  const dataDir = newFolder()
  const link = await linkTo((await storageIn(dataDir))[setting])
  const logged: string[] = []
  const log = pino({}, { write: (line) => logged.push(line) })
  const household = await startWithFootage({ dataDir, log, [setting]: link.url })
  return { ...household, dataDir, link, log: () => logged.join('') }
}

test('what is down or refuses at the start is named, without a secret', async () => {
  const storage = await storageIn(newFolder())
  const [database, store] = [await linkTo(storage.databaseUrl), await linkTo(storage.s3Url)]
  for (const link of [database, store]) link.become('down')
  const { password } = new URL(storage.databaseUrl)
  const cases = [
    [{ databaseUrl: database.url }, 'Cannot use the database'],
    [
      { databaseUrl: storage.databaseUrl.replace(password, `x${password}`) },
      'password authentication',
    ],
    [{ databaseUrl: `${storage.databaseUrl}x` }, 'does not exist'],
    [{ s3Url: store.url }, 'Cannot use the store'],
    [{ s3SecretKey: `x${storage.s3SecretKey}` }, 'Check --s3-secret-key'],
    [{ s3AccessKey: 'other' }, 'Check --s3-access-key'],
    [{ s3Url: new URL('/other', storage.s3Url).href }, 'Make the bucket'],
  ] as const
  for (const [change, cause] of cases) {
    const { message } = await openStorage({ ...storage, ...change }).catch((error) => error)
    expect(message).toContain(cause)
    for (const secret of [password, storage.s3SecretKey]) expect(message).not.toContain(secret)
  }
  expect(pathsUnder(storage.dataDir)).toEqual([])
})

test('a database that goes away fails requests, takes no device offline, and is used again', async () => {
  const { stage, owner, device, link, log, expectFootageOn } = await startBehind('databaseUrl')
  link.become('down')
  expect(await stage.heartbeat(device)).toMatchObject({
    status: 503,
    body: { code: 'storage_unavailable' },
  })
  await expect.poll(log).toContain('Could not apply the deadlines')
  await expect(stage.pass(OFFLINE_AFTER_MS)).rejects.toThrow('Cannot use the database')
  link.become('up')
  await expect.poll(log).toContain('Can apply the deadlines again')
  expect(await stage.alerts(owner)).toMatchObject([{ type: 'motion' }])
  await expectFootageOn(stage)
  expect(log()).not.toContain(new URL(link.url).password)
})

test("a clip whose commit's reply was lost keeps its file", async () => {
  const { stage, owner, device, link } = await startBehind('databaseUrl')
  const [clip, id] = [await makeClip(stage.timeIn(0)), randomUUID()]
  link.breakAt = 'COMMIT'
  expect((await upload(stage, device, clip, { id })).status).toBe(503)
  link.become('up')
  await stage.pass(UNFINISHED_UPLOAD_LIFETIME_MS)
  const { clipId } = (await upload(stage, device, clip, { id })).body
  expect(await download(stage, await stage.signIn(owner), clipId)).toEqual(clip)
})

test('a store that goes away holds up no ring and no deletion, and is used again', async () => {
  const { dataDir, stage, owner, device, alertId, link } = await startBehind('s3Url')
  const app = await connectApp(stage, owner)
  link.become('silent')
  const press = stage.event(device, { type: 'doorbell_ring', ...WITH_PICTURE })
  expect(await app.next()).toMatchObject({ type: 'ring', ring: { thumbnailPath: null } })
  link.become('up')
  await press
  expect((await app.drain()).at(-1)).toMatchObject({ type: 'alert_picture' })

  link.become('down')
  const clip = await makeClip(stage.timeIn(0), { bytes: 6e6 })
  expect((await upload(stage, device, clip)).status).toBe(503)
  expect((await stage.as(owner, 'DELETE', `/alerts/${alertId}`)).status).toBe(204)
  expect(await filesIn(dataDir, 'blobs')).toContain(`thumbnail-${alertId}`)
  link.become('up')
  await expect.poll(() => filesIn(dataDir, 'blobs')).not.toContain(`thumbnail-${alertId}`)

  const cutShort = { ...clip, body: clip.body.subarray(0, -1) }
  expect((await upload(stage, device, cutShort)).status).toBe(400)
  expect((await upload(stage, device, clip)).status).toBe(200)
  expect(await filesIn(dataDir, 'clips')).toHaveLength(2)
})
