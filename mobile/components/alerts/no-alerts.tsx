import Bell from 'lucide-react-native/icons/bell'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Spinner } from '@/components/ui/spinner'

interface Props {
  isComplete: boolean
  hasFailed: boolean
  /** Given while a filter is set. */
  onShowAll?(): void
}

/** Why the list is empty: it has not loaded, nothing matches, or nothing has happened. */
export function NoAlerts({ isComplete, hasFailed, onShowAll }: Props) {
  const { t } = useTranslation()
  if (!isComplete && !hasFailed) return <Spinner size="large" className="py-24" />
  const reason = !isComplete ? 'failed' : onShowAll ? 'filtered' : 'none'
  return (
    <EmptyState
      icon={isComplete ? Bell : WifiOff}
      title={t(`alerts.empty.${reason}.title`)}
      message={t(`alerts.empty.${reason}.message`)}>
      {onShowAll && <Button variant="secondary" label={t('alerts.showAll')} onPress={onShowAll} />}
    </EmptyState>
  )
}
