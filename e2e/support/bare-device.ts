import { randomUUID } from 'node:crypto'
import { claimReplySchema } from '@homecam/protocol'
import type { Account } from './account'

/** A paired device that is only its HTTP calls, so that a test decides when each is made. */
export async function pairBareDevice(account: Account, now: () => number) {
  const identity = { serial: randomUUID(), firmware: '1.0.0' }
  const { token } = await account.pairingToken()
  const claim = await account.call('POST', '/device/claim', { token, ...identity })
  const { deviceId, secret } = claimReplySchema.parse(claim)

  async function post(route: string, body: object) {
    const response = await fetch(new URL(route, account.url), {
      method: 'POST',
      headers: { 'content-type': 'application/json', authorization: `Bearer ${secret}` },
      body: JSON.stringify({ ...identity, ts: new Date(now()).toISOString(), ...body }),
    })
    return response.ok ? 'accepted' : response.status
  }

  return {
    deviceId,
    heartbeat: () => post('/device/heartbeat', { status: 'online', cardState: 'none' }),
    event: (type: string, fields = {}) => post('/device/events', { type, ...fields }),
  }
}
