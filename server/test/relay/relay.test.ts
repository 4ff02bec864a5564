import { createHmac } from 'node:crypto'
import { chmodSync, writeFileSync } from 'node:fs'
import { join } from 'node:path'
import { APP_SOCKET_PATH } from '@homecam/protocol'
import { expect, onTestFinished, test, vi } from 'vitest'
import { RELAY_LOGIN_RENEWAL_MS } from '../../src/limits'
import { connectDevice, dial } from '../support/socket'
import { newFolder, startStage } from '../support/stage'

const SECRET = 'shared with coturn'
const relayHost = 'relay.example.com'

function secretFile(text: string | Buffer = `${SECRET}\r\n`) {
  const file = join(newFolder(), 'secret')
  writeFileSync(file, text, { mode: 0o600 })
  return file
}

function expiryOf({ username, credential }) {
  expect(credential).toBe(createHmac('sha1', SECRET).update(username).digest('base64'))
  return new Date(parseInt(username) * 1000).toISOString()
}

test('a coturn elsewhere: logins last ten minutes, and are renewed before they end', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  onTestFinished(() => void vi.useRealTimers())
  const stage = await startStage({ relayHost, relaySecretFile: secretFile() })
  const owner = await stage.signUp()
  const device = await stage.pair(owner)
  const app = await dial(stage, APP_SOCKET_PATH)
  app.send({ type: 'hello', token: owner.accessToken })

  const [stun, turn] = (await app.next()).iceServers
  expect([...stun.urls, ...turn.urls]).toEqual([
    'stun:relay.example.com:3478',
    'turn:relay.example.com:3478?transport=udp',
    'turn:relay.example.com:3478?transport=tcp',
  ])
  expect(expiryOf(turn)).toBe('2026-03-01T12:10:00.000Z')

  await stage.pass(RELAY_LOGIN_RENEWAL_MS)
  const unread: any[] = []
  // In steps, so that the socket answers the server's probes.
  for (let passed = 0; passed < RELAY_LOGIN_RENEWAL_MS; passed += 30_000) {
    vi.advanceTimersByTime(30_000)
    unread.push(...(await app.drain()), ...(await app.drain()))
  }
  const renewals = unread.filter(({ type }) => type === 'ready')
  expect(renewals.map(({ iceServers }) => expiryOf(iceServers[1]))).toEqual([
    '2026-03-01T12:14:00.000Z',
  ])

  const camera = await connectDevice(stage, device)
  const signal = { kind: 'offer', sdp: 'v=0' }
  app.send({ type: 'signal', roomId: device.streamRoomId, peerId: 'peer-0001', signal })
  const [, login] = (await camera.next()).iceServers
  expect(login.urls).toEqual(['turn:relay.example.com:3478?transport=udp'])
  expect(expiryOf(login)).toBe('2026-03-01T12:14:00.000Z')
})

test.each([`static-auth-secret=${SECRET}`, `# coturn\n${SECRET}`, Buffer.from(SECRET, 'utf16le')])(
  'a secret file that holds more than the secret is refused (%#)',
  async (text) => {
    const starting = startStage({ relayHost, relaySecretFile: secretFile(text) })
    await expect(starting).rejects.toThrow('only the secret')
  }
)

test('a relay that cannot work is refused with its cause', async () => {
  const relaySecretFile = secretFile()
  const publicAddress = '203.0.113.1'
  await expect(startStage({ relayHost })).rejects.toThrow('go together')
  await expect(startStage({ relayHost, publicAddress })).rejects.toThrow('not both')
  await expect(startStage({ relayHost, relaySecretFile: `${relaySecretFile}x` })).rejects.toThrow(
    'missing or empty'
  )
  await expect(startStage({ publicAddress: '192.168.1.10', dataDir: newFolder() })).rejects.toThrow(
    'home-network address'
  )
  chmodSync(relaySecretFile, 0o644)
  await expect(startStage({ relayHost, relaySecretFile })).rejects.toThrow('chmod 600')

  vi.stubEnv('PATH', newFolder())
  onTestFinished(() => void vi.unstubAllEnvs())
  await expect(startStage({ publicAddress, dataDir: newFolder() })).rejects.toThrow(
    'turnserver is not on PATH'
  )
})
