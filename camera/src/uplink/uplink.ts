import {
  DEVICE_SOCKET_PATH,
  type DeviceToServer,
  Emitter,
  type EndpointName,
  endpoints,
  MAX_SOCKET_MESSAGE_BYTES,
  ServerLine,
  type ServerToDevice,
  serverToDeviceSchema,
} from '@homecam/protocol'
import type { Logger } from 'pino'
import { WebSocket } from 'ws'
import { type Call, callServer, ServerRefusal } from '../api/call'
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

  async function callAsDevice<Name extends EndpointName>(name: Name, call: Call<Name>) {
    await callServer(server, name, { ...call, token: identity.secret, signal: stopped.signal })
  }

  async function send<Name extends EndpointName>(name: Name, call: Call<Name>) {
    try {
      await callAsDevice(name, call)
      return true
    } catch (err) {
      if (!(err instanceof ServerRefusal)) return false
      if (err.code === 'unauthorized') refused.emit()
      // The server's own log tells of its full disk.
      else if (err.code !== 'storage_full')
        log.warn({ err }, `The server refused ${endpoints[name].path}`)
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
      if (await send('sendHeartbeat', { body, onServerTime })) hasReported = true
    },
  })
  const thumbnails = startThumbnails({
    channels,
    isConnected: () => line.state === 'ready',
    send: (body) => send('uploadThumbnail', { body }),
    log,
  })
  const events = new EventSender({
    serial: identity.serial,
    outbox,
    post: (body) => callAsDevice('sendEvent', { body }),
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
