import { once } from 'node:events'
import { chmodSync, lstatSync, readdirSync, readFileSync } from 'node:fs'
import { createServer } from 'node:http'
import path from 'node:path'
import { APP_SOCKET_PATH } from '@homecam/protocol'
import { expect, onTestFinished, test, vi } from 'vitest'
import { newAuthority } from '../../server/test/http/authority'
import { startSmtp } from '../../server/test/mail/smtp-server'
import { dial } from '../../server/test/support/socket'
import { Account } from '../support/account'
import { startClockSource } from '../support/clock-source'
import { ringByCommand } from '../support/doorbell'
import { homecam, startCamera, startDemo, startServer } from '../support/homecam'
import { startMediaMtx } from '../support/mediamtx'
import { PUBLIC } from '../support/network/internet'
import { LOOPBACK } from '../support/ports'
import { descendantsOf } from '../support/processes'
import { rigForTest } from '../support/vitest-rig'

const MAIL_HOST = '127.0.0.2'
const GIVEN = {
  rtspPassword: 'rtsp-p@ss#/%1@',
  wrongRtspPassword: 'wrong-p@ss#/%2@',
  smtpPassword: 'smtp-p@ss#/%3@',
  ntfyToken: 'tk_of_the_household',
  newPassword: 'a new password',
  mistypedPassword: 'a mistyped password',
  pushToken: 'push-token-of-a-phone',
}

test('no secret is logged or kept in the clear, and only their owner opens any file', async () => {
  const rig = rigForTest()
  const authority = newAuthority(rig.newFolder('authority'))
  const smtp = await startSmtp(MAIL_HOST, authority.issue('mail', `IP:${MAIL_HOST}`))
  const mails: string[] = []
  smtp.on('mail', (text, _, accept) => {
    mails.push(text)
    accept(text.includes('Your code') ? null : new Error('The mailbox is full'))
  })
  const rtsp = await startMediaMtx(rig, { password: GIVEN.rtspPassword })
  const source = await startClockSource(rig, rtsp, { width: 640, height: 360, fps: 10, kbps: 200 })

  const folders: string[] = []
  /** The most a program logs, the widest umask, and a folder that is there already, open to all. */
  function careless(env = {}, args: string[] = []) {
    folders.push(rig.newFolder('open'))
    chmodSync(folders.at(-1), 0o777)
    return {
      prefix: ['sh', '-c', 'umask 000 && exec "$@"', 'sh'],
      args: [...args, '--log-level', 'debug', '--data', folders.at(-1)],
      env,
    }
  }
  const server = await startServer(
    rig,
    careless({
      NODE_EXTRA_CA_CERTS: authority.file,
      HOMECAM_SMTP_URL: smtp.url,
      HOMECAM_SMTP_USER: 'home@example.com',
      HOMECAM_SMTP_PASSWORD: GIVEN.smtpPassword,
      HOMECAM_NTFY_URL: await startRefusingNtfy(),
      HOMECAM_NTFY_TOKEN: GIVEN.ntfyToken,
      HOMECAM_PUBLIC_ADDRESS: PUBLIC.home,
    })
  )
  const first = await Account.signUp(server.url)
  const { email } = first
  const bell = await startCamera(rig, first, {
    ...careless(),
    type: 'doorbell',
    source: source.url,
    card: true,
  })
  const { ntfyTopic } = await first.call('PATCH', '/account/delivery', { email: true, ntfy: true })
  await first.call('POST', '/push-tokens', { token: GIVEN.pushToken, platform: 'ios' })
  await ringByCommand({ data: folders[1] })
  const lockedOut = await startCamera(rig, first, {
    ...careless(),
    source: source.url.replace(GIVEN.rtspPassword, GIVEN.wrongRtspPassword),
    waitForPicture: false,
  })
  const demo = await startDemo(rig, careless({}, ['--source', source.url]))

  const mistyped = Account.signIn({ ...first, password: GIVEN.mistypedPassword })
  await expect(mistyped).rejects.toThrow('401')
  const body = `{"password":"${GIVEN.mistypedPassword}"`
  expect((await fetch(`${server.url}/auth/signin`, { method: 'POST', body })).status).toBe(400)
  await first.call('POST', '/auth/code/request', { email })
  const code = await server.waitUntil('a code', () => /code is (\d+)/.exec(mails.join())?.[1])
  const reset = await first.call('POST', '/auth/reset', {
    email,
    code,
    password: GIVEN.newPassword,
  })
  const account = await Account.signIn({ ...first, password: GIVEN.newPassword })
  const refreshed = await account.call('POST', '/auth/refresh', reset)
  const app = await dial({ server }, APP_SOCKET_PATH)
  app.send({ type: 'hello', token: refreshed.accessToken })
  const [, relayLogin] = (await app.next()).iceServers
  app.socket.send(`{"token":"${refreshed.accessToken}`)
  const invite = await rig.start({
    ...homecam(['invite', '--data', folders[0]], {}),
    onStart: (started) => started.waitForStdout(/\n/),
  })

  const clips = async () => (await account.call('GET', `/devices/${bell.deviceId}/clips`)).items
  await expect.poll(clips, { timeout: 90_000 }).toHaveLength(1)
  const link = await account.call('GET', `/clips/${(await clips())[0].id}/download`)
  expect([(await fetch(link.url)).status, (await fetch(`${link.url}x`)).status]).toEqual([200, 403])
  await expect.poll(() => server.log).toContain('ntfy answered 403')
  await expect.poll(() => lockedOut.log).toMatch(/password/)
  expect(smtp.logins[0]).toContain(GIVEN.smtpPassword)

  const { pairing } = JSON.parse(readFileSync(path.join(folders[1], 'identity.json'), 'utf8'))
  const relayConfig = readFileSync(path.join(folders[0], 'relay', 'coturn.conf'), 'utf8')
  const relaySecret = /^static-auth-secret=(.+)$/m.exec(relayConfig)[1]
  const masterKey = readFileSync(path.join(folders[0], 'master.key'))
  const sessions = [first.session, reset, account.session, refreshed]
  const secrets = [
    ...Object.values(GIVEN),
    ...sessions.flatMap(({ accessToken, refreshToken }) => [accessToken, refreshToken]),
    ...[first.password, code, ntfyTopic, pairing.secret, pairing.token, relayLogin.credential],
    ...[invite.stdout.trim(), invite.stdout.trim().replaceAll('-', '').toLowerCase()],
    ...[new URL(link.url).searchParams.get('ticket'), Buffer.from(link.keyMaterial, 'base64')],
    ...[relaySecret, masterKey],
  ]
  const programs = [server, bell, lockedOut, demo]
  const children = programs.flatMap(({ child }) => descendantsOf(child.pid))
  const said = programs.map(({ log }) => log).join() + JSON.stringify(children)
  expect(foundIn(Buffer.from(said), secrets)).toEqual([])
  expect(foundIn(Buffer.from(relayConfig), secrets)).toEqual([relaySecret])

  // The running programs rename and delete files, so the folders are read while they stand still.
  for (const program of programs) program.freeze()
  const entries = await vi.waitFor(() => folders.flatMap(entriesOf))
  for (const program of programs) program.resume()
  expect(entries.filter(({ mode }) => mode & 0o077).map(({ name }) => name)).toEqual([])
  expect(entries.map(({ name }) => name).join()).toMatch(/clips\/.*card\/.*\//)
  // What a program has to send on, or to derive other keys from, cannot be hashed.
  const mayHold = {
    'master.key': [masterKey],
    'relay/coturn.conf': [relaySecret],
    'homecam.db': [GIVEN.pushToken, ntfyTopic],
    'homecam.db-wal': [GIVEN.pushToken, ntfyTopic],
    'identity.json': [pairing.secret, pairing.token],
  }
  for (const { name, bytes } of entries) {
    const forbidden = secrets.filter((secret) => !mayHold[name]?.includes(secret))
    expect(foundIn(bytes, forbidden), name).toEqual([])
  }
})

async function startRefusingNtfy() {
  const ntfy = createServer((_, response) => response.writeHead(403).end())
  await once(ntfy.listen(0, LOOPBACK), 'listening')
  onTestFinished(() => void ntfy.close().closeAllConnections())
  return `http://${LOOPBACK}:${ntfy.address().port}`
}

function entriesOf(folder: string) {
  return ['', ...readdirSync(folder, { recursive: true, encoding: 'utf8' })].map((name) => {
    const file = path.join(folder, name)
    const stats = lstatSync(file)
    return { name, mode: stats.mode, bytes: stats.isFile() ? readFileSync(file) : Buffer.alloc(0) }
  })
}

/** As they are, or as an address, a header or a JSON line would encode them. */
function foundIn(bytes: Buffer, secrets: (string | Buffer)[]) {
  return secrets.filter((secret) => {
    const encoded = ['hex', 'base64', 'base64url'].map((form) => Buffer.from(secret).toString(form))
    return [secret, encodeURIComponent(String(secret)), ...encoded].some((form) =>
      bytes.includes(form)
    )
  })
}
