import type { Device, Session } from '@homecam/protocol'
import { saveSession } from '@/lib/base/session'

export const SERVER = 'http://127.0.0.1:8080'
const CREATED_AT = '2026-03-01T12:00:00.000Z'

export const uuid = (n: number) => `00000000-0000-4000-8000-${String(n).padStart(12, '0')}`

export function makeSession(userId = uuid(1), generation = 1): Session {
  return {
    accessToken: `access-${generation}`,
    refreshToken: `refresh-${generation}`,
    user: {
      id: userId,
      email: 'home@example.com',
      displayName: '',
      locale: 'en',
      createdAt: CREATED_AT,
    },
  }
}

export function signInAs(userId = uuid(1)) {
  const session = makeSession(userId)
  saveSession({ ...session, server: SERVER })
  return session.user
}

export function makeDevice(changes: Partial<Device> = {}): Device {
  return {
    id: uuid(100),
    ownerId: uuid(1),
    serial: 'HC-1',
    type: 'camera',
    name: 'Porch',
    room: null,
    status: 'online',
    lastSeenAt: CREATED_AT,
    firmware: '1.0.0',
    hasPtz: false,
    batteryPct: null,
    cardState: 'none',
    cardFreeMb: null,
    streamRoomId: 'room-1',
    createdAt: CREATED_AT,
    channels: [{ fault: null, hasSound: true, size: { width: 1280, height: 720 } }],
    offlineCause: null,
    thumbnailAt: null,
    unreadAlerts: 0,
    timeZone: 'UTC',
    orientation: { rotation: 0, flipped: false },
    ...changes,
  }
}
