import { once } from 'node:events'
import { copyFileSync, readFileSync } from 'node:fs'
import { connect } from 'node:net'
import { join } from 'node:path'
import { APP_SOCKET_PATH } from '@homecam/protocol'
import { pino } from 'pino'
import { expect, onTestFinished, test, vi } from 'vitest'
import { dial } from '../support/socket'
import { newFolder, startStage } from '../support/stage'
import { newAuthority } from './authority'
import { rawRequest } from './raw-request'

function certified() {
  const dir = newFolder()
  const authority = newAuthority(dir)
  return { dir, authority, ca: readFileSync(authority.file), pair: authority.issue() }
}

test('requests and sockets go over HTTPS, and a stalled handshake does not hold up a stop', async () => {
  const { ca, pair } = certified()
  const stage = await startStage(pair)
  expect(stage.server.url).toBe(`https://127.0.0.1:${stage.server.port}`)
  expect((await rawRequest(`${stage.server.url}/health`, { ca })).status).toBe(200)
  const app = await dial(stage, APP_SOCKET_PATH, { ca, origin: stage.server.url })
  expect(await app.drain()).toEqual([])

  const stalled = connect(stage.server.port, '127.0.0.1').on('error', () => {})
  await once(stalled, 'connect')
  await stage.restartAfter(0)
  await expect.poll(() => stalled.closed).toBe(true)
})

test('the server names itself as its certificate does', async () => {
  const { authority } = certified()
  const stage = await startStage(authority.issue('named', 'DNS:*.home.test,DNS:cameras.home.test'))
  expect(stage.server.url).toBe(`https://cameras.home.test:${stage.server.port}`)
})

test('HSTS goes only to an internet name on the standard port, over HTTPS of our own', async () => {
  const { ca, pair } = certified()
  const [secure, plain] = [await startStage(pair), await startStage({ trustProxy: ['loopback'] })]
  async function hsts({ server }, host) {
    const headers = { host, 'x-forwarded-proto': 'https' }
    const reply = await rawRequest(`${server.url}/health`, { ca, servername: 'localhost', headers })
    return reply.headers['strict-transport-security']
  }
  expect(await hsts(secure, 'home.example.com')).toBe('max-age=31536000')
  for (const host of ['home.example.com:8470', 'localhost', 'pi.local', '203.0.113.5', '[::1]']) {
    expect(await hsts(secure, host), host).toBeUndefined()
  }
  expect(await hsts(plain, 'home.example.com')).toBeUndefined()
})

test('a pair that cannot work is refused with its cause', async () => {
  const { dir, authority, pair } = certified()
  authority.openssl('pkey -in server.key -aes128 -passout pass:secret -out locked.key')
  authority.openssl('x509 -in server.pem -outform der -out server.der')
  for (const [change, cause] of [
    [{ tlsKey: undefined }, 'go together'],
    [{ tlsCert: join(dir, 'none.pem') }, /--tls-cert .*none.pem: there is no such file/],
    [{ tlsKey: dir }, /Cannot read --tls-key .*EISDIR/],
    [{ tlsCert: pair.tlsKey }, 'server.key holds no certificate'],
    [{ tlsKey: pair.tlsCert }, 'server.pem holds no private key'],
    [{ tlsKey: join(dir, 'locked.key') }, 'has a passphrase'],
    [{ tlsKey: join(dir, 'ca.key') }, 'ca.key is not the key of'],
    [{ tlsCert: join(dir, 'server.der') }, 'not all PEM'],
    [{ now: () => Date.now() + 3 * 86_400_000 }, /expired at 20.*Renew it/],
  ]) {
    await expect(startStage({ ...pair, ...change })).rejects.toThrow(cause)
  }
})

test('a renewed pair is served without a restart, and half of one is not', async () => {
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] })
  onTestFinished(() => void vi.useRealTimers())
  const { authority, ca, pair } = certified()
  const write = vi.fn()
  const { server } = await startStage({ ...pair, log: pino({}, { write }) })
  const renewed = authority.issue('renewed')
  const served = async () => (await rawRequest(server.url, { ca })).certificate.subject.CN
  async function install(file, logged) {
    copyFileSync(renewed[file], pair[file])
    vi.advanceTimersByTime(10_000)
    await expect.poll(() => write.mock.calls.join()).toContain(logged)
  }

  await install('tlsCert', 'The earlier one stays in use')
  expect(await served()).toBe('server')
  await install('tlsKey', 'Serving the new certificate')
  expect(await served()).toBe('renewed')
})
