import { setTimeout as sleep } from 'node:timers/promises'
import type { Page } from '@playwright/test'
import { waitFor } from './wait'

declare global {
  interface Window {
    /** The brightness of the picture's top third, where the fan and the cat never are. */
    outlook(): number[]
    hasTurnedFrom(outlook: number[]): boolean
  }
}

/** Lets a page that shows the stand-in living room tell whether the camera has turned. */
export function watchTurning(page: Page) {
  return page.evaluate(() => {
    const context = new OffscreenCanvas(160, 30).getContext('2d')!
    window.outlook = () => {
      context.drawImage(document.querySelector('video')!, 0, 0, 160, 90)
      return [...context.getImageData(0, 0, 160, 30).data].filter((_, index) => index % 4 === 1)
    }
    window.hasTurnedFrom = (before) => {
      const changed = window.outlook().filter((now, index) => Math.abs(now - before[index]!) > 24)
      return changed.length > before.length * 0.03
    }
  })
}

export function hasTurnedFrom(page: Page, outlook: number[]) {
  return page.evaluate((before) => window.hasTurnedFrom(before), outlook)
}

/** Waits until a playing picture has stopped turning, and gives what it then shows. */
export async function outlookAtRest(page: Page) {
  const video = page.locator('video')
  const frames = () =>
    video.evaluate(
      (element: HTMLVideoElement) => element.getVideoPlaybackQuality().totalVideoFrames
    )
  let outlook: number[] = []
  await waitFor('the camera to rest', async () => {
    outlook = await page.evaluate(() => window.outlook())
    const framesBefore = await frames()
    await sleep(500)
    return (await frames()) > framesBefore + 2 && !(await hasTurnedFrom(page, outlook))
  })
  return outlook
}
