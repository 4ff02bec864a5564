import type { Device } from '@homecam/protocol'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { LastCapture } from '@/components/gallery/last-capture'
import { Banner } from '@/components/ui/banner'
import { Screen } from '@/components/ui/screen'
import type { PlaybackRequest } from '@/lib/playback/request'
import { usePlayback } from '@/lib/playback/use-playback'
import { useSaving } from '@/lib/playback/use-saving'
import { ChannelChoice, FilterChoice, SourceChoice } from './choices'
import { Controls } from './controls'
import { DayPicker } from './day-picker'
import { Stage } from './stage'
import { Timeline } from './timeline'

export function PlaybackScreen({ device, request }: { device: Device; request: PlaybackRequest }) {
  const { t } = useTranslation()
  const playback = usePlayback(device, request)
  const saving = useSaving(playback)
  return (
    <Screen
      back
      title={t('playback.titleFor', { name: device.name })}
      actions={saving.savedId && <LastCapture deviceId={device.id} id={saving.savedId} />}>
      {playback.problem === 'phone_offline' && (
        <Banner icon={WifiOff} text={t('playback.offline')} className="mx-4 mb-2" />
      )}
      <ScrollView contentContainerClassName="w-full max-w-3xl self-center pb-4">
        <Stage playback={playback} saving={saving} />
        <View className="gap-3 px-4 py-3">
          <SourceChoice playback={playback} />
          <ChannelChoice playback={playback} />
          <DayPicker day={playback.day} onChange={playback.setDay} />
          <Timeline playback={playback} />
          <Controls playback={playback} saving={saving} />
        </View>
        <FilterChoice playback={playback} />
      </ScrollView>
    </Screen>
  )
}
