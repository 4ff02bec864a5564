import Film from 'lucide-react-native/icons/film'
import Picture from 'lucide-react-native/icons/image'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Chip } from '@/components/ui/chip'
import { ChipRow } from '@/components/ui/chip-row'
import type { MediaFilter } from '@/lib/gallery/listing'

const KINDS = [
  { kind: 'snapshot', icon: Picture },
  { kind: 'clip', icon: Film },
] as const

interface Props {
  filter: MediaFilter
  devices: { id: string; name: string }[]
  onChange(filter: MediaFilter): void
}

export function FilterBar({ filter, devices, onChange }: Props) {
  const { t } = useTranslation()
  const toggle = <Key extends keyof MediaFilter>(key: Key, value: MediaFilter[Key]) =>
    onChange({ ...filter, [key]: filter[key] === value ? undefined : value })
  const choices = devices.length > 1 ? devices : []

  return (
    <ChipRow className="py-2">
      <Chip
        label={t('gallery.filters.all')}
        selected={!filter.kind && !filter.deviceId}
        onPress={() => onChange({})}
      />
      {KINDS.map(({ kind, icon }) => (
        <Chip
          key={kind}
          icon={icon}
          label={t(`gallery.filters.${kind}`)}
          selected={filter.kind === kind}
          onPress={() => toggle('kind', kind)}
        />
      ))}
      {choices.length > 0 && <View className="h-6 w-px bg-border" />}
      {choices.map(({ id, name }) => (
        <Chip
          key={id}
          label={name}
          selected={filter.deviceId === id}
          onPress={() => toggle('deviceId', id)}
        />
      ))}
    </ChipRow>
  )
}
