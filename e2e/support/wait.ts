import { setTimeout as sleep } from 'node:timers/promises'

/** Resolves with the first truthy value. An error from `look` ends the wait. */
export async function waitFor<Value>(
  what: string,
  look: () => Value | Promise<Value>,
  timeoutMs = 60_000
) {
  const deadline = Date.now() + timeoutMs
  for (;;) {
    const value = await look()
    if (value) return value
    if (Date.now() > deadline) throw new Error(`Gave up waiting for ${what}`)
    await sleep(100)
  }
}
