import { Linking } from 'react-native'
import { mediaDevices } from 'react-native-webrtc'
import type { Microphone } from './microphone-types'

export const microphone: Microphone = {
  async open() {
    try {
      // Echo cancellation is on by default in the phones' WebRTC.
      const stream = await mediaDevices.getUserMedia({ audio: true })
      return {
        track: stream.getAudioTracks()[0] as unknown as MediaStreamTrack,
        // Stopping the track would leave the microphone held.
        release: () => stream.release(true),
      }
    } catch (error) {
      return (error as Error).name === 'SecurityError' ? 'denied' : 'no_microphone'
    }
  },

  openSettings: () => Linking.openSettings(),
}
