import type { Page } from '@playwright/test'

declare global {
  interface Window {
    connections: RTCPeerConnection[]
  }
}

/** Notes every WebRTC connection that the page makes. Call it before the page loads. */
export function trackConnections(page: Page) {
  return page.addInitScript(() => {
    window.connections = []
    window.RTCPeerConnection = new Proxy(RTCPeerConnection, {
      construct(Original, [configuration]: [RTCConfiguration?]) {
        const connection = new Original(configuration)
        const open = window.connections.filter(
          ({ connectionState }) => connectionState !== 'closed'
        )
        window.connections = [...open, connection]
        return connection
      },
    })
  })
}

export function countConnected(page: Page) {
  return page.evaluate(
    () => window.connections.filter(({ connectionState }) => connectionState === 'connected').length
  )
}

/** The browser's own statistics for the streams of one kind that the page receives. */
export function inboundStats(page: Page, kind: 'video' | 'audio') {
  return page.evaluate(async (wanted) => {
    const streams: RTCInboundRtpStreamStats[] = []
    for (const connection of window.connections) {
      if (connection.connectionState !== 'connected') continue
      const report = await connection.getStats()
      report.forEach((entry: RTCInboundRtpStreamStats) => {
        if (entry.type === 'inbound-rtp' && entry.kind === wanted) streams.push(entry)
      })
    }
    return streams
  }, kind)
}

/** From the next page load on. */
export async function offerNoH264(page: Page) {
  await page.addInitScript(() => {
    const { addTransceiver } = RTCPeerConnection.prototype
    RTCPeerConnection.prototype.addTransceiver = function (kind, options) {
      const transceiver = addTransceiver.call(this, kind, options)
      const { codecs } = RTCRtpReceiver.getCapabilities(kind as string)!
      transceiver.setCodecPreferences(codecs.filter(({ mimeType }) => mimeType !== 'video/H264'))
      return transceiver
    }
  })
}

/** As Firefox does, from the next page load on. */
export async function offerNoOrientation(page: Page) {
  await page.addInitScript(() => {
    const { createOffer } = RTCPeerConnection.prototype
    RTCPeerConnection.prototype.createOffer = async function (this: RTCPeerConnection) {
      const { sdp } = await (createOffer as () => Promise<RTCSessionDescriptionInit>).call(this)
      return { type: 'offer', sdp: sdp!.replace(/^a=extmap:.*video-orientation\r\n/gm, '') }
    } as typeof createOffer
  })
}
