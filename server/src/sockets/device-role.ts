import { type DeviceToServer, deviceToServerSchema, type ServerToDevice } from '@homecam/protocol'
import { recentlyEndedSessionIds } from '../accounts/sessions'
import type { DeviceRow } from '../database/tables'
import { currentConfig } from '../devices/config'
import { authenticateDevice } from '../devices/devices'
import type { Role } from './connection'
import { socketIdOf } from './peer-alias'

type DeviceSignal = Extract<DeviceToServer, { type: 'signal' }>

export const deviceRole: Role<DeviceRow, DeviceSignal, ServerToDevice> = {
  schema: deviceToServerSchema,
  authenticate: authenticateDevice,

  async welcome(context, { id: deviceId, ownerId }, device) {
    const { bus, relay } = context
    device.send({ type: 'ready' })
    device.hold(
      bus.subscribe('device', deviceId, (message) => {
        if (message.type !== 'signal' || message.signal.kind !== 'offer')
          return device.send(message)
        device.send({ ...message, iceServers: relay.forDevice(deviceId, device.address) })
      })
    )
    device.hold(bus.subscribe('devices', ownerId, device.send))

    const config = await currentConfig(context, deviceId)
    if (config) device.send(config)
    const sessionIds = await recentlyEndedSessionIds(context, ownerId)
    if (sessionIds.length > 0) device.send({ type: 'revoked', sessionIds })
    await bus.publish('apps', ownerId, { type: 'reachable', deviceId })

    return ({ peerId: peerAlias, signal }) =>
      bus.publish('viewer', socketIdOf(peerAlias), { deviceId, peerAlias, signal })
  },
}
