import { randomBytes } from 'node:crypto'
import { readFileSync, rmSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { openStorage } from '../src/installation/open-storage'
import { addClip } from './support/clips'
import { startWithFootage } from './support/footage'
import { newFolder, startStage } from './support/stage'
import { AT_HOME, databaseIn, filesIn, pathsUnder, storageIn } from './support/storage'

test('a missing or wrong key is refused, and the right one then opens everything', async () => {
  const { dataDir, stage, expectFootageOn } = await startWithFootage()
  await stage.server.close()
  const [keyFile, storage] = [join(dataDir, 'master.key'), await storageIn(dataDir)]
  const key = readFileSync(keyFile)
  rmSync(keyFile)
  await expect(openStorage(storage)).rejects.toThrow('master.key is missing')
  writeFileSync(keyFile, randomBytes(32))
  await expect(openStorage({ ...storage, replaceLostKey: true })).rejects.toThrow('is not the key')
  writeFileSync(keyFile, key)
  await expectFootageOn(await startStage({ dataDir, replaceLostKey: true }))
})

test('a lost key can be replaced, at the cost of clips, pictures and sign-ins', async () => {
  const { dataDir, owner, device, stage: earlier } = await startWithFootage()
  await earlier.server.close()
  rmSync(join(dataDir, 'master.key'))
  const stage = await startStage({ dataDir, replaceLostKey: true })
  await stage.pass(0)
  expect([await filesIn(dataDir, 'clips'), await filesIn(dataDir, 'blobs')]).toEqual([[], []])
  expect((await stage.as(owner, 'GET', '/devices')).status).toBe(401)
  const alerts = await stage.alerts(await stage.signIn(owner))
  expect(alerts).toMatchObject([{ thumbnailPath: null, clipId: null }])
  await stage.restartAfter(0)
  expect(await addClip(stage, device)).toBeDefined()
})

test('a database from before the fingerprint takes only the key of its clips', async () => {
  const { dataDir, expectFootageOn } = await startWithFootage(AT_HOME)
  const { db, close } = await openStorage({ dataDir })
  await db.deleteFrom('installation').execute().finally(close)
  const keyFile = join(dataDir, 'master.key')
  const key = readFileSync(keyFile)
  writeFileSync(keyFile, randomBytes(32))
  await expect(openStorage({ dataDir })).rejects.toThrow('is not the key')
  writeFileSync(keyFile, key)
  await expectFootageOn(await startStage({ dataDir, ...AT_HOME }))
})

test('a key without its database does not start an empty server', async () => {
  const dataDir = newFolder()
  writeFileSync(join(dataDir, 'master.key'), randomBytes(32))
  await expect(openStorage(await storageIn(dataDir))).rejects.toThrow('whose data is not in')
  expect(pathsUnder(dataDir)).toEqual([join(dataDir, 'master.key')])
})

test('a database of a later release is refused', async () => {
  const { dataDir, stage } = await startWithFootage()
  await stage.server.close()
  const later = { name: '999-later', timestamp: new Date().toISOString() }
  await ((await databaseIn(dataDir)) as any).insertInto('kysely_migration').values(later).execute()
  await expect(openStorage(await storageIn(dataDir))).rejects.toThrow('a later release')
})

test.each([
  [{ databaseUrl: 'mysql://me:hush@127.0.0.1/db' }, 'Give --database-url as'],
  [{ databaseUrl: 'postgres://127.0.0.1:1/hush@127.0.0.1/db' }, 'write / as %2F'],
  [{ s3Url: 'http://me:hush@127.0.0.1/bucket' }, 'with no login'],
  [{ s3Url: 'http://127.0.0.1' }, 'https://HOST/BUCKET'],
  [{ s3Url: 'http://127.0.0.1/bucket', s3SecretKey: 'hush' }, 'needs --s3-access-key'],
  [{ s3SecretKey: 'hush' }, 'need --s3-url'],
])('the settings %j are refused without their secret', async (settings, cause) => {
  const dataDir = newFolder()
  const { message } = await openStorage({ dataDir, ...settings }).catch((error) => error)
  expect(message).toContain(cause)
  expect([message.includes('hush'), pathsUnder(dataDir)]).toEqual([false, []])
})
