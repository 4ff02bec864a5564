import { randomUUID } from 'node:crypto'
import { claimReplySchema } from '@homecam/protocol'
import type { Account } from './account'

/** A paired device that is only its HTTP calls, so that a test decides when each is made. */
export async function pairBareDevice(account: Account, now: () => number) {
  const identity = { serial: randomUUID(), firmware: '1.0.0' }
  const { token } = await account.pairingToken()
  const claim = await account.call('POST', '/device/claim', { token, ...identity })
  const { deviceId, secret } = claimReplySchema.parse(claim)

  async function send(method: string, route: string, type: string, body: BodyInit) {
    const headers = { 'content-type': type, authorization: `Bearer ${secret}` }
    const response = await fetch(new URL(route, account.url), { method, headers, body })
    return response.ok ? 'accepted' : response.status
  }

  function post(route: string, fields: object) {
    const body = JSON.stringify({ ...identity, ts: new Date(now()).toISOString(), ...fields })
    return send('POST', route, 'application/json', body)
  }

  return {
    deviceId,
    heartbeat: () => post('/device/heartbeat', { status: 'online', cardState: 'none' }),
    event: (type: string, fields = {}) => post('/device/events', { type, ...fields }),
    thumbnail: (jpeg: Uint8Array) =>
      send('PUT', '/device/thumbnail', 'image/jpeg', new Uint8Array(jpeg)),
  }
}
