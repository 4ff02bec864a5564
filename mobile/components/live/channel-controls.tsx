import VideoOff from 'lucide-react-native/icons/video-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { RoundControl } from './round-control'

export function ChannelChips() {
  const { t } = useTranslation()
  const { device, view } = useLive()
  const current = useLiveState((state) => state.channel)
  if (device.channels.length < 2) return null
  return (
    <View className="flex-row flex-wrap gap-2">
      {device.channels.map(({ fault }, channel) => {
        const number = channel + 1
        return (
          <Chip
            key={channel}
            label={t('live.controls.channel', { number })}
            aria-label={fault ? t('live.controls.channelWithoutPicture', { number }) : undefined}
            icon={fault ? VideoOff : undefined}
            selected={channel === current}
            className="grow"
            onPress={() => view.setChannel(channel)}
          />
        )
      })}
    </View>
  )
}

export function NextChannelControl() {
  const { t } = useTranslation()
  const { device, view } = useLive()
  const current = useLiveState((state) => state.channel)
  const count = device.channels.length
  if (count < 2) return null
  return (
    <RoundControl
      overPicture
      face={`${current + 1}/${count}`}
      label={t('live.controls.nextChannel', { number: current + 1 })}
      onPress={() => view.setChannel((current + 1) % count)}
    />
  )
}
