import { readFileSync } from 'node:fs'
import tls from 'node:tls'
import { expect, onTestFinished, test, vi } from 'vitest'
import { smtpMailer } from '../../src/mail/smtp'
import { newAuthority } from '../http/authority'
import { newFolder } from '../support/stage'
import { startSmtp } from './smtp-server'

/** Stands for another computer. Only Linux answers there. */
const ELSEWHERE = '127.0.0.2'
const LOGIN = { smtpUser: 'home@example.com', smtpPassword: 'p@ss#/%1@' }
const onLinux = test.runIf(process.platform === 'linux')

/** Resolves to whether the mail travelled encrypted. */
async function deliver(smtp) {
  let wasSecure
  smtp.on('mail', (_, session, accept) => {
    wasSecure = session.secure
    accept()
  })
  await smtpMailer(smtp.url, LOGIN).send({ to: 'a@example.com', subject: 'Code', text: '1' })
  return wasSecure
}

/** As NODE_EXTRA_CA_CERTS does, which Node reads only as it starts. */
function trust(file: string) {
  const { connect } = tls
  const spy = vi.spyOn(tls, 'connect')
  spy.mockImplementation((options, done) => connect({ ...options, ca: readFileSync(file) }, done))
  onTestFinished(() => spy.mockRestore())
}

onLinux.each([
  ['smtps', true],
  ['STARTTLS', false],
])('%s carries the login only to a server with a trusted certificate', async (_, secure) => {
  const authority = newAuthority(newFolder())
  const smtp = await startSmtp(ELSEWHERE, { secure, ...authority.issue('mail', `IP:${ELSEWHERE}`) })
  const impostor = await startSmtp(ELSEWHERE, { secure, ...authority.issue('other', 'DNS:other') })
  await expect(deliver(smtp)).rejects.toThrow(/certificate/)
  trust(authority.file)
  await expect(deliver(impostor)).rejects.toThrow(/altnames/)
  expect([smtp.logins, impostor.logins]).toEqual([[], []])

  expect(await deliver(smtp)).toBe(true)
  expect(smtp.logins).toEqual([Object.values(LOGIN)])
})

onLinux('a server elsewhere that offers no STARTTLS gets nothing', async () => {
  const smtp = await startSmtp(ELSEWHERE, {})
  await expect(deliver(smtp)).rejects.toThrow(/STARTTLS/)
  expect(smtp.logins).toEqual([])
})

test('a mail server on this computer may have a certificate of its own making', async () => {
  const smtp = await startSmtp('127.0.0.1', newAuthority(newFolder()).issue('mail', 'DNS:pi'))
  expect(await deliver(smtp)).toBe(true)
})
