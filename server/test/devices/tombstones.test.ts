import { rmSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { newFolder, PASSWORD, startHousehold, startStage } from '../support/stage'

const WEEKS = 35 * 24 * 3600_000

const standing = async (stage, { secret }, erased?) =>
  (await stage.post('/device/standing', { secret, erased })).body.standing
const erasures = async (stage, ...devices) =>
  (await stage.post('/erasures/status', { deviceIds: devices.map(({ id }) => id) })).body

test('only the server that paired a device says that it was removed, however late', async () => {
  const { stage, owner, device } = await startHousehold()
  expect(await standing(stage, device)).toBe('paired')
  expect(await standing(await startStage(), device)).toBe('unknown')
  await stage.as(owner, 'DELETE', `/devices/${device.id}`)
  await stage.pass(WEEKS)
  await stage.pass(WEEKS)
  expect(await standing(stage, device, true)).toBe('removed')
  expect(await erasures(stage, device)).toEqual({ ordered: [], done: [] })
})

test('a replaced key changes no standing', async () => {
  const dataDir = newFolder()
  const { stage, owner, device } = await startHousehold({ dataDir, replaceLostKey: true })
  const removed = await stage.pair(owner)
  await stage.as(owner, 'DELETE', `/devices/${removed.id}`)
  rmSync(join(dataDir, 'master.key'))
  await stage.restartAfter(0)
  expect(await standing(stage, device)).toBe('paired')
  expect(await standing(stage, removed)).toBe('removed')
})

test('an erasure is done only once the device says so', async () => {
  const { stage, owner, device } = await startHousehold()
  await standing(stage, device, true)
  await stage.as(owner, 'DELETE', `/devices/${device.id}?erase=true`)
  expect(await standing(stage, device)).toBe('erase')
  expect(await erasures(stage, device)).toEqual({ ordered: [device.id], done: [] })
  await standing(stage, device, true)
  expect(await erasures(stage, device)).toEqual({ ordered: [], done: [device.id] })
})

test("an account's deletion orders it only with the password, and only for its devices", async () => {
  const { stage, owner, device } = await startHousehold()
  const [kept, stranger] = [await stage.pair(owner), await stage.pair(await stage.signUp())]
  await stage.as(owner, 'DELETE', `/devices/${kept.id}`)
  await stage.pairingToken(owner)
  await stage.as(owner, 'DELETE', '/account', { password: 'other', erase: true })
  expect(await standing(stage, device)).toBe('paired')
  await stage.as(owner, 'DELETE', '/account', { password: PASSWORD, erase: true })
  const standings = await Promise.all([device, kept, stranger].map((each) => standing(stage, each)))
  expect(standings).toEqual(['erase', 'removed', 'paired'])
})
