import { setTimeout as sleep } from 'node:timers/promises'
import type { Page } from '@playwright/test'
import { deviceCard } from '../app'
import { startClockSource, type ClockOptions } from '../clock-source'
import { startCamera } from '../homecam'
import { startMediaMtx } from '../mediamtx'
import { ageOf, watchFrames } from '../read-page-clock'
import type { Rig } from '../rig'
import { waitFor } from '../wait'
import { HOME_ADDRESS } from './hosts'
import { block, phoneOnMobileData, PUBLIC } from './internet'
import { rentedServer, UNBOUND, withApp } from './layouts'

export type Path = 'direct' | 'relayed'
export type Viewing = Awaited<ReturnType<typeof startScene>> & {
  page: Page
  watcher: Awaited<ReturnType<typeof watchFrames>>
}

/** Each resolves at the moment when the path is back. */
export const MISHAPS: Record<string, (viewing: Viewing, outageMs: number) => Promise<void>> = {
  'network change': async ({ mobile }) => mobile.changeAddress(),
  "outage on the phone's side": ({ mobile }, ms) => sleep(ms, block(mobile.carrier)).then(end),
  "outage on the camera's side": ({ internet }, ms) => sleep(ms, block(internet.router)).then(end),
  async 'return from the background'({ page }) {
    await setVisibility(page, 'hidden')
    await waitFor('the app to hang up', () =>
      page.evaluate(() => window.connections.every((each) => each.connectionState === 'closed'))
    )
    await setVisibility(page, 'visible')
  },
  async 'camera restart'({ camera }) {
    await camera.kill()
    await camera.start()
  },
  async 'source restart'({ source }) {
    await source.kill()
    await source.start()
  },
}

/** Runs the work while a phone on mobile data plays a camera at home, through a rented server. */
export async function whileViewing<Result>(
  rig: Rig,
  path: Path,
  clock: ClockOptions,
  work: (viewing: Viewing) => Promise<Result>
) {
  const scene = await startScene(rig, path, clock)
  return withApp(rig, scene.mobile.phone, scene.account, async (page) => {
    const viewing = { ...scene, page, watcher: await watchFrames(page) }
    await deviceCard(page, scene.camera.name).click()
    await msUntilLive(viewing)
    return work(viewing)
  })
}

/** From now until the page shows a frame that was captured later than now. */
export async function msUntilLive({ watcher }: Viewing, maxAgeMs = Infinity) {
  const from = Date.now()
  const { shownAt } = await watcher.waitForFrame(
    (frame) => frame.time !== null && frame.time > from && ageOf(frame) < maxAgeMs
  )
  return shownAt - from
}

async function startScene(rig: Rig, path: Path, clock: ClockOptions) {
  const layout = await rentedServer(rig, { relay: path === 'relayed' })
  const mobile = await phoneOnMobileData(rig, layout.internet)
  if (path === 'direct') mobile.carrier.ip(`route add ${HOME_ADDRESS} via ${PUBLIC.home}`)
  const source = await startClockSource(rig, await startMediaMtx(rig), {
    ...clock,
    substream: true,
  })
  const camera = await startCamera(rig, layout.account, {
    source: source.url,
    substream: source.substreamUrl,
    env: UNBOUND,
  })
  return { ...layout, mobile, source, camera }
}

function end(outage: () => void) {
  outage()
}

function setVisibility(page: Page, value: DocumentVisibilityState) {
  return page.evaluate((state) => {
    Object.defineProperty(document, 'visibilityState', { value: state, configurable: true })
    document.dispatchEvent(new Event('visibilitychange'))
  }, value)
}
