import type { DeviceType } from '@homecam/protocol'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { DEVICE_ICONS } from '@/components/devices/device-icons'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Spinner } from '@/components/ui/spinner'
import { Text } from '@/components/ui/text'
import { StepHeading } from './step-heading'

const TYPES = Object.keys(DEVICE_ICONS) as DeviceType[]

interface Props {
  pendingType?: DeviceType
  onChoose(type: DeviceType): void
}

export function TypeStep({ pendingType, onChoose }: Props) {
  const { t } = useTranslation()
  return (
    <>
      <StepHeading step={1} title={t('devices.pairing.typeTitle')} />
      <View className="gap-3">
        {TYPES.map((type) => (
          <Pressable
            key={type}
            role="button"
            aria-label={t(`devices.types.${type}`)}
            disabled={pendingType !== undefined}
            className="rounded-lg active:opacity-60"
            onPress={() => onChoose(type)}>
            <Card className="flex-row items-center gap-4 p-4 web:hover:border-muted">
              <Icon as={DEVICE_ICONS[type]} tone="accent" size={28} />
              <View className="flex-1">
                <Text className="font-semibold">{t(`devices.types.${type}`)}</Text>
                <Text variant="caption">{t(`devices.pairing.typeHints.${type}`)}</Text>
              </View>
              {type === pendingType ? <Spinner /> : <Icon as={ChevronRight} tone="muted" />}
            </Card>
          </Pressable>
        ))}
      </View>
    </>
  )
}
