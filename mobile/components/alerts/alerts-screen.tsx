import CheckCheck from 'lucide-react-native/icons/check-check'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { LoadBanner } from '@/components/ui/load-banner'
import { Screen } from '@/components/ui/screen'
import { markAllRead } from '@/lib/alerts/edits'
import { isFiltered } from '@/lib/alerts/listing'
import { useUnreadCount } from '@/lib/alerts/queries'
import { useAlertFilter, useAlertList } from '@/lib/alerts/use-alert-list'
import { readAgain } from '@/lib/base/api/changes'
import { useNetwork } from '@/lib/platform/network'
import { AlertChips } from './alert-chips'
import { AlertList } from './alert-list'
import { NoAlerts } from './no-alerts'

export function AlertsScreen({ back }: { back?: boolean }) {
  const { t } = useTranslation()
  const [filter, setFilter] = useAlertFilter()
  const list = useAlertList(filter)
  const { alerts, error, isComplete } = list
  const offline = useNetwork((network) => network.offline)
  const unreadCount = useUnreadCount()
  const mayHaveUnread = alerts.some(({ read }) => !read) || (!isComplete && unreadCount > 0)

  const actions = mayHaveUnread && (
    <Button
      variant="link"
      icon={CheckCheck}
      label={t('alerts.markAllRead')}
      disabled={offline}
      className="-my-1 -mr-2 shrink px-2"
      onPress={() => markAllRead(filter, alerts[0])}
    />
  )
  const empty = (
    <NoAlerts
      isComplete={isComplete}
      hasFailed={offline || !!error}
      onShowAll={isFiltered(filter) ? () => setFilter({}) : undefined}
    />
  )

  return (
    <Screen title={t('common.tabs.alerts')} back={back} actions={actions}>
      <LoadBanner error={error} onRetry={() => readAgain('alerts')} className="mx-4 mb-1" />
      <AlertChips filter={filter} onChange={setFilter} />
      <AlertList key={JSON.stringify(filter)} list={list} readOnly={offline} empty={empty} />
    </Screen>
  )
}
