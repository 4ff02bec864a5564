import { View } from 'react-native'
import { DeviceThumbnail } from '@/components/devices/device-thumbnail'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { stillOf } from '@/lib/live/screen/picture'
import { touches } from './touches'

/** Dims whatever is not live. It has no fade, which would only delay the picture. */
export function Cover() {
  const { device } = useLive()
  const still = useLiveState((state) => (state.phase === 'live' ? null : stillOf(state, device)))
  if (!still) return null
  return (
    <View testID="live-cover" className="absolute inset-0" style={touches.ignore}>
      {still === 'thumbnail' && <DeviceThumbnail device={device} fit="contain" />}
      <View className={still === 'nothing' ? 'flex-1 bg-video' : 'flex-1 bg-video/70'} />
    </View>
  )
}
