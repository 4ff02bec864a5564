import { Emitter } from '@homecam/protocol'
import InCallManager from 'react-native-incall-manager'
import * as native from 'react-native-webrtc'
import { awakeHolders } from '@/lib/live-screen/awake-holders'
import type { Rtc } from './rtc-types'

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
    if (awakeHolders.size > 0) InCallManager.setKeepScreenOn(true)
  },
}
