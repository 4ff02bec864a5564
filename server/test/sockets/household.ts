import { connectApp, connectDevice } from '../support/socket'

export const PEER = 'p'.repeat(64)
export const OFFER = { kind: 'offer', sdp: 'offer', play: { channel: 0, rendition: 'hd' } }
export const ANSWER = { kind: 'answer', sdp: 'answer' }

/** An account with one device, both connected. */
export async function household(stage) {
  const owner = await stage.signUp()
  const device = await stage.pair(owner)
  const camera = await connectDevice(stage, device)
  await camera.drain()
  return { owner, device, camera, app: await connectApp(stage, owner) }
}

export function signal(app, device, signal: object = OFFER, peerId = PEER) {
  app.send({ type: 'signal', roomId: device.streamRoomId, peerId, signal })
}
