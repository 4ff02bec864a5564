import { randomUUID } from 'node:crypto'
import { mkdtempSync, rmSync } from 'node:fs'
import { tmpdir } from 'node:os'
import { join } from 'node:path'
import { DEFAULT_SETTINGS } from '@homecam/protocol'
import { pino } from 'pino'
import { onTestFinished } from 'vitest'
import { startServer } from '../../src/server'
import { elsewhere, storageIn } from './storage'

export const PASSWORD = 'correct horse'
export const JPEG = Buffer.concat([Buffer.from('ffd8ffe0', 'hex'), Buffer.from('the front door')])
export const WITH_PICTURE = { thumbnailJpegBase64: JPEG.toString('base64') }
export const WORKING = { fault: null, hasSound: true, size: { width: 1280, height: 720 } }

export function newFolder() {
  const dir = mkdtempSync(join(tmpdir(), 'homecam-server-'))
  onTestFinished(() => rmSync(dir, { recursive: true, force: true }))
  return dir
}

/** A real server on a clock that only the test moves. */
export async function startStage(options: any = {}) {
  const storage = elsewhere && (await storageIn(options.dataDir ?? newFolder()))
  let time = Date.parse('2026-03-01T12:00:00Z')
  let [awake, slept] = [0, 0]
  const stopwatch = { awake: () => awake, sinceBoot: () => awake + slept }
  const start = () =>
    startServer({
      port: 0,
      openSignUp: true,
      ...(!options.now && { now: () => time, stopwatch }),
      log: pino({ level: 'error' }),
      ...storage,
      ...options,
    })
  const stage = Object.assign(
    callerOf(await start(), () => time),
    {
      async pass(ms) {
        time += ms
        awake += ms
        await stage.server.applyDeadlines()
      },

      /** Sets the wall clock, while no time passes. */
      async step(ms) {
        time += ms
        await stage.server.applyDeadlines()
      },

      async sleep(ms) {
        slept += ms
        await stage.step(ms)
      },

      async restartAfter(ms) {
        await stage.server.close()
        time += ms
        stage.server = await start()
      },
    }
  )
  onTestFinished(() => stage.server.close())
  return stage
}

/** The API of any server that has a `url`. */
export function callerOf<Server extends { url: string }>(server: Server, now = Date.now) {
  const stage = {
    server,

    timeIn: (ms) => new Date(now() + ms).toISOString(),

    async call(method, path, { token, body, headers }: any = {}) {
      const isRaw = typeof body === 'string' || Buffer.isBuffer(body)
      const response = await fetch(stage.server.url + path, {
        method: method.toUpperCase(),
        headers: { ...headers, ...(token && { Authorization: `Bearer ${token}` }) },
        body: isRaw ? body : JSON.stringify(body),
        redirect: 'manual',
      })
      const bytes = Buffer.from(await response.arrayBuffer())
      const isJson = response.headers.get('content-type')?.includes('json')
      return {
        status: response.status,
        headers: response.headers,
        body: isJson ? JSON.parse(bytes.toString()) : bytes,
      }
    },

    post: (path, body, token?) => stage.call('POST', path, { body, token }),

    /** Calls a route as that user. */
    as: ({ accessToken }, method, path, body?) =>
      stage.call(method, path, { token: accessToken, body }),

    configure: (owner, { id }, changes) =>
      stage.as(owner, 'PUT', `/devices/${id}/settings`, { ...DEFAULT_SETTINGS, ...changes }),

    event: ({ serial, secret }, fields = {}) =>
      stage.post(
        '/device/events',
        { serial, type: 'motion', ts: stage.timeIn(0), ...fields },
        secret
      ),

    alerts: async (owner, query = '') =>
      (await stage.as(owner, 'GET', `/alerts?${query}`)).body.items,

    async signUp(email = `${randomUUID()}@example.com`) {
      return (await stage.post('/auth/signup', { email, password: PASSWORD })).body
    },

    async signIn({ user }) {
      return (await stage.post('/auth/signin', { email: user.email, password: PASSWORD })).body
    },

    async pairingToken({ accessToken }) {
      const request = { deviceType: 'camera', timeZone: 'Europe/Madrid' }
      return (await stage.post('/devices/pairing-token', request, accessToken)).body
    },

    claim: (token, serial: string = randomUUID()) =>
      stage.post('/device/claim', { token, serial, firmware: '1.0' }),

    async pair(owner, serial?) {
      const { token } = await stage.pairingToken(owner)
      const { deviceId, secret } = (await stage.claim(token, serial)).body
      return { ...(await stage.device(owner, deviceId)), secret }
    },

    async device({ accessToken }, id) {
      return (await stage.call('GET', `/devices/${id}`, { token: accessToken })).body
    },

    async devices({ accessToken }) {
      return (await stage.call('GET', '/devices', { token: accessToken })).body.items
    },

    heartbeat({ serial, secret }, fields = {}) {
      const beat = {
        serial,
        ts: '2020-01-01T00:00:00Z',
        status: 'online',
        cardState: 'none',
        firmware: '1.0',
      }
      return stage.post('/device/heartbeat', { ...beat, ...fields }, secret)
    },
  }
  return stage
}

/** A stage with one account and its one device, in Madrid. */
export async function startHousehold(options?) {
  const stage = await startStage(options)
  const owner = await stage.signUp()
  return { stage, owner, device: await stage.pair(owner) }
}
