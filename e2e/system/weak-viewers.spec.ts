import type { Page } from '@playwright/test'
import { deviceCard, expectMovingVideo, openSignedIn } from '../support/app'
import { writeClockFile } from '../support/clock-source'
import { test as base, expect } from '../support/fixtures'
import { startCamera } from '../support/homecam'
import { inboundStats, offerNoH264, trackConnections } from '../support/page-connections'
import { SMALL } from '../support/stream-checks'

const SOURCE = { ...SMALL, width: 832, height: 468, sound: false, seconds: 4 }

const test = base.extend<{ watch(): Promise<void> }>({
  async watch({ page, rig, account }, use) {
    await startCamera(rig, account, { source: await writeClockFile(rig.file('clock.mp4'), SOURCE) })
    await trackConnections(page)
    await use(async () => {
      await openSignedIn(page, account)
      await deviceCard(page, 'Camera').click()
    })
  },
})

test.use({ serviceWorkers: 'block' })

test('a viewer that offers no H.264 gets VP8', async ({ page, watch }) => {
  await offerNoH264(page)
  await watch()
  await expectSteppedDownTo(page, 'VP8')
})

test('a viewer that decodes nothing steps down to SD, then to VP8', async ({ page, watch }) => {
  await page.addInitScript(weakenDecoder, 360)
  await watch()
  await expectSteppedDownTo(page, 'H264')

  await page.evaluate(() => (window.tallestH264 = 0))
  await expectSteppedDownTo(page, 'VP8')
})

async function expectSteppedDownTo(page: Page, codec: string) {
  await expect(page.getByText(/^Switched to SD because this device can't play/)).toBeVisible()
  await expect(async () => {
    const [{ codecId }] = await inboundStats(page, 'video')
    const mimeType = await page.evaluate(
      async (id) => (await window.connections.at(-1).getStats()).get(id).mimeType,
      codecId
    )
    expect(mimeType).toBe(`video/${codec}`)
  }).toPass({ timeout: 30_000 })
  await expect(page.getByTestId('live-resolution')).toHaveText('640×360')
  await expectMovingVideo(page)
}

/** Keeps H.264 frames that are too tall from the decoder, while their packets still arrive. */
function weakenDecoder(tallest: number) {
  window.tallestH264 = tallest
  const { addTransceiver } = RTCPeerConnection.prototype
  RTCPeerConnection.prototype.addTransceiver = function (kind, options) {
    const transceiver = addTransceiver.call(this, kind, options)
    const { readable, writable } = transceiver.receiver.createEncodedStreams()
    let height = 0
    const sieve = new TransformStream({
      transform(frame, output) {
        const metadata = frame.getMetadata()
        height = metadata.height || height
        if (metadata.mimeType !== 'video/H264' || height <= window.tallestH264)
          output.enqueue(frame)
      },
    })
    void readable
      .pipeThrough(sieve)
      .pipeTo(writable)
      .catch(() => {})
    return transceiver
  }
}
