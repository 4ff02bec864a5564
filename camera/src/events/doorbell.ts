import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import type { Channel } from '../media/channel'
import { renderJpeg } from '../media/still'
import { listenForButton, type PressOutcome } from './button-socket'
import type { EventSender, Trigger } from './sender'

const SNAPSHOT_WIDTH = 960

export interface DoorbellOptions {
  /** Undefined for any other type of device, which tells the command so. */
  doorbell: Channel | undefined
  events: EventSender
  onRing(ring: Trigger): void
  dataDir: string
  log: Logger
}

/** Rings at each press, of the camera's own button or of the command. Resolves to its stop. */
export async function startDoorbell(options: DoorbellOptions) {
  const { doorbell, events, onRing, dataDir, log } = options
  let picture: Promise<Buffer> | undefined

  async function press(): Promise<PressOutcome> {
    if (!doorbell) return 'no doorbell'
    const at = cameraNow()
    if (!doorbell.status.fault && doorbell.original.latest) {
      // Presses in quick succession share one snapshot.
      picture ??= renderJpeg(doorbell, at, { maxWidth: SNAPSHOT_WIDTH })
        .then(({ jpeg }) => jpeg)
        .finally(() => (picture = undefined))
    }
    const ring: Trigger = { type: 'doorbell_ring', channel: 0, at, picture }
    const isKept = events.send(ring)
    onRing(ring)
    return (await isKept) ? 'rang' : 'not kept'
  }

  const unsubscribe = doorbell?.doorbellPresses.on(() => void press())
  const closeSocket = await listenForButton(dataDir, press).catch((err: unknown) => {
    log.warn({ err }, `"homecam camera ring" cannot reach ${dataDir}`)
  })
  return async () => {
    unsubscribe?.()
    await closeSocket?.()
  }
}
