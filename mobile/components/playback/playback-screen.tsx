import type { Device } from '@homecam/protocol'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { LastCapture } from '@/components/gallery/last-capture'
import { Banner } from '@/components/ui/banner'
import { Screen } from '@/components/ui/screen'
import { cn } from '@/lib/cn'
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
  const { width, height } = useWindowDimensions()
  const sideBySide = width > height
  return (
    <Screen
      back
      title={t('playback.title')}
      subtitle={device.name}
      actions={saving.savedId && <LastCapture deviceId={device.id} id={saving.savedId} />}>
      {playback.problem === 'phone_offline' && (
        <Banner icon={WifiOff} text={t('playback.offline')} className="mx-4 mb-2" />
      )}
      <View className={cn('flex-1', sideBySide && 'flex-row items-start')}>
        <Stage
          playback={playback}
          saving={saving}
          className={cn(
            'aspect-video',
            sideBySide ? 'ml-4 max-h-full flex-1 rounded-lg' : 'w-full'
          )}
        />
        <ScrollView
          className={cn(sideBySide && 'h-full w-[352px] grow-0')}
          contentContainerClassName={cn('gap-3 px-4 pb-4', !sideBySide && 'pt-3')}>
          <SourceChoice playback={playback} />
          <ChannelChoice playback={playback} />
          <DayPicker day={playback.day} onChange={playback.setDay} />
          <Timeline key={playback.day.start} playback={playback} />
          <Controls playback={playback} saving={saving} />
          <FilterChoice playback={playback} />
        </ScrollView>
      </View>
    </Screen>
  )
}
