import { uuid } from './fixtures'

const device = { deviceId: uuid(100), deviceName: 'Porch', thumbnailPath: null }

export function ringPush(id = uuid(200)) {
  return { type: 'ring', priority: 'high', ring: { id, ...device, remainingMs: 30_000 } }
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
