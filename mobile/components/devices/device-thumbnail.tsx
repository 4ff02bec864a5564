import type { Device } from '@homecam/protocol'
import { Image } from 'expo-image'
import { StyleSheet, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import { useThumbnail } from '@/lib/devices/use-thumbnail'
import { DEVICE_ICONS } from './device-icons'

/** Fills its parent. */
export function DeviceThumbnail({
  device,
  fit = 'cover',
}: {
  device: Device
  fit?: 'cover' | 'contain'
}) {
  const uri = useThumbnail(device)
  return (
    <View aria-hidden className="absolute inset-0 items-center justify-center bg-video">
      {uri ? (
        <Image
          testID="device-thumbnail"
          source={{ uri }}
          contentFit={fit}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon as={DEVICE_ICONS[device.type]} tone="video-muted" size={36} />
      )}
    </View>
  )
}
