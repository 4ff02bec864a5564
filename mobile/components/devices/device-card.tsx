import type { Device } from '@homecam/protocol'
import BatteryFull from 'lucide-react-native/icons/battery-full'
import BatteryLow from 'lucide-react-native/icons/battery-low'
import BatteryMedium from 'lucide-react-native/icons/battery-medium'
import Bell from 'lucide-react-native/icons/bell'
import VideoOff from 'lucide-react-native/icons/video-off'
import { memo } from 'react'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Badge } from '@/components/ui/badge'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useCardTexts } from '@/lib/devices/use-card-texts'
import { openLiveView } from '@/lib/live/open-live-view'
import { useNetwork } from '@/lib/platform/network'
import { DEVICE_ICONS } from './device-icons'
import { DeviceThumbnail } from './device-thumbnail'

export const DeviceCard = memo(function DeviceCard({ device }: { device: Device }) {
  const { t } = useTranslation()
  const { status, online, trouble, battery, pictureAge } = useCardTexts(device)
  const phoneOffline = useNetwork((network) => network.offline)
  const unread = device.unreadAlerts > 0 && t('devices.unread', { count: device.unreadAlerts })
  const place = device.room ?? t(`devices.types.${device.type}`)
  return (
    <Pressable
      role="button"
      aria-label={[device.name, place, status, trouble, battery, unread].filter(Boolean).join(', ')}
      disabled={phoneOffline}
      className="grow rounded-lg active:opacity-80"
      onPress={() => openLiveView(device.id)}>
      <Card className="grow web:hover:border-muted">
        <View className="aspect-video w-full">
          <DeviceThumbnail
            device={device}
            fallback={
              !trouble && <Icon as={DEVICE_ICONS[device.type]} tone="video-muted" size={36} />
            }
          />
          {trouble && (
            <View className="absolute inset-0 items-center justify-center gap-2 bg-video/80 px-6">
              <Icon as={VideoOff} tone="on-video" size={28} />
              <Text variant="label" className="text-center text-on-video">
                {trouble}
              </Text>
            </View>
          )}
          {pictureAge && (
            <Badge variant="overlay" label={pictureAge} className="absolute left-2 top-2" />
          )}
          {device.batteryPct !== null && (
            <Badge
              variant="overlay"
              icon={batteryIcon(device.batteryPct)}
              label={t('devices.percent', { percent: device.batteryPct })}
              className="absolute right-2 top-2"
            />
          )}
          {unread && (
            <Badge
              variant="accent"
              icon={Bell}
              label={unread}
              className="absolute bottom-2 left-2"
            />
          )}
        </View>
        <View className="flex-row items-center gap-3 p-3">
          <Icon as={DEVICE_ICONS[device.type]} tone="muted" size={22} />
          <View className="flex-1">
            <Text numberOfLines={2} className="font-semibold leading-5">
              {device.name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {place}
            </Text>
          </View>
          <Badge dot={online} variant={online ? 'calm' : 'neutral'} label={status} />
        </View>
      </Card>
    </Pressable>
  )
})

function batteryIcon(percent: number) {
  if (percent <= 25) return BatteryLow
  return percent <= 70 ? BatteryMedium : BatteryFull
}
