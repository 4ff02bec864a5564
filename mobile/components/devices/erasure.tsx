import type { Device } from '@homecam/protocol'
import Check from 'lucide-react-native/icons/check'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Banner } from '@/components/ui/banner'
import { SwitchRow } from '@/components/ui/switch-row'
import { Text } from '@/components/ui/text'
import {
  checkErasures,
  ERASURE_STATES,
  forgetErasures,
  hasCard,
  isOpen,
  useErasures,
} from '@/lib/devices/erasures'

const CHECK_INTERVAL_MS = 2000

interface ChoiceProps {
  /** Those that are about to be removed. */
  devices: Device[]
  value: boolean
  onChange(erase: boolean): void
}

export function EraseChoice({ devices, value, onChange }: ChoiceProps) {
  const { t } = useTranslation()
  const recording = devices.filter(hasCard)
  if (recording.length === 0) return null
  const offline = recording.filter(({ status }) => status === 'offline')
  return (
    <View>
      <SwitchRow
        label={t('devices.erase.label', named(recording))}
        value={value}
        onChange={onChange}
      />
      <Text variant="caption">
        {t(value ? 'devices.erase.chosen' : 'devices.erase.kept', named(recording))}
        {value && offline.length > 0 && ` ${t('devices.erase.offline', named(offline))}`}
      </Text>
    </View>
  )
}

export function ErasureNotice({ className }: { className?: string }) {
  const { t } = useTranslation()
  const items = useErasures((erasures) => erasures.items)
  const openCount = items.filter(isOpen).length

  useEffect(() => {
    if (openCount === 0) return
    void checkErasures()
    const timer = setInterval(() => void checkErasures(), CHECK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [openCount])

  if (items.length === 0) return null
  const sentences = ERASURE_STATES.flatMap((state) => {
    const group = items.filter((item) => item.state === state)
    return group.length > 0 ? t(`devices.erase.${state}`, named(group)) : []
  })
  return (
    <Banner
      icon={items.every(({ state }) => state === 'done') ? Check : undefined}
      text={sentences.join(' ')}
      action={{ label: t('devices.erase.dismiss'), onPress: forgetErasures }}
      className={className}
    />
  )
}

function named(devices: { name: string }[]) {
  return { count: devices.length, names: devices.map(({ name }) => name).join(', ') }
}
