import { router } from 'expo-router'
import Signpost from 'lucide-react-native/icons/signpost'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'

export default function NotFoundRoute() {
  const { t } = useTranslation()
  return (
    <Screen>
      <EmptyState
        icon={Signpost}
        title={t('common.notFound.title')}
        message={t('common.notFound.message')}>
        <Button label={t('common.notFound.action')} onPress={() => router.dismissTo('/')} />
      </EmptyState>
    </Screen>
  )
}
