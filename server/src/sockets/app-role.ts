import { randomUUID } from 'node:crypto'
import { type AppToServer, appToServerSchema, type ServerToApp } from '@homecam/protocol'
import { authenticateUser } from '../accounts/sessions'
import type { SessionRow } from '../database/tables'
import { findOwnDeviceByRoom } from '../devices/devices'
import { MAX_PEERS_PER_SOCKET, RELAY_LOGIN_RENEWAL_MS } from '../limits'
import { CallSubscription } from '../rings/call'
import { ringStates } from '../rings/state'
import type { Role } from './connection'
import { peerAlias } from './peer-alias'

type AppMessage = Extract<AppToServer, { type: 'signal' | 'call' }>

export const appRole: Role<SessionRow, AppMessage, ServerToApp> = {
  schema: appToServerSchema,
  authenticate: authenticateUser,

  async welcome(context, session, app) {
    const { bus, relay } = context
    const socketId = randomUUID()
    const peers = new Map<string, { peerId: string; deviceId: string }>()

    const sendReady = () => app.send({ type: 'ready', iceServers: relay.forApp(session.id) })
    const renewal = setInterval(sendReady, RELAY_LOGIN_RENEWAL_MS)
    app.hold(() => clearInterval(renewal))
    sendReady()
    app.hold(bus.subscribe('apps', session.userId, app.send))
    app.hold(
      bus.subscribe('viewer', socketId, ({ deviceId, peerAlias, signal }) => {
        const peer = peers.get(peerAlias)
        if (peer?.deviceId === deviceId) app.send({ type: 'signal', peerId: peer.peerId, signal })
      })
    )
    const call = new CallSubscription(bus, session.userId, app.send)
    app.hold(call.leave)
    for (const state of await ringStates(context, session.userId)) app.send(state)

    return async (message) => {
      if (message.type === 'call') return call.take(message.deviceId)
      const { roomId, peerId, signal } = message
      const alias = peerAlias(socketId, roomId, peerId)
      const deviceId =
        peers.get(alias)?.deviceId ??
        (await findOwnDeviceByRoom(context, session.userId, roomId))?.id
      if (!deviceId) return app.send({ type: 'refused', peerId, reason: 'forbidden' })

      if (signal.kind === 'bye') peers.delete(alias)
      else peers.set(alias, { peerId, deviceId })
      if (peers.size > MAX_PEERS_PER_SOCKET) peers.delete(peers.keys().next().value!)

      const isOffer = signal.kind === 'offer'
      const delivered = await bus.publish('device', deviceId, {
        type: 'signal',
        peerId: alias,
        sessionId: session.id,
        signal,
      })
      if (isOffer && !delivered) app.send({ type: 'refused', peerId, reason: 'unreachable' })
    }
  },
}
