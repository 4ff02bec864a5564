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
import { callServer, ServerRefusal, type Call } from '../api/call'
import { whyUnreachable } from '../api/origin'
import type { Card } from '../card/card'
import type { TrueClock } from '../clock'
import type { Outbox } from '../events/outbox'
import { EventSender } from '../events/sender'
import type { Channel } from '../media/channel'
import { startHeartbeats } from './heartbeats'
import { startThumbnails } from './thumbnails'

export interface UplinkOptions {
  server: string
  identity: { serial: string; secret: string }
  channels: Channel[]
  card: Card | undefined
  clock: TrueClock
  outbox: Outbox
  batteryPct(): number | null
  log: Logger
}

/** All that a paired device says to its server. It outlasts any outage. */
export function startUplink(options: UplinkOptions) {
  const { server, identity, channels, card, clock, outbox, batteryPct, log } = options
  const stopped = new AbortController()
  const refused = new Emitter()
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
      if (err.code === 'unauthorized') refused.emit()
      // The server's own log tells of its full disk.
      else if (err.code !== 'storage_full') log.warn({ err }, `The server refused ${call.path}`)
      return false
    }
  }

  function onServerTime(now: number) {
    clock.sync(now)
    void card?.setTrueTime(now)
  }

  let hasReported = false
  const heartbeats = startHeartbeats({
    serial: identity.serial,
    channels,
    card,
    batteryPct,
    async send(body) {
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

  clock.steps.on(() => {
    void card?.setTrueTime(clock.now())
    heartbeats.beat()
  })
  line.messages.on(({ type }) => type === 'clock' && heartbeats.beat())
  line.unauthorized.on(() => refused.emit())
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
    /** The server has turned down this device's secret. */
    refused,
    stop() {
      events.stop()
      heartbeats.stop()
      thumbnails.stop()
      line.close()
      stopped.abort()
    },
  }
}
