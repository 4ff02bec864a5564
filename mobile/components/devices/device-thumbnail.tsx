import type { Device } from '@homecam/protocol'
import { Image } from 'expo-image'
import type { ReactNode } from 'react'
import { StyleSheet, View } from 'react-native'
import { useThumbnail } from '@/lib/devices/thumbnails'

interface Props {
  device: Device
  fit?: 'cover' | 'contain'
  /** Shown while there is no picture. */
  fallback?: ReactNode
}

/** Fills its parent. */
export function DeviceThumbnail({ device, fit = 'cover', fallback }: Props) {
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
        fallback
      )}
    </View>
  )
}
