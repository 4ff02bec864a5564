import type { Device } from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { Sheet } from '@/components/ui/sheet'
import { Text } from '@/components/ui/text'
import type { LiveView } from '@/lib/live'
import { connectionFacts, deviceFacts } from '@/lib/live/screen/facts'
import { useLive } from '@/lib/live/screen/live-context'
import { FactList } from './fact-list'

export function DetailsSheet(props: { open: boolean; onClose(): void }) {
  const { t } = useTranslation()
  // On a phone the sheet is drawn at the app's root, outside this screen's context.
  const live = useLive()
  return (
    <Sheet title={t('live.details')} {...props}>
      <Details {...live} />
    </Sheet>
  )
}

function Details({ device, view }: { device: Device; view: LiveView }) {
  const { t } = useTranslation()
  const measures = useStore(view.store, (state) => (state.phase === 'live' ? state.measures : null))
  return (
    <View className="gap-4">
      {measures ? (
        <FactList title={t('live.connection')} facts={connectionFacts(measures)} />
      ) : (
        <Text className="text-muted">{t('live.notMeasured')}</Text>
      )}
      <FactList title={t('live.device')} facts={deviceFacts(device)} />
    </View>
  )
}
