import { labelOf, type Address } from '../../address'
import type { Source } from '../feed'
import { readRtsp } from '../rtsp/feed'
import { findCamera, type OnvifCamera } from './camera'
import { watchDoorbell } from './doorbell'
import { onvifMotor } from './motor'

const DISCOVERY_MS = 20_000

/** Asks the camera for its streams at every connection, since their addresses may change. */
export function onvifSource(address: Address): Source {
  const label = labelOf(address)
  let camera: OnvifCamera | undefined
  let substreamAddress: Address
  const substream: Source = {
    label,
    feed: (sink, signal) => readRtsp(substreamAddress, sink, signal),
  }
  return {
    label,
    motor: onvifMotor(() => camera),
    rtspAddress: () => camera?.main,
    watchDoorbell: (watch) => watchDoorbell({ ...watch, label, client: () => camera?.client }),
    async feed(sink, signal) {
      sink.allow(DISCOVERY_MS)
      const aborted = new Promise<void>((resolve) => (signal.onabort = () => resolve()))
      const found = await Promise.race([findCamera(address), aborted]).catch((error: Error) => {
        // Nothing else may go on trying a login that is refused, or the camera locks the account.
        camera = undefined
        throw error
      })
      if (!found) return
      camera = found
      substreamAddress = found.substream ?? found.main
      if (found.substream) sink.offerSubstream(substream)
      sink.allow()
      await readRtsp(found.main, sink, signal)
    },
  }
}
