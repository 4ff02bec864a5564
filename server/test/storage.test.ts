import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { sql } from 'kysely'
import { expect, test, vi } from 'vitest'
import { createInvitationIn } from '../src'
import { openStorage } from '../src/installation/open-storage'
import { addClip } from './support/clips'
import { JPEG, newFolder, PASSWORD, startStage, WITH_PICTURE } from './support/stage'
import { everythingStoredIn, filesIn, pathsUnder, storageIn } from './support/storage'

vi.mock('../src/limits', async (actual) => ({ ...(await actual()), STORE_PATIENCE_MS: 60_000 }))

async function withThumbnail() {
  const dataDir = newFolder()
  const stage = await startStage({ dataDir })
  const owner = await stage.signUp()
  const device = await stage.pair(owner)
  await stage.call('PUT', '/device/thumbnail', { token: device.secret, body: JPEG })
  return { dataDir, stage, owner, device }
}

test('sign-ins, secrets and thumbnails survive a restart', async () => {
  const { stage, owner, device } = await withThumbnail()
  await stage.restartAfter(0)
  const thumbnail = await stage.call('GET', `/devices/${device.id}/thumbnail`, {
    token: owner.accessToken,
  })
  expect(thumbnail.body).toEqual(JPEG)
  expect(thumbnail.headers.get('cache-control')).toBe('no-store')
  expect((await stage.device(owner, device.id)).thumbnailAt).not.toBeNull()
  expect((await stage.heartbeat(device)).status).toBe(204)
})

test('no file shows a secret or a picture, and only their owner reads them', async () => {
  const { dataDir, stage, owner, device } = await withThumbnail()
  const { token } = await stage.pairingToken(owner)
  await stage.event(device, WITH_PICTURE)
  await addClip(stage, device)
  for (const path of pathsUnder(dataDir)) expect(statSync(path).mode & 0o777, path).toBe(0o600)
  expect(await filesIn(dataDir, 'blobs')).toHaveLength(2)
  const stored = await everythingStoredIn(dataDir)
  for (const secret of [PASSWORD, owner.refreshToken, device.secret, token, JPEG]) {
    expect(stored.includes(secret)).toBe(false)
  }
})

test('a thumbnail goes with its device', async () => {
  const { dataDir, stage, owner, device } = await withThumbnail()
  await stage.call('DELETE', `/devices/${device.id}`, { token: owner.accessToken })
  expect(await filesIn(dataDir, 'blobs')).toEqual([])
})

test('every commit is synced to the disk', async () => {
  const { db } = await openStorage({ dataDir: newFolder() })
  expect((await sql`pragma synchronous`.execute(db)).rows).toEqual([{ synchronous: 2 }])
  await db.destroy()
})

test('an invitation can be made beside a running server', async () => {
  const dataDir = newFolder()
  await expect(createInvitationIn(await storageIn(dataDir))).rejects.toThrow('holds no server')
  const stage = await startStage({ dataDir, openSignUp: false })
  const form = {
    email: 'a@example.com',
    password: PASSWORD,
    invitation: await createInvitationIn(await storageIn(dataDir)),
  }
  expect((await stage.post('/auth/signup', form)).status).toBe(200)
})

test.each(['master.key', 'homecam.db'])('a damaged %s is named and left as it is', async (name) => {
  const dataDir = newFolder()
  writeFileSync(join(dataDir, name), 'damaged beyond all repair')
  await expect(openStorage({ dataDir })).rejects.toThrow(name)
  expect(readFileSync(join(dataDir, name), 'utf8')).toBe('damaged beyond all repair')
})
