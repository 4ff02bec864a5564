import type { ErrorBoundaryProps } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState icon={CircleAlert} title={t('common.errors.unknown')} message={error.message}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  )
}
