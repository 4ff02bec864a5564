import { readdirSync } from 'node:fs'
import { join } from 'node:path'
import { REMOVED_DEVICE_ALERT_LIFETIME_MS, SOCKET_UNAUTHORIZED } from '@homecam/protocol'
import { expect, test, vi } from 'vitest'
import { openStorage } from '../src/storage'
import { addClip } from './support/clips'
import { connectDevice } from './support/socket'
import { JPEG, newFolder, PASSWORD, startHousehold, WITH_PICTURE } from './support/stage'

async function withAlert(options = {}) {
  const dataDir = newFolder()
  const household = await startHousehold({ dataDir, ...options })
  const { alertId } = (await household.stage.event(household.device, WITH_PICTURE)).body
  return { ...household, dataDir, alertId, filesIn: (name) => readdirSync(join(dataDir, name)) }
}

test('a picture goes with its alert', async () => {
  const { stage, owner, alertId, filesIn } = await withAlert()
  expect(filesIn('blobs')).toHaveLength(1)
  await stage.as(owner, 'DELETE', `/alerts/${alertId}`)
  expect(filesIn('blobs')).toEqual([])
})

test('a removed device is cut off, and its alerts stay under its name for seven days', async () => {
  const { stage, owner, device, filesIn } = await withAlert()
  const camera = await connectDevice(stage, device)
  await stage.as(owner, 'DELETE', `/devices/${device.id}`)
  expect(await camera.closeCode).toBe(SOCKET_UNAUTHORIZED)
  expect(await stage.devices(owner)).toEqual([])
  expect((await stage.event(device, { type: 'human' })).status).toBe(401)

  await stage.pass(REMOVED_DEVICE_ALERT_LIFETIME_MS - 1)
  const later = await stage.signIn(owner)
  expect(await stage.alerts(later)).toMatchObject([{ deviceName: 'Camera' }])
  await stage.pass(1)
  expect([await stage.alerts(later), filesIn('blobs')]).toEqual([[], []])
})

test('deleting an account takes its password, and leaves no row or file', async () => {
  const onMail = vi.fn()
  const { stage, owner, device, dataDir, filesIn } = await withAlert({ onMail })
  await stage.call('PUT', '/device/thumbnail', { token: device.secret, body: JPEG })
  await addClip(stage, device)
  await stage.post('/auth/code/request', { email: owner.user.email })
  await expect.poll(() => onMail, { timeout: 10_000 }).toHaveBeenCalled()
  const camera = await connectDevice(stage, device)
  const remove = (password) => stage.as(owner, 'DELETE', '/account', { password })

  expect((await remove('other')).body.code).toBe('wrong_password')
  expect([filesIn('blobs').length, filesIn('outbox').length]).toEqual([2, 1])
  expect(filesIn('clips')).toHaveLength(1)
  expect((await remove(PASSWORD)).status).toBe(204)
  expect(await camera.closeCode).toBe(SOCKET_UNAUTHORIZED)
  expect([filesIn('blobs'), filesIn('outbox'), filesIn('clips')]).toEqual([[], [], []])
  const { db } = await openStorage({ dataDir })
  for (const { name } of await db.introspection.getTables()) {
    expect(
      await db
        .selectFrom(name as any)
        .selectAll()
        .execute(),
      name
    ).toEqual([])
  }
  await db.destroy()
})
