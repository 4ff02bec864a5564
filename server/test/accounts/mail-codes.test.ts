import { EventEmitter, once } from 'node:events'
import { MAIL_CODE_LIFETIME_MS } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { MAIL_RATE_PER_EMAIL, MAX_CODE_TRIES } from '../../src/limits'
import { connectDevice } from '../support/socket'
import { newFolder, startHousehold } from '../support/stage'
import { rowsIn } from '../support/storage'

async function withInbox(options = {}) {
  const inbox = new EventEmitter()
  const household = await startHousehold({ ...options, onMail: (mail) => inbox.emit('mail', mail) })
  const { stage, owner } = household
  const { email } = owner.user
  async function request(fields = {}) {
    const [[mail]] = await Promise.all([
      once(inbox, 'mail'),
      stage.post('/auth/code/request', { email, ...fields }),
    ])
    return { ...mail, code: /\d{8}/.exec(mail.text)![0] }
  }
  const verify = (code) =>
    stage.post('/auth/code/verify', { email: `${email.toUpperCase()} `, code })
  return { ...household, email, request, verify }
}

test('a code works once, as pasted, and is not stored', async () => {
  const dataDir = newFolder()
  const { owner, request, verify } = await withInbox({ dataDir })
  const { code } = await request()
  expect(JSON.stringify((await rowsIn(dataDir)).mailCodes)).not.toMatch(new RegExp(`\\b${code}\\b`))
  const replies = await Promise.all([1, 2, 3].map(() => verify(` ${[...code].join(' ')}\n`)))
  expect(replies.flatMap(({ body }) => body.user ?? [])).toEqual([owner.user])
})

test('a code ends with its time, its tries or a newer one', async () => {
  const { stage, request, verify } = await withInbox()
  async function statusAfterGuesses(length) {
    const { code } = await request()
    await Promise.all(Array.from({ length }, () => verify('xxxxxxxx')))
    return (await verify(code)).status
  }
  expect(await statusAfterGuesses(MAX_CODE_TRIES)).toBe(403)
  expect(await statusAfterGuesses(MAX_CODE_TRIES - 1)).toBe(200)
  const [older, newer] = [await request(), await request()]
  expect((await verify(older.code)).body).toMatchObject({ field: 'code', code: 'code_invalid' })
  await stage.pass(MAIL_CODE_LIFETIME_MS)
  expect((await verify(newer.code)).status).toBe(403)
})

test('an unknown address gets the same answers, throttle included', async () => {
  const { stage, email } = await withInbox()
  const { limit } = MAIL_RATE_PER_EMAIL
  for (const address of [email, 'nobody@example.com']) {
    const statuses: number[] = []
    for (let i = 0; i <= limit; i++) {
      statuses.push((await stage.post('/auth/code/request', { email: address })).status)
    }
    expect(statuses).toEqual([...Array(limit).fill(204), 429])
    const tried = await stage.post('/auth/code/verify', { email: address, code: 'xxxxxxxx' })
    expect(tried.body.code).toBe('code_invalid')
  }
})

test("mail is in the account's language, or else in that of the request", async () => {
  const { stage, owner, request } = await withInbox()
  expect((await request({ locale: 'es' })).text).toContain('Tu código')
  const profile = { displayName: 'Home', locale: 'en' }
  expect((await stage.as(owner, 'PATCH', '/account', profile)).body).toMatchObject(profile)
  expect((await request({ locale: 'es' })).text).toContain('Your code')
})

test('a reset ends the old password, the other sign-ins and their live views', async () => {
  const { stage, owner, device, email, request } = await withInbox()
  const camera = await connectDevice(stage, device)
  expect(await camera.drain()).toEqual([])
  const form = { email, code: (await request()).code, password: 'a new password' }
  expect((await stage.post('/auth/reset', { ...form, password: 'short' })).status).toBe(400)
  const session = (await stage.post('/auth/reset', form)).body

  expect(await camera.drain()).toMatchObject([{ type: 'revoked' }])
  expect((await stage.as(owner, 'GET', '/account')).status).toBe(401)
  expect((await stage.as(session, 'GET', '/account')).body).toEqual(owner.user)
  expect((await stage.signIn(owner)).code).toBe('wrong_credentials')
  expect((await stage.post('/auth/signin', form)).status).toBe(200)
})

test.each(['/auth/code/verify', '/auth/reset'])(
  '%s can be repeated only with its key',
  async (path) => {
    const { stage, email, request } = await withInbox()
    const form = { email, code: (await request()).code, password: 'a new password' }
    const [mine, other] = ['a', 'b'].map((letter) => letter.repeat(32))
    const statusWith = async (repeatKey?) => (await stage.post(path, { ...form, repeatKey })).status
    expect([await statusWith(mine), await statusWith(other), await statusWith()]).toEqual([
      200, 403, 403,
    ])
    expect(await statusWith(mine)).toBe(200)
    await stage.pass(MAIL_CODE_LIFETIME_MS)
    expect(await statusWith(mine)).toBe(403)
  }
)

test('the forms of one address share its throttle', async () => {
  const { stage } = await withInbox()
  const ask = async (email) => (await stage.post('/auth/code/request', { email })).status
  for (let i = 0; i < MAIL_RATE_PER_EMAIL.limit; i++) await ask('anna@müller.example')
  expect(await ask('anna@xn--mller-kva.example')).toBe(429)
})
