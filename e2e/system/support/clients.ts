import { randomUUID } from 'node:crypto'
import { expect } from 'vitest'
import { download, makeClip, upload } from '../../../server/test/support/clips'
import { JPEG } from '../../../server/test/support/stage'

/** Fewer would mean that the kills hit no load. */
const MIN_KEPT = 5

/** It makes one change at a time, and remembers what the server has acknowledged. */
export interface Client {
  /** Rejects with a TypeError if no reply came. The next call then repeats that change. */
  step(): Promise<unknown>
  /** For what the next change would overwrite. */
  checkAfterKill?(): Promise<unknown>
  /** For `checkAtEnd` to prove anything. */
  hasTooLittle?(): boolean
  checkAtEnd?(): Promise<unknown>
}

/** All that an owner and a device do to one account. */
export async function householdClients(stage): Promise<Client[]> {
  const owner = await stage.signUp()
  const device = await stage.pair(owner)
  const home = { stage, owner, device }
  const path = `/devices/${device.id}`
  const read = async (route = '') => (await stage.as(owner, 'GET', path + route)).body
  return [
    await valueClient({
      write: (turn) => stage.configure(owner, device, { cooldownSec: 0, ...settingsOf(turn) }),
      read: () => read('/settings'),
      expected: (turn) => expect.objectContaining(settingsOf(turn)),
    }),
    await valueClient({
      write: (turn) => stage.as(owner, 'PATCH', path, { name: `Door ${turn}` }),
      read: async () => (await read()).name,
      expected: (turn) => `Door ${turn}`,
    }),
    await valueClient({
      write: (turn) =>
        stage.call('PUT', '/device/thumbnail', { token: device.secret, body: jpegOf(turn) }),
      read: () => read('/thumbnail'),
      expected: jpegOf,
      // Past its rate, the server acknowledges a device's picture and keeps the earlier one.
      writesPerRun: 3,
    }),
    alertClient(home),
    clipClient(home),
    refreshClient(stage, await stage.signIn(owner)),
  ]
}

/** A value is the last one that was acknowledged, or the one that was on its way. */
async function valueClient({ write, read, expected, writesPerRun = Infinity }): Promise<Client> {
  let turn = 0
  let writes = 0
  const step = () =>
    writes++ < writesPerRun ? accepted(write(turn + 1)).then(() => turn++) : read()
  await step()
  return {
    step,
    async checkAfterKill() {
      writes = 0
      expect([expected(turn), expected(turn + 1)]).toContainEqual(await read())
    },
  }
}

/** Of three alerts, one stays unread, one is marked read and one is deleted. */
function alertClient({ stage, owner, device }): Client {
  const kept = new Map<string, { jpeg: Buffer; read: boolean }>()
  const firstAt = Date.now()
  let turn = 0
  const list = (query = '') => allAlerts(stage, owner, query)

  async function* changes() {
    for (; ; turn++) {
      const [ts, jpeg] = [new Date(firstAt + turn).toISOString(), jpegOf(turn)]
      const event = { id: randomUUID(), ts, thumbnailJpegBase64: jpeg.toString('base64') }
      let id: string
      yield async () => {
        const { alertId } = await accepted(stage.event(device, event))
        id = alertId ?? (await list(`type=motion&from=${ts}`))[0].id
        kept.set(ts, { jpeg, read: false })
      }
      if (turn % 3 === 1) {
        yield async () => {
          await accepted(stage.as(owner, 'PATCH', `/alerts/${id}`, { read: true }))
          kept.get(ts).read = true
        }
      }
      if (turn % 3 === 2) {
        yield async () => {
          expect([204, 404]).toContain((await stage.as(owner, 'DELETE', `/alerts/${id}`)).status)
          kept.delete(ts)
        }
      }
    }
  }

  return {
    step: inOrder(changes()),
    hasTooLittle: () => kept.size <= MIN_KEPT,
    async checkAtEnd() {
      const found = (await list('type=motion')).reverse()
      expect(found.map(({ occurredAt, read }) => [occurredAt, read])).toEqual(
        [...kept].map(([ts, { read }]) => [ts, read])
      )
      for (const { occurredAt, thumbnailPath } of found) {
        const { body } = await stage.as(owner, 'GET', thumbnailPath)
        expect(kept.get(occurredAt).jpeg.equals(body), occurredAt).toBe(true)
      }
      const { unreadAlerts } = await stage.device(owner, device.id)
      expect(unreadAlerts).toBe((await list('unread=true')).length)
    },
  }
}

function clipClient({ stage, owner, device }): Client {
  const kept = new Map<string, { key: string; body: Buffer }>()

  async function* changes() {
    for (let turn = 0; ; turn++) {
      // Each tenth spans two chunks, so that a kill can leave half of it.
      const clip = await makeClip(stage.timeIn(0), { bytes: turn % 10 ? 20_000 : 1_200_000 })
      const id = randomUUID()
      yield async () => kept.set((await accepted(upload(stage, device, clip, { id }))).clipId, clip)
    }
  }

  return {
    step: inOrder(changes()),
    hasTooLittle: () => kept.size <= MIN_KEPT,
    async checkAtEnd() {
      const { items } = await accepted(stage.as(owner, 'GET', `/devices/${device.id}/clips`))
      expect(items.map(({ id }) => id).sort()).toEqual([...kept.keys()].sort())
      for (const [id, sent] of kept) {
        const { key, body } = await download(stage, owner, id)
        expect([key, sent.body.equals(body)], id).toEqual([sent.key, true])
      }
    },
  }
}

function refreshClient(stage, session): Client {
  return {
    async step() {
      session = await accepted(stage.post('/auth/refresh', { refreshToken: session.refreshToken }))
    },
    checkAfterKill: () => accepted(stage.as(session, 'GET', '/account')),
  }
}

/** Newest first. */
export async function allAlerts(stage, owner, query = '', cursor = '') {
  const page = await accepted(stage.as(owner, 'GET', `/alerts?${query}&cursor=${cursor}`))
  if (!page.nextCursor) return page.items
  return [...page.items, ...(await allAlerts(stage, owner, query, page.nextCursor))]
}

export async function accepted(call) {
  const { status, body } = await call
  expect(status, body.message).toBeLessThan(300)
  return body
}

function inOrder(changes: AsyncGenerator<() => Promise<unknown>>) {
  let unanswered: (() => Promise<unknown>) | undefined
  return async () => {
    unanswered ??= (await changes.next()).value
    await unanswered()
    unanswered = undefined
  }
}

function settingsOf(turn: number) {
  return { sensitivity: 1 + (turn % 5), face: turn % 2 === 0, crying: turn % 3 === 0 }
}

function jpegOf(turn: number) {
  return Buffer.concat([JPEG, Buffer.from(String(turn))])
}
