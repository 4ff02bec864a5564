import { once } from 'node:events'
import { readdirSync, readFileSync } from 'node:fs'
import { createServer } from 'node:http'
import { join } from 'node:path'
import { json } from 'node:stream/consumers'
import { RING_DURATION_MS } from '@homecam/protocol'
import { pino } from 'pino'
import { expect, onTestFinished, test, vi } from 'vitest'
import { FORWARD_RATES } from '../../src/limits'
import { newFolder, startHousehold } from '../support/stage'

vi.mock('../../src/limits', async (original) => {
  const real: any = await original()
  const email = { ...real.FORWARD_RATES.email, limit: 4 }
  return { ...real, FORWARD_RATES: { ...real.FORWARD_RATES, email } }
})

const DELIVERY = '/account/delivery'
const eventually = (check) => vi.waitFor(check, { timeout: 20_000 })

/** Takes ntfy's JSON form. A status of null never answers. */
async function startNtfy() {
  const ntfy = { url: '', status: 200, received: [] }
  const server = createServer(async (request, response) => {
    const { url, headers } = request
    ntfy.received.push({ url, authorization: headers.authorization, ...(await json(request)) })
    if (ntfy.status) response.writeHead(ntfy.status).end('{}')
  })
  await once(server.listen(0, '127.0.0.1'), 'listening')
  onTestFinished(() => void server.close().closeAllConnections())
  return Object.assign(ntfy, { url: `http://127.0.0.1:${server.address().port}` })
}

test('a ring and its missed call go out by both ways, once the owner has asked', async () => {
  const [ntfy, dataDir, onMail] = [await startNtfy(), newFolder(), vi.fn()]
  const { stage, owner, device } = await startHousehold({
    ...{ dataDir, onMail, publicUrl: 'https://home.example' },
    ...{ ntfyUrl: ntfy.url, ntfyToken: ' tk_secret\n' },
  })
  await stage.event(device)
  await stage.as(owner, 'PATCH', '/account', { locale: 'es' })
  await stage.as(owner, 'PATCH', `/devices/${device.id}`, { name: 'Portón 门 =?x?=' })
  const { ntfyTopic } = (await stage.as(owner, 'PATCH', DELIVERY, { ntfy: true })).body
  const again = await stage.as(owner, 'PATCH', DELIVERY, { email: true, ntfy: true })
  expect(again.body).toMatchObject({ email: true, ntfyTopic, ntfyServer: ntfy.url })
  expect(ntfyTopic).toMatch(/^homecam-[\da-f]{32}$/)

  const { alertId } = (await stage.event(device, { type: 'doorbell_ring' })).body
  await eventually(() => expect(ntfy.received).toHaveLength(1))
  await stage.pass(RING_DURATION_MS)
  await eventually(() => expect([ntfy.received.length, onMail.mock.calls.length]).toEqual([2, 2]))

  const click = `https://home.example/app/alerts/${alertId}`
  const title = 'Portón 门 =\u2060?x?=: Llaman a la puerta'
  expect(ntfy.received).toMatchObject([
    { url: '/', authorization: 'Bearer tk_secret', topic: ntfyTopic, title, click, priority: 5 },
    { title: expect.stringMatching(/Llamada perdida$/), priority: 3 },
  ])
  expect(ntfy.received[0].message).toContain('13:00:00')
  const mails = readdirSync(join(dataDir, 'outbox'), { recursive: true })
    .filter((name) => name.endsWith('.txt'))
    .map((name) => readFileSync(join(dataDir, 'outbox', name), 'utf8'))
  expect(mails.find((mail) => mail.includes(click))).toContain(`Subject: ${title}\n`)

  await stage.as(owner, 'PATCH', DELIVERY, { ntfy: false })
  const renewed = (await stage.as(owner, 'PATCH', DELIVERY, { ntfy: true })).body
  expect([renewed.email, renewed.ntfyTopic === ntfyTopic]).toEqual([true, false])
})

test('a failing ntfy is tried within a bound, and a silent one holds up no alert', async () => {
  const [ntfy, write] = [await startNtfy(), vi.fn()]
  const { stage, owner, device } = await startHousehold({
    ntfyUrl: ntfy.url,
    forwardRetries: { retries: 2, minTimeout: 1, factor: 1 },
    log: pino({ level: 'error' }, { write }),
  })
  await stage.configure(owner, device, { cooldownSec: 0 })
  await stage.as(owner, 'PATCH', DELIVERY, { ntfy: true })
  for (const [index, [status, attempts]] of [
    [503, 3],
    [403, 1],
  ].entries()) {
    Object.assign(ntfy, { status, received: [] })
    await stage.event(device, { id: `${status}` })
    await eventually(() => expect(write).toHaveBeenCalledTimes(index + 1))
    expect(ntfy.received).toHaveLength(attempts)
  }
  ntfy.status = null
  await stage.event(device)
  expect([(await stage.alerts(owner)).length, write.mock.calls.length]).toEqual([3, 2])
})

test('mail stops at its limit and says so, but not for a ring or in the next hour', async () => {
  const { limit, windowMs } = FORWARD_RATES.email
  const mails = []
  const { stage, owner, device } = await startHousehold({ onMail: (mail) => mails.push(mail) })
  await stage.configure(owner, device, { cooldownSec: 0 })
  expect((await stage.as(owner, 'PATCH', DELIVERY, { ntfy: true })).body.field).toBe('ntfy')
  await stage.as(owner, 'PATCH', DELIVERY, { email: true })
  for (let count = 1; count <= limit + 2; count++) {
    await stage.event(device, { id: `${count}` })
    // Mails go out after the reply, and so could overtake each other.
    await expect.poll(() => mails.length).toBe(Math.min(count, limit))
  }
  await stage.event(device, { type: 'doorbell_ring' })

  await eventually(() => expect(mails.at(-1).subject).toMatch(/at the door$/))
  expect(mails).toHaveLength(limit + 1)
  expect(mails.filter(({ text }) => text.includes('many alerts'))).toEqual([mails[limit - 1]])
  expect(mails[0].text).toContain(`${stage.server.url}/app/alerts/`)

  await stage.pass(windowMs)
  await stage.event(device)
  await eventually(() =>
    expect(mails.slice(limit).some(({ text }) => /^.*Motion/.test(text))).toBe(true)
  )
})
