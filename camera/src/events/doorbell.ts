import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import { renderJpeg } from '../media/still'
import { listenForButton } from './button-socket'
import type { EventSender, Happening } from './sender'

const SNAPSHOT_WIDTH = 960

export interface DoorbellOptions {
  /** Undefined for any other type of device, which tells the command so. */
  doorbell: Channel | undefined
  events: EventSender
  onRing(ring: Happening): void
  dataDir: string
  log: Logger
}

/** Rings at each press, of the camera's own button or of the command. Resolves to its stop. */
export async function startDoorbell(options: DoorbellOptions) {
  const { doorbell, events, onRing, dataDir, log } = options
  let picture: Promise<Buffer> | undefined

  function press() {
    if (!doorbell) return false
    const at = cameraNow()
    if (!doorbell.status.fault && doorbell.original.latest) {
      // Presses in quick succession share one snapshot.
      picture ??= renderJpeg(doorbell, at, { maxWidth: SNAPSHOT_WIDTH })
        .then(({ jpeg }) => jpeg)
        .finally(() => (picture = undefined))
    }
    const ring: Happening = { type: 'doorbell_ring', channel: 0, at, picture }
    events.send(ring)
    onRing(ring)
    return true
  }

  const unsubscribe = doorbell?.doorbellPresses.on(press)
  const closeSocket = await listenForButton(dataDir, press).catch((err: unknown) => {
    log.warn({ err }, `"homecam camera ring" cannot reach ${dataDir}`)
  })
  return async () => {
    unsubscribe?.()
    await closeSocket?.()
  }
}
