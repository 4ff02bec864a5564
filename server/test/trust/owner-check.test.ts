import { randomUUID } from 'node:crypto'
import {
  appToServerSchema,
  CLIP_KEY_HEADER,
  DEFAULT_SETTINGS,
  deviceToServerSchema,
  endpoints,
  signalSchema,
} from '@homecam/protocol'
import { describe, expect, test } from 'vitest'
import { handlers } from '../../src/http/handlers'
import { household, OFFER, PEER, signal } from '../sockets/household'
import { addClip, makeClip } from '../support/clips'
import { JPEG, newFolder, PASSWORD, startStage, WITH_PICTURE } from '../support/stage'
import { rowsIn } from '../support/storage'

const PRIVATE_NAME = 'Nursery'
const PRIVATE_PICTURE = 'the front door'
const OWNED_BY = { owner: 'deviceId', alertOwner: 'alertId', clipOwner: 'clipId' }

/** Each takes a secret of its own in place of a token, and has its own tests. */
const OPEN_ROUTES = [
  'GET /health',
  'POST /auth/signup',
  'POST /auth/signin',
  'POST /auth/refresh',
  'POST /auth/signout',
  'POST /auth/status',
  'POST /auth/code/request',
  'POST /auth/code/verify',
  'POST /auth/reset',
  'POST /erasures/status',
  'POST /device/claim',
  'POST /device/standing',
  'GET /clip-file',
]

/** Valid input for each route that needs any. The test fails for a route that is missing here. */
const INPUTS = {
  'DELETE /account': () => ({ body: { password: `not ${PASSWORD}` } }),
  'POST /devices/pairing-token': () => ({ body: { deviceType: 'camera', timeZone: 'UTC' } }),
  'PUT /devices/:id/settings': () => ({ body: { ...DEFAULT_SETTINGS, cooldownSec: 7 } }),
  'POST /demo/stand-in': () => ({ body: { token: 'a'.repeat(32), deviceType: 'camera' } }),
  'POST /device/heartbeat': ({ serial, ts }) => ({
    body: { serial, ts, status: 'online', cardState: 'none', firmware: '2.0' },
  }),
  'PUT /device/thumbnail': () => ({ bytes: Buffer.from('ffd8ffe0', 'hex') }),
  'POST /device/events': ({ serial, ts }) => ({ body: { serial, ts, type: 'human' } }),
  'PATCH /alerts/:id': () => ({ body: { read: true } }),
  'POST /devices/:id/answer': ({ ringId }) => ({ body: { ringId, phoneId: 'phone-0001' } }),
  'POST /push-tokens': () => ({ body: { token: 'push', platform: 'ios' } }),
  'PATCH /devices/:id/cloud-plan': () => ({ body: { retentionDays: 30 } }),
  'POST /device/clips': ({ clip }) => ({
    query: { id: randomUUID() },
    bytes: clip.body,
    headers: { [CLIP_KEY_HEADER]: clip.key },
  }),
}

/** What any kind of signal may need. */
const SIGNAL_FIELDS = { ...OFFER, channel: 0, replayed: 0, candidate: 'c', mid: '0' }

const nameOf = ({ method, path }) => `${method} ${path}`
const routes = Object.values(endpoints)
const guarded = routes.filter(({ access }) => access !== 'anyone')

// Hundreds of requests in a row can take over a minute on a busy computer.
describe('some routes skipped the owner check', { timeout: 240_000 }, () => {
  test('a route is closed unless listed, and sees only the input that it declares', () => {
    expect(routes.filter((route) => !guarded.includes(route)).map(nameOf)).toEqual(OPEN_ROUTES)
    for (const [name, { path, access }] of Object.entries(endpoints)) {
      expect(path.match(/[:*{]\w*/g), path).toEqual(access in OWNED_BY ? [':id'] : null)
      expect(String(handlers[name]), path).not.toMatch(/request\.(params|query|body|url)/)
    }
  })

  test("every route refuses another account's ids, in the path, the query and the body", async () => {
    const dataDir = newFolder()
    const stage = await startStage({ dataDir })
    const victim = await furnish(stage, PRIVATE_NAME, WITH_PICTURE)
    await stage.call('PUT', '/device/thumbnail', { token: victim.device.secret, body: JPEG })
    const before = await viewOf(stage, victim)
    const rowsBefore = await rowsIn(dataDir)
    await victim.app.drain()
    const intruder = await furnish(stage, 'Shed')

    for (const route of guarded.toSorted((a, b) => ending(a) - ending(b))) {
      const name = nameOf(route)
      const attempt = (changes = {}) => call(stage, route, intruder, changes)
      const otherKind = route.access === 'device' ? victim.owner.accessToken : victim.device.secret
      const victimId = victim.ids[OWNED_BY[route.access]]

      for (const token of [
        '',
        otherKind,
        victim.owner.refreshToken,
        ...Object.values(victim.ids),
      ]) {
        expect((await attempt({ token, id: victimId })).status, name).toBe(401)
      }
      if (victimId) expect((await attempt({ id: victimId })).status, name).toBe(403)

      for (const [part, field] of fieldsOf(route)) {
        for (const id of Object.values(victim.ids)) {
          const { status, body } = await attempt({ [part]: { [field]: id } })
          const told = Buffer.isBuffer(body) ? String(body) : JSON.stringify(body)
          const where = `${name} with ${field}`
          expect(status, where).toBeLessThan(500)
          expect(status, where).not.toBe(429)
          const unknown = Object.values(victim.ids).filter((each) => each !== id)
          const leaked = [PRIVATE_NAME, PRIVATE_PICTURE, ...unknown].filter((secret) =>
            told.includes(secret)
          )
          expect(leaked, where).toEqual([])
        }
      }
      const own = await attempt()
      expect([400, 401, 429, 500], `${name} with its own ids`).not.toContain(own.status)
      expect(own.body.code, name).not.toBe('forbidden')
      expect(await victim.app.drain(), name).toEqual([])
    }
    expect(await viewOf(stage, victim)).toEqual(before)
    for (const [table, rows] of Object.entries(await rowsIn(dataDir))) {
      expect(rows, table).toEqual(expect.arrayContaining(rowsBefore[table]))
    }
    expect(await victim.camera.drain()).toEqual([])
  })

  test("every socket message refuses another account's ids", async () => {
    const fields = (union) => union.options.map(({ shape }) => Object.keys(shape).join(' '))
    // A new message or field needs its own attempt below.
    expect(fields(appToServerSchema)).toEqual([
      'type token',
      'type',
      'type roomId peerId signal',
      'type deviceId',
    ])
    expect(fields(deviceToServerSchema)).toEqual(['type token', 'type', 'type peerId signal'])

    const stage = await startStage()
    const [victim, intruder] = [await household(stage), await household(stage)]
    signal(victim.app, victim.device)
    const { peerId } = await victim.camera.next()

    for (const { shape } of signalSchema.options) {
      const each = { ...SIGNAL_FIELDS, kind: shape.kind.value }
      for (const streamRoomId of [victim.device.streamRoomId, victim.device.id, 'none']) {
        signal(intruder.app, { streamRoomId }, each)
        const refusal = { type: 'refused', peerId: PEER, reason: 'forbidden' }
        expect(await intruder.app.drain()).toEqual([refusal])
      }
      for (const guess of [peerId, PEER]) {
        intruder.camera.send({ type: 'signal', peerId: guess, signal: each })
      }
      expect(await intruder.camera.drain()).toEqual([])
    }
    intruder.app.send({ type: 'hello', token: victim.owner.accessToken })
    expect(await intruder.app.drain()).toMatchObject([{ type: 'error' }])
    expect([await victim.app.drain(), await victim.camera.drain()]).toEqual([[], []])

    intruder.app.send({ type: 'call', deviceId: victim.device.id })
    await intruder.app.drain()
    await stage.event(victim.device, { type: 'doorbell_ring' })
    expect((await victim.app.next()).type).toBe('ring')
    expect(await intruder.app.drain()).toEqual([])
  })
})

/** An account with one of everything that has an id. */
async function furnish(stage, name: string, picture = {}) {
  const home = await household(stage)
  const { owner, device } = home
  await stage.as(owner, 'PATCH', `/devices/${device.id}`, { name })
  const raise = async (type) => (await stage.event(device, { type, ...picture })).body.alertId
  const ids = {
    userId: owner.user.id,
    sessionId: owner.refreshToken.split('.')[0],
    deviceId: device.id,
    serial: device.serial,
    roomId: device.streamRoomId,
    alertId: await raise('motion'),
    ringId: await raise('doorbell_ring'),
    clipId: await addClip(stage, device),
  }
  return { ...home, ids, clip: await makeClip(stage.timeIn(-5000)) }
}

function call(stage, route, caller, changes) {
  const { ids, clip, device, owner } = caller
  const input = INPUTS[nameOf(route)]?.({ ...ids, clip, ts: stage.timeIn(0) }) ?? {}
  const path = route.path.replace(':id', changes.id ?? ids[OWNED_BY[route.access]])
  const query = new URLSearchParams({ ...input.query, ...changes.query })
  return stage.call(route.method, `${path}?${query}`, {
    token: changes.token ?? (route.access === 'device' ? device.secret : owner.accessToken),
    headers: input.headers,
    body: input.bytes ?? (route.body && { ...input.body, ...changes.body }),
  })
}

/** Every field that the route declares, whatever its name or type. */
function fieldsOf(route) {
  return ['query', 'body'].flatMap((part) => {
    if (!route[part]) return []
    return Object.keys(route[part].shape).map((field) => [part, field])
  })
}

/** What ends the intruder's own things goes last, from the alert to the account. */
function ending({ method, path }) {
  return method === 'DELETE' ? ['/alerts/:id', '/devices/:id', '/account'].indexOf(path) + 2 : 0
}

/** The reply to every GET that the owner can make. */
async function viewOf(stage, home) {
  const readable = guarded.filter(({ method }) => method === 'GET')
  return Promise.all(readable.map(async (route) => (await call(stage, route, home, {})).body))
}
