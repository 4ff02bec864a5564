import { alertTypeSchema } from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import type { AlertFilter } from '@/lib/alerts/listing'
import { useDevices } from '@/lib/devices/device-list'
import { ALERT_ICONS } from './alert-icons'

interface Props {
  filter: AlertFilter
  onChange(filter: AlertFilter): void
}

export function AlertChips({ filter, onChange }: Props) {
  const { t } = useTranslation()
  const { data: devices = [] } = useDevices()
  const toggling = <Key extends keyof AlertFilter>(key: Key, value: AlertFilter[Key]) => ({
    selected: filter[key] === value,
    onPress: () => onChange({ ...filter, [key]: filter[key] === value ? undefined : value }),
  })
  // The chosen device stands alone, so that one set by a link is never scrolled out of sight.
  const offered = devices.filter(({ id }) => !filter.deviceId || id === filter.deviceId)

  return (
    <View className="gap-2 py-2">
      <ChipRow>
        <Chip
          label={t('gallery.filters.all')}
          selected={!Object.values(filter).some(Boolean)}
          onPress={() => onChange({})}
        />
        <Chip label={t('alerts.unread')} {...toggling('unread', true)} />
        {offered.map(({ id, name }) => (
          <Chip key={id} label={name} className="max-w-56" {...toggling('deviceId', id)} />
        ))}
      </ChipRow>
      <ChipRow>
        {alertTypeSchema.options.map((type) => (
          <Chip
            key={type}
            icon={ALERT_ICONS[type]}
            label={t(`alerts.types.${type}`)}
            {...toggling('type', type)}
          />
        ))}
      </ChipRow>
    </View>
  )
}
