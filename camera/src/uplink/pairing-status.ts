import type { Standing } from '@homecam/protocol'
import type { Logger } from 'pino'
import { callServer, ServerRefusal } from '../api/call'
import type { Pairing } from '../device/identity'
import type { startUplink } from './uplink'

type Credentials = Pick<Pairing, 'server' | 'secret'>

export interface PairingStatusOptions {
  pairing: Credentials
  uplink: Pick<ReturnType<typeof startUplink>, 'line' | 'refused'>
  /** Resolves once a code has paired the device anew, and rejects when the signal aborts. */
  lookForCode?(signal: AbortSignal): Promise<unknown>
  onRemoved(standing: 'removed' | 'erase'): void
  onPairedAnew(): void
  log: Logger
}

/**
 * A refused secret ends nothing by itself: the server may have started on the wrong folder, or
 * from an old backup. Returns the function that stops it.
 */
export function watchPairingStatus(options: PairingStatusOptions) {
  const { pairing, uplink, lookForCode, onRemoved, onPairedAnew, log } = options
  const stopped = new AbortController()
  let asking: Promise<void> | undefined
  let codeSearch: AbortController | undefined
  let searching: Promise<void> | undefined

  async function ask() {
    const standing = await fetchPairingStatus(pairing, { signal: stopped.signal })
    if (stopped.signal.aborted) return
    if (standing === 'removed' || standing === 'erase') return onRemoved(standing)
    if (standing !== 'unknown' || codeSearch || uplink.line.state === 'ready') return
    log.warn(
      `The server at ${pairing.server} does not know this device. It records on, and keeps trying. If its own server is gone for good, pair it again.`
    )
    const { signal } = (codeSearch = new AbortController())
    await searching
    searching = lookForCode?.(signal).then(onPairedAnew, (err: unknown) => {
      if (!signal.aborted) log.error({ err }, 'Could not look for a pairing code')
    })
  }

  function endSearch() {
    codeSearch?.abort()
    codeSearch = undefined
  }

  const subscriptions = [
    uplink.refused.on(() => void (asking ??= ask().finally(() => (asking = undefined)))),
    uplink.line.changes.on((state) => state === 'ready' && endSearch()),
  ]
  return async () => {
    for (const unsubscribe of subscriptions) unsubscribe()
    stopped.abort()
    endSearch()
    await asking
    await searching
  }
}

/** Resolves to nothing while no server answers. */
export function fetchPairingStatus(
  { server, secret }: Credentials,
  { erased, signal }: { erased?: true; signal?: AbortSignal } = {}
): Promise<Standing | undefined> {
  return callServer(server, 'deviceStanding', { body: { secret, erased }, signal }).then(
    ({ standing }) => standing,
    (error: unknown) => (error instanceof ServerRefusal && error.isFinal ? 'unknown' : undefined)
  )
}
