import { useMutation } from '@tanstack/react-query'
import { router } from 'expo-router'
import VideoOff from 'lucide-react-native/icons/video-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { ScrollView } from 'react-native'
import { Button } from '@/components/ui/button'
import { EmptyState } from '@/components/ui/empty-state'
import { Screen } from '@/components/ui/screen'
import { Spinner } from '@/components/ui/spinner'
import { useDevices } from '@/lib/devices/device-list'
import { useNetwork } from '@/lib/platform/network'

/** A refused connection fails at once, which would look as if nothing had been tried. */
const SHORTEST_TRY_MS = 1000

export function UnknownDevice() {
  return (
    <Screen back title="">
      <ScrollView contentContainerClassName="grow">
        <Explanation />
      </ScrollView>
    </Screen>
  )
}

function Explanation() {
  const { t } = useTranslation()
  const { isFetching, isSuccess, refetch } = useDevices()
  const offline = useNetwork((network) => network.offline)
  const retry = useMutation({
    mutationFn: () =>
      Promise.all([refetch(), new Promise((done) => setTimeout(done, SHORTEST_TRY_MS))]),
  })

  if (isFetching || retry.isPending) return <Spinner size="large" className="grow" />
  if (offline || !isSuccess) {
    return (
      <EmptyState
        icon={WifiOff}
        title={t('live.phases.phone_offline')}
        message={t('live.checkConnection')}>
        <Button label={t('common.retry')} onPress={() => retry.mutate()} />
      </EmptyState>
    )
  }
  return (
    <EmptyState icon={VideoOff} title={t('live.unknown.title')} message={t('live.unknown.message')}>
      <Button label={t('live.unknown.action')} onPress={() => router.dismissTo('/')} />
    </EmptyState>
  )
}
