import { uuid } from './fixtures'

const device = { deviceId: uuid(100), deviceName: 'Porch', thumbnailPath: null }

/** Each ring has a time of its own, and so has each further press. */
export function ringPush(id = uuid(200), press = 0) {
  const pressedAt = new Date(Number(id.slice(-4)) * 60_000 + press * 1000).toISOString()
  return { type: 'ring', priority: 'high', ring: { id, ...device, pressedAt, remainingMs: 30_000 } }
}

export function alertPush(type = 'motion') {
  const occurredAt = '2026-03-01T12:00:00.000Z'
  const alert = {
    id: uuid(300),
    ...device,
    type,
    channel: 0,
    occurredAt,
    clipId: null,
    read: false,
  }
  return { type: 'alert', alert }
}
