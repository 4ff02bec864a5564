import BellOff from 'lucide-react-native/icons/bell-off'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'

export default function AlertsRoute() {
  const { t } = useTranslation()
  return (
    <Screen title={t('common.tabs.alerts')}>
      <ScrollView contentContainerClassName="grow">
        <EmptyState
          icon={BellOff}
          title={t('common.alerts.title')}
          message={t('common.alerts.message')}
        />
      </ScrollView>
    </Screen>
  )
}
