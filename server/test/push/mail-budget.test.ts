import { DAY_MS, HOUR_MS } from '@homecam/protocol'
import { pino } from 'pino'
import { expect, test } from 'vitest'
import { startSmtp } from '../mail/smtp-server'
import { connectApp } from '../support/socket'
import { newFolder, startHousehold } from '../support/stage'

const DELIVERY = '/account/delivery'
const eventually = (look) => expect.poll(look, { timeout: 20_000 })

/** With 40 mails a day, an account has 20 for alerts, 9 for rings and 2 for codes. */
async function startMailing(options = {}) {
  const server = { refusal: 0, attempts: 0, mails: [] as { to: string; text: string }[] }
  const smtp = await startSmtp('127.0.0.1', { authOptional: true })
  smtp.on('mail', (text, { envelope }, accept) => {
    server.attempts++
    if (server.refusal)
      return accept(Object.assign(new Error('No'), { responseCode: server.refusal }))
    server.mails.push({ to: envelope.rcptTo[0].address, text: text.replaceAll('=\r\n', '') })
    accept()
  })
  const logged: string[] = []
  const { stage, owner, device } = await startHousehold({
    ...{ smtpUrl: smtp.url, mailFrom: 'home@example.com', mailPerDay: 40 },
    ...{ log: pino({}, { write: (line) => logged.push(line) }), ...options },
  })
  await stage.configure(owner, device, { cooldownSec: 0 })
  await stage.as(owner, 'PATCH', DELIVERY, { email: true })
  let events = 0
  const home = {
    ...{ stage, owner, device, server },
    logged: (text: string) => logged.filter((line) => line.includes(text)).length,
    mails: (text: string) => server.mails.filter((mail) => mail.text.includes(text)),
    hold: async (account = owner) =>
      (await stage.as(await stage.server.signInAs(account.user.email), 'GET', DELIVERY)).body
        .mailHold,
    askForCode: ({ user }) => stage.post('/auth/code/request', { email: user.email }),
    async raise(count: number, type = 'motion') {
      while (count-- > 0) await stage.event(device, { id: `${events++}`, type })
    },
    async pass(ms: number) {
      await stage.restartAfter(ms)
      await stage.heartbeat(device)
    },
  }
  return home
}

test('alerts stop at their part of the day, also across a restart, and rings and codes go on', async () => {
  const { stage, owner, raise, pass, mails, hold, logged, askForCode } = await startMailing({
    dataDir: newFolder(),
  })
  await pass(DAY_MS)
  const app = await connectApp(stage, await stage.signIn(owner))
  expect(await hold()).toBeNull()
  await raise(25)
  await eventually(() => mails('Motion detected').length).toBe(20)
  expect(mails('used up')).toHaveLength(1)
  await eventually(() => logged('--mail-per-day')).toBe(1)
  expect(await app.drain()).toContainEqual({ type: 'changed', subject: 'delivery' })

  await pass(DAY_MS - HOUR_MS)
  expect(await hold()).toBe('alerts')
  await raise(3)
  await raise(1, 'doorbell_ring')
  await askForCode(owner)
  await eventually(() => [mails('at the door').length, mails('Your code').length]).toEqual([1, 1])
  expect(mails('Motion detected')).toHaveLength(20)

  await pass(HOUR_MS)
  expect(await hold()).toBeNull()
  await raise(1)
  await eventually(() => mails('Motion detected').length).toBe(21)
})

test('strangers use up the codes of no other account, nor any ring', async () => {
  const { stage, owner, raise, pass, mails, hold, askForCode } = await startMailing({
    dataDir: newFolder(),
  })
  const neighbour = await stage.signUp()
  await pass(DAY_MS)
  for (let count = 0; count < 5; count++) await askForCode(neighbour)
  await eventually(() => hold(neighbour)).toBe('codes')
  for (let count = 0; count < 8; count++) {
    const stranger = await stage.signUp()
    await askForCode(stranger)
    await eventually(() => hold(stranger)).toBe('codes')
  }
  await askForCode(owner)
  await raise(1, 'doorbell_ring')
  await eventually(() => [mails('Your code').length, mails('at the door').length]).toEqual([5, 1])
  const countFor = ({ user }) => mails('Your code').filter(({ to }) => to === user.email).length
  expect([countFor(owner), countFor(neighbour)]).toEqual([1, 2])
})

test('after a stranger has asked for many codes, the last one works and the next is two hours away', async () => {
  const { stage, owner, pass, mails, hold, askForCode } = await startMailing({
    dataDir: newFolder(),
    mailPerDay: 120,
  })
  await pass(DAY_MS)
  // Of the account's six codes, four come at once.
  for (let count = 1; count <= 4; count++) {
    await askForCode(owner)
    await eventually(() => mails('Your code').length).toBe(count)
  }
  await askForCode(owner)
  expect(await hold()).toBe('codes')
  const code = /Your code is (\d+)/.exec(mails('Your code').at(-1)!.text)![1]
  const { email } = owner.user
  expect((await stage.post('/auth/code/verify', { email, code })).status).toBe(200)

  for (const count of [5, 6]) {
    await pass(HOUR_MS)
    expect(await hold()).toBe('codes')
    await pass(HOUR_MS)
    await askForCode(owner)
    await eventually(() => mails('Your code').length).toBe(count)
  }
  await pass(2 * HOUR_MS)
  expect(await hold()).toBe('codes')
})

test('a clock that jumps neither renews the budget nor holds mail back for longer', async () => {
  const { stage, owner, hold, askForCode, mails } = await startMailing()
  await stage.step(365 * DAY_MS)
  await Promise.all([askForCode(owner), askForCode(owner)])
  await eventually(() => mails('Your code').length).toBe(2)
  for (const days of [2, -365]) {
    await stage.step(days * DAY_MS)
    expect(await hold()).toBe('codes')
  }
  await stage.pass(DAY_MS)
  expect(await hold()).toBeNull()
})

test('a final refusal is not tried again, a failed mail is not counted, and the owner is told', async () => {
  const { server, raise, mails, hold, logged } = await startMailing({
    mailPerDay: 20,
    forwardRetries: { retries: 2, minTimeout: 1, factor: 1 },
  })
  // As many as the day has for this account.
  for (const [index, refusal] of [451, 550, 552, 554, 550].entries()) {
    Object.assign(server, { refusal, attempts: 0 })
    await raise(1)
    await eventually(() => logged('An alert was not sent')).toBe(index + 1)
    expect([server.attempts, await hold()]).toEqual([refusal === 451 ? 3 : 1, 'failing'])
  }
  server.refusal = 0
  await raise(1)
  await eventually(() => hold()).toBeNull()
  expect(mails('Motion detected')).toHaveLength(1)
})
