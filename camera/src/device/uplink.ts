import {
  DEVICE_SOCKET_PATH,
  Emitter,
  MAX_SOCKET_MESSAGE_BYTES,
  ServerLine,
  serverToDeviceSchema,
  type DeviceToServer,
  type ServerToDevice,
} from '@homecam/protocol'
import type { Logger } from 'pino'
import { WebSocket } from 'ws'
import type { Card } from '../card/card'
import type { Outbox } from '../events/outbox'
import { EventSender } from '../events/sender'
import type { Channel } from '../media/channel'
import { startHeartbeats } from './heartbeats'
import { callServer, ServerRefusal, type Call } from './server-call'
import { startThumbnails } from './thumbnails'
import { whyUnreachable } from './unreachable'

export interface UplinkOptions {
  server: string
  identity: { serial: string; secret: string }
  channels: Channel[]
  card: Card | undefined
  outbox: Outbox
  batteryPct(): number | null
  log: Logger
}

/** All that a paired device says to its server. It outlasts any outage. */
export function startUplink(options: UplinkOptions) {
  const { server, identity, channels, card, outbox, batteryPct, log } = options
  const stopped = new AbortController()
  const disowned = new Emitter()
  let dialError: Error | undefined
  const line = new ServerLine<ServerToDevice, DeviceToServer>({
    schema: serverToDeviceSchema,
    dial: () =>
      new WebSocket(server + DEVICE_SOCKET_PATH, { maxPayload: MAX_SOCKET_MESSAGE_BYTES }).on(
        'error',
        (error) => (dialError = error)
      ),
    token: () => identity.secret,
  })

  function callAsDevice(call: Call<void>) {
    return callServer(server, { ...call, token: identity.secret, signal: stopped.signal })
  }

  async function send(call: Call<void>) {
    try {
      await callAsDevice(call)
      return true
    } catch (err) {
      if (!(err instanceof ServerRefusal)) return false
      if (err.code === 'unauthorized') disowned.emit()
      // The server's own log tells of its full disk.
      else if (err.code !== 'storage_full') log.warn({ err }, `The server refused ${call.path}`)
      return false
    }
  }

  let hasReported = false
  const heartbeats = startHeartbeats({
    serial: identity.serial,
    channels,
    card,
    batteryPct,
    async send(body) {
      const onServerTime = (now: number) => void card?.setTrueTime(now)
      if (await send({ method: 'POST', path: '/device/heartbeat', body, onServerTime }))
        hasReported = true
    },
  })
  const thumbnails = startThumbnails({
    channels,
    isConnected: () => line.state === 'ready',
    send: (body) => send({ method: 'PUT', path: '/device/thumbnail', body }),
    log,
  })
  const events = new EventSender({
    serial: identity.serial,
    outbox,
    post: (body) => callAsDevice({ method: 'POST', path: '/device/events', body }),
    log,
  })

  line.unauthorized.on(() => disowned.emit())
  line.changes.on((state) => {
    if (state === 'down') log.warn(`${whyUnreachable(server, dialError)} Still trying.`)
    if (state !== 'ready') return
    dialError = undefined
    log.info(`Connected to ${server}`)
    void events.flush()
    heartbeats.beat()
  })
  line.open()

  return {
    line,
    events,
    call: callAsDevice,
    hasReported: () => hasReported,
    /** The server no longer knows this device's secret. */
    disowned,
    stop() {
      events.stop()
      heartbeats.stop()
      thumbnails.stop()
      line.close()
      stopped.abort()
    },
  }
}
