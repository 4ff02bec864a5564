import { useTranslation } from 'react-i18next'
import { ActivityIndicator, type ActivityIndicatorProps } from 'react-native'
import type { ColorName } from '@/lib/base/theme/tokens'
import { useColors } from '@/lib/base/theme/use-colors'

export function Spinner({
  tone = 'muted',
  ...props
}: ActivityIndicatorProps & { tone?: ColorName }) {
  const { t } = useTranslation()
  return <ActivityIndicator aria-label={t('common.loading')} color={useColors()[tone]} {...props} />
}
