import { randomUUID } from 'node:crypto'
import { existsSync, mkdirSync, readdirSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import { expect, onTestFinished, test, vi } from 'vitest'
import { Card } from '../../src/card/card'
import { admitOwner, eraseFootage, settleChangeover } from '../../src/core/ownership'
import { handOverCommand, requestHandOver } from '../../src/device/hand-over'
import { Identity } from '../../src/device/identity'
import { lockFolder } from '../../src/disk/data-folder'
import { acceptClaim, log, newFolder, serve } from '../device/support'

const [ANA, BEN] = [randomUUID(), randomUUID()]
const FOLDERS = ['captures', 'cloud', 'events']

function newDevice() {
  const dataDir = newFolder()
  const storage = { dataDir, slot: undefined, log }
  for (const folder of FOLDERS) mkdirSync(join(dataDir, folder))
  async function pairAt(server, givenServer) {
    const identity = await Identity.open(dataDir, givenServer)
    const pairing = await identity.claim({ server, token: randomUUID() })
    await settleChangeover(await Identity.open(dataDir), pairing, storage)
    await admitOwner(pairing.ownerId, undefined, storage)
    return pairing
  }
  return {
    dataDir,
    storage,
    record: (name) => FOLDERS.forEach((folder) => writeFileSync(join(dataDir, folder, name), '')),
    waiting: () => FOLDERS.flatMap((folder) => readdirSync(join(dataDir, folder))),
    async pairWith(ownerId) {
      const server = await serve((_, response) => acceptClaim(response, ownerId))
      return pairAt(server, server)
    },
    pairByCode: (server) => pairAt(server, undefined),
  }
}

test('each owner sees only its own waiting footage, and finds it again', async () => {
  const device = newDevice()
  device.record('from a deleted identity')
  await device.pairWith(ANA)
  device.record('ana')
  writeFileSync(join(device.dataDir, 'config.json'), '{}')
  await device.pairWith(ANA)
  expect(device.waiting()).toEqual(['ana', 'ana', 'ana'])
  expect(existsSync(join(device.dataDir, 'config.json'))).toBe(true)
  await device.pairWith(BEN)
  expect(device.waiting()).toEqual([])
  expect(existsSync(join(device.dataDir, 'config.json'))).toBe(false)
  device.record('ben')
  await device.pairWith(ANA)
  expect(device.waiting()).toEqual(['ana', 'ana', 'ana'])

  expect(await requestHandOver(device.dataDir)).toBe(false)
  await admitOwner(ANA, undefined, device.storage)
  expect(device.waiting()).toHaveLength(9)
})

test("a code's server gets no footage and erases none by naming the owner's id", async () => {
  const device = newDevice()
  const own = await device.pairWith(ANA)
  device.record('ana')
  const asked = []
  const thief = await serve((request, response) => {
    asked.push(request.url)
    if (request.url === '/device/claim') acceptClaim(response, ANA)
    else response.end('{"standing":"erase"}')
  })
  const { ownerId } = await device.pairByCode(thief)
  expect(ownerId).not.toBe(ANA)
  expect(asked).toEqual(['/device/claim'])
  expect(device.waiting()).toEqual([])
  expect(await device.pairByCode(thief)).toMatchObject({ ownerId })

  await device.pairByCode(own.server)
  expect(device.waiting()).toEqual(['ana', 'ana', 'ana'])
})

test('a hand-over that was asked for one account does not serve the next', async () => {
  const device = newDevice()
  await device.pairWith(ANA)
  device.record('ana')
  await requestHandOver(device.dataDir)
  await device.pairWith(BEN)
  await admitOwner(BEN, undefined, device.storage)
  expect(device.waiting()).toEqual([])
})

test('a hand-over that the card refuses is reported as failed', async () => {
  const { dataDir, storage, pairWith } = newDevice()
  await pairWith(ANA)
  onTestFinished(await lockFolder(dataDir, log))
  const failed = expect(requestHandOver(dataDir)).rejects.toThrow('not handed over: No disk')
  await expect.poll(() => readdirSync(dataDir)).toContain('hand-over.json')
  await admitOwner(ANA, { handOver: () => Promise.reject(new Error('No disk')) } as any, storage)
  await failed
})

test('an erasure is confirmed only once the card has done it', async () => {
  const told = []
  const server = await serve(async (request, response) => {
    told.push(await json(request))
    response.end('{"standing":"erase"}')
  })
  const erase = vi.fn().mockRejectedValueOnce(new Error('No disk')).mockResolvedValue(undefined)
  const open = vi.spyOn(Card, 'open').mockResolvedValue({ erase, close() {} } as any)
  onTestFinished(() => open.mockRestore())
  const { storage } = newDevice()
  const pairing: any = { server, secret: 'secret', ownerId: ANA }
  await eraseFootage(pairing, storage)
  await eraseFootage(pairing, { ...storage, slot: {} as any })
  expect(told).toEqual([])
  await eraseFootage(pairing, { ...storage, slot: {} as any })
  expect(told).toEqual([{ secret: 'secret', erased: true }])
})

test('the logged command can be pasted', () => {
  expect(handOverCommand("/a b/it's")).toBe(`homecam camera hand-over --data '/a b/it'\\''s'`)
})
