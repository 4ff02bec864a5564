import { setTimeout as sleep } from 'node:timers/promises'
import type { DoorbellWatch } from '../feed'
import type { Client } from './camera'
import { pressDetector } from './presses'

/** Far sooner than a subscription expires, since this is also how a restart is noticed. */
const RENEW_MS = 10_000
const RETRY_MS = 500
const MAX_RETRY_MS = 15_000
/** Some cameras answer a pull at once, with nothing. */
const PULL_GAP_MS = 100
const UNSUBSCRIBE_MS = 1000
const MESSAGES_PER_PULL = 32

interface Options extends DoorbellWatch {
  label: string
  /** Undefined while the camera is not signed in to. */
  client(): Client | undefined
  renewMs?: number
}

/** Keeps a pull-point subscription. The library's own loop gives up after some faults. */
export async function watchDoorbell(options: Options) {
  const { label, signal, log } = options
  let failures = 0
  while (!signal.aborted) {
    const client = options.client()
    if (client) {
      await listen(client, options, () => (failures = 0)).catch(() => {
        if (++failures === 3) log.warn(`The source ${label} does not report its doorbell's presses`)
      })
    }
    const waitMs = client ? Math.min(RETRY_MS * 2 ** failures, MAX_RETRY_MS) : RETRY_MS
    await sleep(waitMs, undefined, { signal }).catch(() => {})
  }
}

async function listen(client: Client, options: Options, onWorking: () => void) {
  const { onPress, renewMs = RENEW_MS } = options
  await client.getSystemDateAndTime()
  const { subscriptionReference } = await client.createPullPointSubscription()
  const ending = new AbortController()
  const { signal } = ending
  const end = () => ending.abort()
  options.signal.addEventListener('abort', end, { signal })
  if (options.signal.aborted) end()
  // The library makes its requests from this object. The login is only for the host we know.
  const request = Object.assign(subscriptionReference.address, {
    hostname: client.hostname,
    signal,
  })

  async function pull() {
    const isPress = pressDetector()
    for (;;) {
      const reply = await client.pullMessages<{ notificationMessage: unknown }>({
        messageLimit: MESSAGES_PER_PULL,
      })
      onWorking()
      for (const each of [reply.notificationMessage].flat()) if (isPress(each)) onPress()
      await sleep(PULL_GAP_MS, undefined, { signal })
    }
  }

  async function renew() {
    for (;;) {
      await sleep(renewMs, undefined, { signal })
      await client.renew({})
    }
  }

  try {
    // Where there is no Renew, pulling keeps the subscription alive.
    const canRenew = await client.renew({}).then(
      () => true,
      () => false
    )
    await Promise.race(canRenew ? [pull(), renew()] : [pull()])
  } catch (error) {
    if (!options.signal.aborted) throw error
  } finally {
    end()
    // A camera has room for only a few subscriptions.
    request.signal = AbortSignal.timeout(UNSUBSCRIBE_MS)
    await client.unsubscribe().catch(() => {})
  }
}
