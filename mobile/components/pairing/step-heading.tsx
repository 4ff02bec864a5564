import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'

const STEPS = 3

export function StepHeading({ step, title }: { step: number; title: string }) {
  const { t } = useTranslation()
  return (
    <View className="gap-1">
      <Text variant="caption">{t('devices.pairing.step', { step, steps: STEPS })}</Text>
      <Text variant="title">{title}</Text>
    </View>
  )
}
