import { pino } from 'pino'
import { expect, test, vi } from 'vitest'
import { GUESS_RATE_PER_ADDRESS, UNTRUSTED_PROXY_SHARES } from '../../src/limits'
import { addClip } from '../support/clips'
import { startHousehold, startStage } from '../support/stage'
import { guess, passing, TRUSTING } from './callers'
import { rawRequest } from './raw-request'

const { limit } = GUESS_RATE_PER_ADDRESS

test('by default, forging X-Forwarded-For gains nothing', async () => {
  const stage = await startStage()
  expect(await passing((i) => guess(stage, `203.0.113.${i}`))).toBe(limit)
  expect(await guess(stage)).toBe(429)
})

test('by default, a stranger behind a proxy takes only a share, and the log says what to set', async () => {
  const write = vi.fn()
  const stage = await startStage({ log: pino({ level: 'warn' }, { write }) })
  const stranger = (i) => guess(stage, `198.51.100.${i}, 203.0.113.1`)
  expect(await passing(stranger)).toBe(limit / UNTRUSTED_PROXY_SHARES)
  for (let i = 0; i < limit; i++) expect(await stranger(i)).toBe(429)
  expect(await guess(stage, '203.0.113.2')).toBe(403)
  expect(write.mock.calls.join('\n').match(/127\.0\.0\.1 .*--trust-proxy/g)).toHaveLength(1)
})

test('behind a trusted proxy, each caller has a whole limit and cannot forge another', async () => {
  const stage = await startStage({ trustProxy: ['127.0.0.1', '10.0.0.0/8'] })
  expect(await passing(() => guess(stage, '203.0.113.1'))).toBe(limit)
  for (const same of ['198.51.100.7, 203.0.113.1', '203.0.113.1, 10.1.2.3', '::ffff:203.0.113.1']) {
    expect(await guess(stage, same), same).toBe(429)
  }
  expect(await guess(stage, '203.0.113.1, 203.0.113.2')).toBe(403)
  expect(await guess(stage)).toBe(403)
})

test('IPv6 callers count by subnet, and what is no address counts as the proxy', async () => {
  const stage = await startStage(TRUSTING)
  expect(await passing((i) => guess(stage, `2001:db8:0:${i}::${i}`))).toBe(limit)
  expect(await guess(stage, '2001:db8:0:100::1')).toBe(403)
  expect(await passing((i) => guess(stage, `203.0.113.1:${5000 + i}`))).toBe(limit)
})

test.each(['1', 'true', '10.0.0.0/33', '0.0.0.0/0', 'caddy'])('%s is no proxy', async (text) => {
  await expect(startStage({ trustProxy: [text] })).rejects.toThrow(`and not "${text}"`)
})

test('origins and links follow the address that the caller used', async () => {
  const publicUrl = 'https://cameras.example.com'
  const { stage, owner, device } = await startHousehold({ publicUrl })
  const url = `${stage.server.url}/clips/${await addClip(stage, device)}/download`
  const headers = { authorization: `Bearer ${owner.accessToken}`, 'x-forwarded-proto': 'https' }
  const ask = (more) => rawRequest(url, { headers: { ...headers, ...more } })

  const passedOn = await ask({ host: 'home.example.com', origin: 'https://home.example.com' })
  expect(JSON.parse(passedOn.body).url).toMatch(/^https:\/\/home\.example\.com\/clip-file/)
  expect((await ask({ origin: publicUrl })).status).toBe(200)
  const forged = { origin: 'https://other.example', 'x-forwarded-host': 'other.example' }
  expect((await ask(forged)).status).toBe(403)
})
