import { Emitter } from '@homecam/protocol'
import type { Rtc } from './rtc-types'

export const rtc: Rtc = {
  createPeerConnection: (configuration) => new RTCPeerConnection(configuration),

  // The element is playing before the tap, so it misses no frame while the screen renders.
  createPicture(stream) {
    const video = document.createElement('video')
    const painted = new Emitter()
    video.muted = true
    video.autoplay = true
    video.playsInline = true
    video.style.cssText = 'position:absolute;inset:0;width:100%;height:100%;object-fit:contain'
    video.addEventListener('loadeddata', () => painted.emit(), { once: true })
    video.srcObject = stream
    return {
      surface: video,
      painted,
      freeze: () => video.pause(),
      release: () => (video.srcObject = null),
    }
  },

  routeToLoudspeaker() {},
}
