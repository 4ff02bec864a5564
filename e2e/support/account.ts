import { randomUUID } from 'node:crypto'
import {
  deviceListSchema,
  pairingTokenSchema,
  sessionSchema,
  type DeviceType,
  type Session,
} from '@homecam/protocol'

export interface Credentials {
  url: string
  email: string
  password: string
}

/** An owner who uses the server's API directly. */
export class Account implements Credentials {
  session?: Session

  private constructor(
    readonly url: string,
    readonly email: string,
    readonly password: string
  ) {}

  static signUp(url: string) {
    return new Account(url, `${randomUUID()}@example.com`, randomUUID()).enter('/auth/signup')
  }

  static signIn({ url, email, password }: Credentials) {
    return new Account(url, email, password).enter('/auth/signin')
  }

  async devices() {
    return deviceListSchema.parse(await this.call('GET', '/devices')).items
  }

  async device(id: string) {
    return (await this.devices()).find((device) => device.id === id)
  }

  async pairingToken(deviceType: DeviceType = 'camera') {
    const body = { deviceType, timeZone: 'UTC' }
    return pairingTokenSchema.parse(await this.call('POST', '/devices/pairing-token', body))
  }

  async rename(deviceId: string, name: string) {
    await this.call('PATCH', `/devices/${deviceId}`, { name })
  }

  async call(method: string, route: string, body?: unknown): Promise<unknown> {
    const headers = new Headers({ 'content-type': 'application/json' })
    if (this.session) headers.set('authorization', `Bearer ${this.session.accessToken}`)
    const response = await fetch(new URL(route, this.url), {
      method,
      headers,
      body: JSON.stringify(body),
    })
    const text = await response.text()
    if (!response.ok) throw new Error(`${method} ${route} gave ${response.status}: ${text}`)
    return text ? JSON.parse(text) : undefined
  }

  private async enter(route: string) {
    const { email, password } = this
    this.session = sessionSchema.parse(await this.call('POST', route, { email, password }))
    return this
  }
}
