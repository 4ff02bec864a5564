import type { JSHandle, Page } from '@playwright/test'
import { ROW_HEIGHT, SAMPLES, decodeTimeCode } from './time-code'
import { waitFor } from './wait'

export interface ShownFrame {
  /** The wall clock when the page presented the frame. */
  shownAt: number
  /** The time drawn in the frame, or null if it has none. */
  time: number | null
  width: number
  height: number
  /** False for a live picture. */
  recorded: boolean
  /** How long a recording had played by then. A page that stalls misses its first frames. */
  playedMs: number
  /** Only a live picture has one. */
  rtpTimestamp?: number
}

/** Notes every frame that any visible <video> presents from now on, until the page is reloaded. */
export async function watchFrames(page: Page) {
  const watcher = await page.evaluateHandle(watchInPage, await clockReader(page))
  const seen: ShownFrame[] = []

  async function frames() {
    const fresh = await watcher.evaluate((state) => state.frames.splice(0))
    for (const { grey, ...frame } of fresh) seen.push({ ...frame, time: decodeTimeCode(grey) })
    return seen
  }

  return {
    frames,
    waitForFrame: (matches: (frame: ShownFrame) => boolean) =>
      waitFor('a frame', async () => (await frames()).find(matches)).then((frame) => frame!),
    stop: () => watcher.evaluate((state) => void (state.stopped = true)),
  }
}

/** The next frame that a <video> presents. */
export async function nextFrame(page: Page, matches: (frame: ShownFrame) => boolean = () => true) {
  const watcher = await watchFrames(page)
  const frame = await watcher.waitForFrame(matches)
  await watcher.stop()
  return frame
}

export function ageOf({ shownAt, time }: ShownFrame) {
  return time === null ? Infinity : shownAt - time
}

export interface ClockReader {
  /** The shades of the time code in the picture that a <video> shows, for `decodeTimeCode`. */
  read(video: HTMLVideoElement, size: { width: number; height: number }): number[]
}

export function clockReader(page: Page): Promise<JSHandle<ClockReader>> {
  return page.evaluateHandle(readerInPage, { samples: SAMPLES, row: ROW_HEIGHT })
}

// These run in the page. They name no inner function, since tsx would wrap it in a helper.
function readerInPage({ samples, row }: { samples: number; row: number }): ClockReader {
  const canvas = new OffscreenCanvas(samples, 1).getContext('2d', { willReadFrequently: true })!
  return {
    read(video, { width, height }) {
      canvas.drawImage(video, 0, (height * row) / 4, width, (height * row) / 2, 0, 0, samples, 1)
      const { data } = canvas.getImageData(0, 0, samples, 1)
      return Array.from(data.filter((_value, index) => index % 4 === 1))
    },
  }
}

function watchInPage(reader: ClockReader) {
  const state = { stopped: false, frames: [] as (Omit<ShownFrame, 'time'> & { grey: number[] })[] }
  const awaited = new WeakSet<HTMLVideoElement>()
  const page = {
    follow(video: HTMLVideoElement) {
      if (state.stopped || awaited.has(video)) return
      awaited.add(video)
      video.requestVideoFrameCallback((_, { width, height, rtpTimestamp }) => {
        const shownAt = Date.now()
        const grey = reader.read(video, { width, height })
        const recorded = !video.srcObject
        const { played } = video
        const playedMs = recorded && played.length ? (played.end(0) - played.start(0)) * 1000 : 0
        const frame = { shownAt, width, height, rtpTimestamp, recorded, playedMs, grey }
        if (video.style.opacity !== '0') state.frames.push(frame)
        awaited.delete(video)
        page.follow(video)
      })
    },
    followAll() {
      document.querySelectorAll('video').forEach(page.follow)
    },
  }
  new MutationObserver(page.followAll).observe(document, { childList: true, subtree: true })
  page.followAll()
  return state
}
