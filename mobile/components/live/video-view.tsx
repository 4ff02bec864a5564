import { StyleSheet } from 'react-native'
import { RTCView } from 'react-native-webrtc'
import type { VideoViewProps } from './video-view-props'

/**
 * A phone plays a connection's sound by itself, and none is negotiated while muted. Its WebRTC also
 * turns the frames, so no `turn` is left for a style, which Android's view would ignore.
 */
export function VideoView({ picture }: VideoViewProps) {
  // A view that is mounted before its track has arrived stays black.
  if (typeof picture?.surface !== 'string') return null
  return (
    <RTCView
      streamURL={picture.surface}
      objectFit="contain"
      zOrder={0}
      style={StyleSheet.absoluteFill}
      onDimensionsChange={() => picture.painted.emit()}
    />
  )
}
