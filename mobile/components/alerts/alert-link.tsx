import { router, useLocalSearchParams } from 'expo-router'
import BellOff from 'lucide-react-native/icons/bell-off'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { Spinner } from '@/components/ui/spinner'
import { openAlert } from '@/lib/alerts/open-alert'
import { useLinkedAlert } from '@/lib/alerts/queries'
import { describeError, RequestError } from '@/lib/base/api/request-error'

/** Where the link in a mail or an ntfy message lands, on its way to what the alert opens. */
export function AlertLink() {
  const { t } = useTranslation()
  const { id } = useLocalSearchParams<{ id: string }>()
  const { data: alert, error, refetch } = useLinkedAlert(id)
  useEffect(() => {
    if (!alert) return
    router.dismissTo('/alerts')
    void openAlert(alert)
  }, [alert])

  return (
    <Screen back title={t('common.tabs.alerts')}>
      {error ? (
        <EmptyState icon={BellOff} title={t('alerts.notOpened')} message={describeError(error)}>
          {error instanceof RequestError && error.transient ? (
            <Button label={t('common.retry')} onPress={() => refetch()} />
          ) : (
            <Button label={t('alerts.showAll')} onPress={() => router.dismissTo('/alerts')} />
          )}
        </EmptyState>
      ) : (
        <Spinner size="large" className="grow" />
      )}
    </Screen>
  )
}
