import type { BrowserContext } from '@playwright/test'

/** Makes it `time` now, in the context's pages and in each program that gets the returned `env`. */
export async function setClocks(context: BrowserContext, time: number) {
  const script = `(${shiftClock.toString()})(${time - Date.now()})`
  await context.addInitScript(script)
  return { env: { NODE_OPTIONS: `--import=data:text/javascript,${encodeURIComponent(script)}` } }
}

function shiftClock(shiftMs: number) {
  const realNow = Date.now
  Date.now = () => realNow() + shiftMs
  globalThis.Date = new Proxy(Date, {
    construct: (target, args, newTarget) =>
      Reflect.construct(target, args.length > 0 ? args : [Date.now()], newTarget),
  })
  Object.defineProperty(performance, 'timeOrigin', { value: performance.timeOrigin + shiftMs })
}
