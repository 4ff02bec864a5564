import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import { expect, test } from 'vitest'
import { Identity } from '../../src/device/identity'
import { pair } from '../../src/pairing/pair'
import { acceptClaim, log, newFolder, refuseClaim, serve } from './support'

const accepting = () => serve((_, response) => acceptClaim(response))
const refusing = () => serve((_, response) => refuseClaim(response, 'token_invalid', 'Used'))
const hangingUp = () => serve((request) => request.destroy())

async function start(options) {
  const identity = await Identity.open(options.dataDir)
  return { ...(await pair(identity, [], { ...options, log })), serial: identity.serial }
}

test('the secret is kept, privately, whatever becomes of the token and the server', async () => {
  const dataDir = newFolder()
  const paired = await start({ dataDir, pairingToken: 'first', server: await accepting() })
  expect(statSync(join(dataDir, 'identity.json')).mode & 0o777).toBe(0o600)
  for (const server of [await refusing(), await hangingUp(), undefined]) {
    expect(await start({ dataDir, server, pairingToken: 'first' })).toEqual(paired)
    expect(await start({ dataDir, server })).toEqual(paired)
    if (server) expect(await start({ dataDir, server, pairingToken: 'bad' })).toEqual(paired)
  }
})

test('new pairings remember whose files the folder holds, until that is settled', async () => {
  const dataDir = newFolder()
  const { serial, ...first } = await start({
    dataDir,
    pairingToken: 'a',
    server: await accepting(),
  })
  await (await Identity.open(dataDir)).endChangeover()
  const again = await start({ dataDir, pairingToken: 'b' })
  expect(again.serial).toBe(serial)
  expect(again.secret).not.toBe(first.secret)
  await start({ dataDir, pairingToken: 'c', server: await accepting() })
  expect((await Identity.open(dataDir)).changeover).toEqual({ from: first })
})

test('a claim whose reply was lost is repeated unchanged, also after a restart', async () => {
  const claims = []
  const server = await serve(async (request, response) => {
    if (claims.push(await json(request)) > 3) acceptClaim(response)
    else request.socket.destroy()
  })
  const dataDir = newFolder()
  await expect(start({ dataDir, server, pairingToken: 'a' })).rejects.toThrow('Cannot reach')
  expect(await start({ dataDir })).toMatchObject({ server, secret: expect.any(String) })
  expect(claims).toEqual(Array(4).fill({ ...claims[0], claimKey: claims[0].claimKey.trim() }))
})

test('each way in which a first pairing fails has its own message', async () => {
  const first = (server, pairingToken?) => start({ server, pairingToken, dataDir: newFolder() })
  await expect(first(undefined, 'token')).rejects.toThrow('--server')
  await expect(first(await refusing(), 'token')).rejects.toThrow('Used')
  const other = await serve((_, response) => response.end('<html>'))
  await expect(first(other, 'token')).rejects.toThrow('does not answer like a Home Camera server')
})

test('a damaged identity is named and not overwritten', async () => {
  const dataDir = newFolder()
  const path = join(dataDir, 'identity.json')
  writeFileSync(path, '{"serial":')
  await expect(start({ dataDir })).rejects.toThrow(`${path} is damaged`)
  expect(readFileSync(path, 'utf8')).toBe('{"serial":')
})
