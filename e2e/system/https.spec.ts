import { readFileSync } from 'node:fs'
import { GUESS_RATE_PER_ADDRESS, MAX_JSON_BYTES } from '../../server/src/limits'
import { newAuthority } from '../../server/test/http/authority'
import { passing } from '../../server/test/http/callers'
import { rawRequest } from '../../server/test/http/raw-request'
import { Account } from '../support/account'
import { deviceCard, expectMovingVideo, signIn } from '../support/app'
import { startCaddy } from '../support/caddy'
import { leanChromium } from '../support/chromium'
import { ringByCommand } from '../support/doorbell'
import { expect, test } from '../support/fixtures'
import { claimWithCamera, startCamera, startServer } from '../support/homecam'
import { smallSource } from './support/small-source'

test.use({ launchOptions: leanChromium(['--ignore-certificate-errors']) })

test('a household turns on HTTPS with a certificate of its own', async ({
  page,
  rig,
  server,
  account,
}) => {
  const { token } = await account.pairingToken()
  const authority = newAuthority(rig.newFolder('authority'))
  const { tlsCert, tlsKey } = authority.issue('server', 'DNS:localhost')
  server.options.command.push('--tls-cert', tlsCert, '--tls-key', tlsKey)
  await server.restart()
  const url = `https://localhost:${server.port}`
  expect(server.stdout).toContain(url)

  const env = { NODE_EXTRA_CA_CERTS: authority.file }
  const source = await smallSource(rig)
  const doubting = await claimWithCamera(rig, url, token, { source })
  const misled = await claimWithCamera(rig, url.replace('localhost', '127.0.0.1'), token, {
    source,
    env,
  })
  const camera = await claimWithCamera(rig, url, token, { source, env })
  await signIn(page, { ...account, url })
  await deviceCard(page, 'Camera').click()
  await expectMovingVideo(page)
  await expect.poll(() => doubting.log).toMatch(/not trusted here.*NODE_EXTRA_CA_CERTS/)
  await expect.poll(() => misled.log).toContain('Its certificate is for another name')

  await page.close()
  delete camera.options.env.NODE_EXTRA_CA_CERTS
  await camera.restart()
  await expect.poll(() => camera.log).toMatch(/not trusted here.*Still trying/)
})

test('behind Caddy, everything works and each caller has a limit of its own', async ({
  page,
  rig,
}) => {
  const server = await startServer(rig, { env: { HOMECAM_TRUST_PROXY: ' Loopback, 10.9.0.0/16' } })
  const caddy = await startCaddy(rig, server.port)
  const account = await Account.signUp(server.url)
  const ca = readFileSync(caddy.authority)
  const through = (path, options) =>
    rawRequest(caddy.url.replace('localhost', '10.77.0.2') + path, {
      ca,
      servername: 'localhost',
      ...options,
      headers: { host: new URL(caddy.url).host, ...options.headers },
    })

  const camera = await startCamera(rig, account, {
    type: 'doorbell',
    source: await smallSource(rig),
    serverUrl: caddy.url,
    env: { NODE_EXTRA_CA_CERTS: caddy.authority },
  })
  await ringByCommand(camera)
  const [ring] = await camera.waitUntil('the ring', async () => {
    const { items } = await account.call('GET', '/alerts')
    return items.length > 0 && items
  })
  const answer = { ringId: ring.id, phoneId: 'another-phone' }
  await account.call('POST', `/devices/${camera.deviceId}/answer`, answer)

  const signInFromLan = (body, headers = {}) =>
    through('/auth/signin', { method: 'POST', body, headers })
  expect((await signInFromLan({ email: 'a'.repeat(MAX_JSON_BYTES) })).status).toBe(413)
  const guess = async (index) => {
    const forged = { 'x-forwarded-for': `203.0.113.${index}` }
    return (await signInFromLan({ email: account.email, password: 'guess' }, forged)).status
  }
  expect(await passing(guess)).toBe(GUESS_RATE_PER_ADDRESS.limit)

  await signIn(page, { ...account, url: caddy.url })
  await deviceCard(page, camera.name).click()
  await expectMovingVideo(page)

  const clips = async () => (await account.call('GET', `/devices/${camera.deviceId}/clips`)).items
  await expect.poll(clips, { timeout: 90_000 }).toHaveLength(1)
  const headers = { authorization: `Bearer ${account.session.accessToken}` }
  const grant = await through(`/clips/${(await clips())[0].id}/download`, { headers })
  const link = JSON.parse(grant.body).url
  expect(link).toContain(`${caddy.url}/clip-file`)
  expect((await rawRequest(link, { ca })).status).toBe(200)
  expect(server.log).not.toContain('--trust-proxy')
})
