import { eventTypeSchema } from '@homecam/protocol'
import Cloud from 'lucide-react-native/icons/cloud'
import Card from 'lucide-react-native/icons/card-sim'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import type { Playback } from '@/lib/playback/use-playback'

const SOURCES = [
  { source: 'cloud', icon: Cloud },
  { source: 'card', icon: Card },
] as const

interface Props {
  playback: Playback
}

export function SourceChoice({ playback }: Props) {
  const { t } = useTranslation()
  return (
    <View className="flex-row gap-2">
      {SOURCES.map(({ source, icon }) => (
        <Chip
          key={source}
          icon={icon}
          label={t(`playback.sources.${source}`)}
          selected={source === playback.source}
          className="grow"
          onPress={() => playback.setSource(source)}
        />
      ))}
    </View>
  )
}

export function ChannelChoice({ playback }: Props) {
  const { t } = useTranslation()
  const { channels } = playback.device
  if (channels.length < 2) return null
  return (
    <View className="flex-row flex-wrap gap-2">
      {channels.map((_, channel) => (
        <Chip
          key={channel}
          label={t('live.controls.channel', { number: channel + 1 })}
          selected={channel === playback.channel}
          className="grow"
          onPress={() => playback.setChannel(channel)}
        />
      ))}
    </View>
  )
}

export function FilterChoice({ playback: { device, filter, setFilter } }: Props) {
  const { t } = useTranslation()
  const types =
    device.type === 'doorbell'
      ? [...eventTypeSchema.options, 'missed_call' as const]
      : eventTypeSchema.exclude(['doorbell_ring']).options
  return (
    <View className="flex-row flex-wrap gap-2">
      <Chip
        label={t('playback.everything')}
        selected={!filter}
        onPress={() => setFilter(undefined)}
      />
      {types.map((type) => (
        <Chip
          key={type}
          label={t(`alerts.types.${type}`)}
          selected={type === filter}
          onPress={() => setFilter(type === filter ? undefined : type)}
        />
      ))}
    </View>
  )
}
