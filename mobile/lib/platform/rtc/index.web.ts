import { Emitter } from '@homecam/protocol'
import type { Microphone, Rtc } from './types'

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

export const microphone: Microphone = {
  async open() {
    if (!window.isSecureContext) return 'insecure'
    try {
      const stream = await navigator.mediaDevices.getUserMedia({
        audio: { echoCancellation: true },
      })
      const track = stream.getAudioTracks()[0]!
      return { track, release: () => track.stop() }
    } catch (error) {
      return (error as Error).name === 'NotAllowedError' ? 'denied' : 'no_microphone'
    }
  },
}
