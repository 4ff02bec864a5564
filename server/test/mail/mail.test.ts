import { once } from 'node:events'
import { readdirSync, readFileSync, statSync } from 'node:fs'
import { join } from 'node:path'
import { pino } from 'pino'
import { expect, test } from 'vitest'
import { openMailer } from '../../src/mail/open'
import { newFolder, startHousehold } from '../support/stage'
import { startSmtp } from './smtp-server'

const log = pino({ level: 'silent' })

test('a code goes out by SMTP, and the reply does not wait for it', async () => {
  const login = { smtpUser: 'home@example.com', smtpPassword: 'p@ss#/%1@' }
  const smtp = await startSmtp('127.0.0.1', {})
  const { stage, owner } = await startHousehold({ smtpUrl: smtp.url, ...login })
  const { email } = owner.user

  const [[message, session, accept]] = await Promise.all([
    once(smtp, 'mail'),
    stage.post('/auth/code/request', { email }),
  ])
  expect(smtp.logins).toEqual([Object.values(login)])
  expect(session.envelope.rcptTo).toMatchObject([{ address: email }])
  accept()
  const code = /Your code is (\d+)/.exec(message)![1]
  expect((await stage.post('/auth/code/verify', { email, code })).status).toBe(200)
})

test.each([
  ['anna@müller.example', 'anna@xn--mller-kva.example'],
  ["a&b/o'c{1}@example.com", "a&b/o'c{1}@example.com"],
  ['josé@example.com', 'josé@example.com'],
])('a code for %s goes to that address alone', async (email, inHeader) => {
  const smtp = await startSmtp('127.0.0.1', { authOptional: true })
  const { stage } = await startHousehold({ smtpUrl: smtp.url, mailFrom: 'home@example.com' })
  await stage.signUp(email)
  const [[message, session, accept]] = await Promise.all([
    once(smtp, 'mail'),
    stage.post('/auth/code/request', { email }),
  ])
  expect(session.envelope.rcptTo).toMatchObject([{ address: email }])
  expect(/^To: <?(.*?)>?\r$/m.exec(message)![1]).toBe(inHeader)
  accept()
  expect((await stage.call('GET', '/health')).body.mail).toBe('smtp')
})

test('without SMTP, mail goes to a file that only the operator reads', async () => {
  const dir = newFolder()
  await openMailer({}, dir, log).send({ to: '../a@example.com', subject: 'Hola', text: 'código' })
  const paths = readdirSync(dir, { recursive: true })
    .map((name) => join(dir, String(name)))
    .sort()
  expect(paths.map((path) => statSync(path).mode & 0o777)).toEqual([0o700, 0o700, 0o600])
  expect(readFileSync(paths[2]!, 'utf8')).toBe('To: ../a@example.com\nSubject: Hola\n\ncódigo\n')
})

test.each([
  [{ smtpUrl: 'localhost' }, 'smtp://HOST'],
  [{ smtpUrl: 'smtp://me:secret@localhost' }, '--smtp-password'],
  [{ smtpUrl: 'smtp://localhost' }, '--mail-from'],
  [{ smtpUrl: 'smtp://localhost', smtpUser: 'a@example.com' }, '--smtp-password'],
])('%o is refused with its cause', (options, cause) => {
  expect(() => openMailer(options, undefined, log)).toThrow(cause)
})
