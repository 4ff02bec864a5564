import { renameSync, writeFileSync } from 'node:fs'
import type { BrowserContext } from '@playwright/test'

/** Makes it `time` now, in the context's pages and in each program that gets the returned `env`. */
export async function setClocks(context: BrowserContext, time: number) {
  const script = `(${shiftClock.toString()})(() => ${time - Date.now()})`
  await context.addInitScript(script)
  return { env: envRunning(script) }
}

/** A wall clock for each program that gets `env`. It can be stepped while they run. */
export function settableClock(file: string, shiftMs: number) {
  function shift(ms: number) {
    writeFileSync(`${file}.new`, String(ms))
    renameSync(`${file}.new`, file)
  }
  shift(shiftMs)
  const env = envRunning(`
    import { readFileSync } from 'node:fs'
    const read = () => Number(readFileSync(${JSON.stringify(file)}, 'utf8'))
    let shiftMs = read()
    setInterval(() => (shiftMs = read()), 100).unref()
    ;(${shiftClock.toString()})(() => shiftMs)`)
  return { env, shift }
}

function envRunning(script: string) {
  return { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}` }
}

function shiftClock(shiftMs: () => number) {
  const realNow = Date.now
  Date.now = () => realNow() + shiftMs()
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
  })
  Object.defineProperty(performance, 'timeOrigin', { value: performance.timeOrigin + shiftMs() })
}
