import { createHmac } from 'node:crypto'
import type { IceServer } from '@homecam/protocol'
import { RELAY_LOGIN_LIFETIME_MS } from '../limits'

export interface AccessOptions {
  port: number
  secret: string
  now(): number
}

/** Logins in the form of coturn's `use-auth-secret`: an expiry and a name, signed. */
export function relayAccess({ port, secret, now }: AccessOptions) {
  function login(id: string) {
    const username = `${Math.floor((now() + RELAY_LOGIN_LIFETIME_MS) / 1000)}:${id}`
    return { username, credential: createHmac('sha1', secret).update(username).digest('base64') }
  }
  const stun = (host: string) => ({ urls: [`stun:${host}:${port}`] })
  const turn = (host: string, transport: string) => `turn:${host}:${port}?transport=${transport}`

  return {
    app: (id: string, host: string): IceServer[] => [
      stun(host),
      { urls: [turn(host, 'udp'), turn(host, 'tcp')], ...login(id) },
    ],
    device: (id: string, host: string, nearHost = host): IceServer[] => [
      stun(host),
      { urls: [...new Set([nearHost, host])].map((each) => turn(each, 'udp')), ...login(id) },
    ],
  }
}
