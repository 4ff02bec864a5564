import { Emitter } from '@homecam/protocol'
import { Linking } from 'react-native'
import InCallManager from 'react-native-incall-manager'
import * as native from 'react-native-webrtc'
import { isHeldAwake } from '@/lib/platform/display/use-stay-awake'
import type { Microphone, Rtc } from './types'

// react-native-webrtc has the browser's interface, under types of its own.
export const rtc: Rtc = {
  createPeerConnection: (configuration) =>
    new native.RTCPeerConnection(
      configuration as ConstructorParameters<typeof native.RTCPeerConnection>[0]
    ) as unknown as RTCPeerConnection,

  createPicture: (stream) => ({
    surface: (stream as unknown as native.MediaStream).toURL(),
    painted: new Emitter(),
    freeze() {},
    release() {},
  }),

  // WebRTC's sound goes to the earpiece otherwise.
  routeToLoudspeaker(on) {
    if (on) return InCallManager.start({ media: 'video' })
    InCallManager.stop()
    // That also clears the flag with which expo-keep-awake holds the screen on.
    if (isHeldAwake()) InCallManager.setKeepScreenOn(true)
  },
}

export const microphone: Microphone = {
  async open() {
    try {
      // Echo cancellation is on by default in the phones' WebRTC.
      const stream = await native.mediaDevices.getUserMedia({ audio: true })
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
