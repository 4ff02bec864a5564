import type { Microphone } from './microphone-types'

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
