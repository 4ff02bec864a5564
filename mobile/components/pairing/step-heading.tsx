import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Text } from '@/components/ui/text'

const STEPS = 5

interface Props {
  step: number
  title: string
  minor?: boolean
}

export function StepHeading({ step, title, minor }: Props) {
  const { t } = useTranslation()
  return (
    <View className="shrink gap-1">
      <Text variant="caption">{t('devices.pairing.step', { step, steps: STEPS })}</Text>
      <Text role="heading" variant={minor ? 'heading' : 'title'}>
        {title}
      </Text>
    </View>
  )
}
