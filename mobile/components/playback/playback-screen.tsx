import type { Device } from '@homecam/protocol'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { KeepNotice } from '@/components/gallery/keep-notice'
import { LastCapture } from '@/components/gallery/last-capture'
import { Banner } from '@/components/ui/banner'
import { Screen } from '@/components/ui/screen'
import { cn } from '@/lib/base/theme/cn'
import { usePlayback, type PlaybackRequest } from '@/lib/playback/use-playback'
import { useSaving } from '@/lib/playback/use-saving'
import { ChannelChoice, FilterChoice, SourceChoice } from './choices'
import { Controls } from './controls'
import { DayPicker } from './day-picker'
import { SourceReach } from './reach'
import { Stage } from './stage'
import { Timeline } from './timeline'

/** Under this a phone is on its side, and the picture needs all of the height for its messages. */
const SHORT_POINTS = 500

export function PlaybackScreen({ device, request }: { device: Device; request: PlaybackRequest }) {
  const { t } = useTranslation()
  const playback = usePlayback(device, request)
  const saving = useSaving(playback)
  const { width, height } = useWindowDimensions()
  const sideBySide = width > height
  const isShort = sideBySide && height < SHORT_POINTS
  return (
    <Screen
      back
      title={t('playback.title')}
      subtitle={device.name}
      actions={saving.savedId && <LastCapture deviceId={device.id} id={saving.savedId} />}>
      {playback.notice === 'phone_offline' && (
        <Banner icon={WifiOff} text={t('playback.offline')} className="mx-4 mb-2" />
      )}
      <View className={cn('flex-1', sideBySide && 'flex-row items-start')}>
        <Stage
          playback={playback}
          saving={saving}
          className={cn(
            isShort ? 'mb-2 self-stretch' : 'aspect-video',
            sideBySide ? 'ml-4 max-h-full flex-1 rounded-lg' : 'w-full'
          )}
        />
        <ScrollView
          className={cn(
            sideBySide && 'h-full grow-0',
            sideBySide && (isShort ? 'w-[304px]' : 'w-[352px]')
          )}
          contentContainerClassName={cn('gap-3 px-4 pb-4', !sideBySide && 'pt-3')}>
          <SourceChoice playback={playback} />
          <ChannelChoice playback={playback} />
          <DayPicker day={playback.day} onChange={({ start }) => playback.playhead.seek(start)} />
          <Timeline playback={playback} />
          <Controls playback={playback} saving={saving} />
          {saving.savedId && <KeepNotice />}
          <SourceReach playback={playback} />
          <FilterChoice playback={playback} />
        </ScrollView>
      </View>
    </Screen>
  )
}
