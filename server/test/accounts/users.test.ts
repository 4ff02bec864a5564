import { sessionSchema } from '@homecam/protocol'
import { expect, test } from 'vitest'
import { GUESS_RATE_PER_ADDRESS, INVITATION_LIFETIME_MS } from '../../src/limits'
import { PASSWORD, startStage } from '../support/stage'

test('an address and a password mean the same however a keyboard wrote them', async () => {
  const stage = await startStage()
  const made = await stage.post('/auth/signup', {
    email: 'Ana@Example.com ',
    password: 'contrase\u00f1a',
  })
  const again = await stage.post('/auth/signin', {
    email: ' ANA@example.com',
    password: 'contrasen\u0303a',
  })
  expect(made.body).toEqual(sessionSchema.parse(made.body))
  expect(again.body.user).toEqual(made.body.user)
  expect(made.body.user).toMatchObject({ email: 'ana@example.com', displayName: 'ana' })
})

test.each([
  ['anna@müller.example', ' ANNA@MU\u0308LLER.example', 'anna@xn--mller-kva.example'],
  ['a&b@example.com', 'A&B@ｅｘａｍｐｌｅ.com'],
  ['josé@example.com', 'JOSE\u0301@example.com'],
  ['почта@пример.рф', 'Почта@xn--e1afmkfd.xn--p1ai'],
  ['a@straße.example', 'a@xn--strae-oqa.example'],
  // Earlier releases took these, though neither is valid punycode.
  ['a@xn--a.example'],
  ['a@xn--example-.com'],
])('%s is one account, however it is written', async (address, ...others) => {
  const stage = await startStage()
  const { user } = await stage.signUp(address)
  expect(user.email).toBe(address)
  for (const email of [address, ...others]) {
    expect((await stage.signIn({ user: { email } })).user).toEqual(user)
    expect((await stage.signUp(email)).code).toBe('email_taken')
  }
})

test('what is no address, or is unsafe in a header, is refused', async () => {
  const stage = await startStage()
  for (const email of [
    'a@example',
    'a..b@example.com',
    'a b@example.com',
    'a@example.com\r\nBcc: b@example.com',
    'a@example.com,b@example.com',
    'a@example.com，b.com',
    'a@ex＠mple.com',
    '"a"@example.com',
    'a<b@example.com>',
    '=?utf-8?q?b=40c?=@example.com',
    'a\u202e@example.com',
    'a\u0085@example.com',
    'a\ud800@example.com',
    'a@192.168.1.20',
  ]) {
    expect(await stage.signUp(email), email).toMatchObject({
      code: 'invalid_input',
      field: 'email',
    })
  }
})

test('of two sign-ups with one address, one wins', async () => {
  const stage = await startStage()
  const replies = await Promise.all([stage.signUp('a@example.com'), stage.signUp('A@example.com')])
  expect(replies.map(({ code }) => code).sort()).toEqual(['email_taken', undefined])
})

test('an unknown address and a wrong password are refused alike', async () => {
  const stage = await startStage()
  const { user } = await stage.signUp()
  const wrong = await stage.post('/auth/signin', { email: user.email, password: 'other' })
  const unknown = await stage.post('/auth/signin', { email: 'b@example.com', password: 'other' })
  expect(wrong).toMatchObject({ status: 401, body: { code: 'wrong_credentials' } })
  expect(unknown.body).toEqual(wrong.body)
})

test('only wrong passwords count towards the throttle', async () => {
  const stage = await startStage()
  const account = await stage.signUp()
  const guess = () => stage.post('/auth/signin', { email: account.user.email, password: 'other' })
  for (let i = 0; i < 3; i++) await stage.signIn(account)
  for (let i = 0; i < GUESS_RATE_PER_ADDRESS.limit; i++) expect((await guess()).status).toBe(401)
  expect(await guess()).toMatchObject({ status: 429, body: { code: 'rate_limited' } })
})

test('closed sign-up takes each invitation once, as pasted, until it expires', async () => {
  const stage = await startStage({ openSignUp: false })
  const signUp = async (email, invitation?) =>
    (await stage.post('/auth/signup', { email, password: PASSWORD, invitation })).body
  const [first, second, late] = [
    await stage.server.invite(),
    await stage.server.invite(),
    await stage.server.invite(),
  ]

  expect((await stage.call('GET', '/health')).body).toEqual({
    status: 'ok',
    signUp: 'invitation',
    mail: 'outbox',
  })
  expect(await signUp('a@example.com')).toMatchObject({
    field: 'invitation',
    code: 'invitation_required',
  })
  expect(
    await signUp('a@example.com', ` ${first.toLowerCase().replaceAll('-', ' ')}\n`)
  ).toHaveProperty('user')
  expect(await signUp('b@example.com', first)).toMatchObject({ code: 'invitation_invalid' })
  expect(await signUp('a@example.com', second)).toMatchObject({ code: 'email_taken' })
  expect(await signUp('b@example.com', second)).toHaveProperty('user')
  await stage.pass(INVITATION_LIFETIME_MS)
  expect(await signUp('c@example.com', late)).toMatchObject({ code: 'invitation_invalid' })
})
