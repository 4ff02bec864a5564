import { randomUUID } from 'node:crypto'
import { readFileSync, statSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { expect, test } from 'vitest'
import { loadIdentity } from '../../src/device/identity'
import { log, newFolder, serve } from './support'

const accepting = () =>
  serve((_, response) =>
    response.end(JSON.stringify({ deviceId: randomUUID(), secret: randomUUID() }))
  )
const refusing = () =>
  serve((_, response) =>
    response.writeHead(403).end('{"field":null,"message":"Used","code":"token_invalid"}')
  )
const hangingUp = () => serve((request) => request.destroy())

test('the secret is kept, privately, whatever becomes of the token and the server', async () => {
  const options = { dataDir: newFolder(), pairingToken: 'token', log }
  const identity = await loadIdentity({ ...options, server: await accepting() })
  expect(statSync(join(options.dataDir, 'identity.json')).mode & 0o777).toBe(0o600)
  for (const server of [await refusing(), await hangingUp()]) {
    expect(await loadIdentity({ ...options, server })).toEqual(identity)
    expect(await loadIdentity({ ...options, server, pairingToken: undefined })).toEqual(identity)
  }
  const repaired = await loadIdentity({ ...options, server: await accepting() })
  expect(repaired.serial).toBe(identity.serial)
  expect(repaired.secret).not.toBe(identity.secret)
})

test('each way in which a first pairing fails has its own message', async () => {
  const pair = (server, pairingToken?) =>
    loadIdentity({ server, pairingToken, dataDir: newFolder(), log })
  await expect(pair(await accepting())).rejects.toThrow('--pair')
  await expect(pair(await refusing(), 'token')).rejects.toThrow('Used')
  await expect(pair(await hangingUp(), 'token')).rejects.toThrow('Cannot reach the server')
  const other = await serve((_, response) => response.end('<html>'))
  await expect(pair(other, 'token')).rejects.toThrow('does not answer like a Home Camera server')
})

test('a damaged identity is named and not overwritten', async () => {
  const dataDir = newFolder()
  const path = join(dataDir, 'identity.json')
  writeFileSync(path, '{"serial":')
  const loading = loadIdentity({ server: await accepting(), dataDir, pairingToken: 'token', log })
  await expect(loading).rejects.toThrow(`${path} is damaged`)
  expect(readFileSync(path, 'utf8')).toBe('{"serial":')
})
