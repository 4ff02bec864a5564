import { EventEmitter } from 'node:events'
import type {
  CallPress,
  ServerToApp,
  ServerToDevice,
  Signal,
  Subject,
  Unsubscribe,
} from '@homecam/protocol'

/** Each kind of topic, and the plain data that travels on it. */
export interface Topics {
  /** By user id: for every app of the account. */
  apps: ServerToApp
  /** By user id: for every device of the account. */
  devices: ServerToDevice
  /** By device id. */
  device: ServerToDevice
  /** By the id of one app's socket. */
  viewer: { deviceId: string; peerAlias: string; signal: Signal }
  /** By user id and device id: for the app that is in a call with that doorbell, and its reply. */
  call: CallPress
  inCall: null
  /** By session id or device id: its sockets must close. */
  dismissed: null
}

/** The only way from one connection to another. */
export interface Bus {
  /** Resolves to whether anyone was listening. */
  publish<Kind extends keyof Topics>(
    kind: Kind,
    id: string,
    message: Topics[Kind]
  ): Promise<boolean>
  subscribe<Kind extends keyof Topics>(
    kind: Kind,
    id: string,
    listener: (message: Topics[Kind]) => void
  ): Unsubscribe
}

/** Has every app of the account read that again. Call it after the commit. */
export async function announceChange(
  bus: Bus,
  userId: string,
  subject: Subject,
  deviceId?: string
) {
  await bus.publish('apps', userId, { type: 'changed', subject, deviceId })
}

export function localBus(): Bus {
  const events = new EventEmitter().setMaxListeners(0)
  return {
    publish: async (kind, id, message) => events.emit(`${kind}:${id}`, message),
    subscribe(kind, id, listener) {
      events.on(`${kind}:${id}`, listener)
      return () => void events.off(`${kind}:${id}`, listener)
    },
  }
}
