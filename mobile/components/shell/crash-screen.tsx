import type { ErrorBoundaryProps } from 'expo-router'
import CircleAlert from 'lucide-react-native/icons/circle-alert'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { reportCrash } from '@/lib/base/sentry'

export function CrashScreen({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation()
  useEffect(() => reportCrash(error), [error])
  return (
    <Screen>
      <EmptyState icon={CircleAlert} title={t('common.errors.unknown')} message={error.message}>
        <Button label={t('common.retry')} onPress={retry} />
      </EmptyState>
    </Screen>
  )
}
