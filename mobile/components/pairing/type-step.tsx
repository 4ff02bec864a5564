import type { DeviceType } from '@homecam/protocol'
import ChevronRight from 'lucide-react-native/icons/chevron-right'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { DEVICE_ICONS } from '@/components/devices/device-icons'
import { Card } from '@/components/ui/card'
import { FormColumn } from '@/components/ui/form-column'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { StepHeading } from './step-heading'

const TYPES = Object.keys(DEVICE_ICONS) as DeviceType[]

export function TypeStep({ onChoose }: { onChoose(type: DeviceType): void }) {
  const { t } = useTranslation()
  return (
    <FormColumn>
      <StepHeading step={1} title={t('devices.pairing.typeTitle')} />
      <View className="gap-3">
        {TYPES.map((type) => (
          <Pressable
            key={type}
            role="button"
            aria-label={t(`devices.types.${type}`)}
            className="rounded-lg active:opacity-60"
            onPress={() => onChoose(type)}>
            <Card className="flex-row items-center gap-4 p-4 web:hover:border-muted">
              <Icon as={DEVICE_ICONS[type]} tone="accent" size={28} />
              <View className="flex-1">
                <Text className="font-semibold">{t(`devices.types.${type}`)}</Text>
                <Text variant="caption">{t(`devices.pairing.typeHints.${type}`)}</Text>
              </View>
              <Icon as={ChevronRight} tone="muted" />
            </Card>
          </Pressable>
        ))}
      </View>
    </FormColumn>
  )
}
