import { router } from 'expo-router'
import Bell from 'lucide-react-native/icons/bell'
import Film from 'lucide-react-native/icons/film'
import Images from 'lucide-react-native/icons/images'
import Settings from 'lucide-react-native/icons/settings'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { RecentCaptures } from '@/components/gallery/recent-captures'
import { TalkButtons } from '@/components/live/talk-controls'
import { TalkProblem } from '@/components/live/talk-problem'
import { PanTiltControl } from '@/components/ptz/pan-tilt-control'
import { Banner } from '@/components/ui/banner'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Icon } from '@/components/ui/icon'
import { Text } from '@/components/ui/text'
import { useOwnMedia } from '@/lib/gallery/listing'
import { deviceFacts } from '@/lib/live/screen/facts'
import type { Rect } from '@/lib/live/screen/layout'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { faultOf } from '@/lib/live/screen/picture'
import { CaptureControls } from './capture-controls'
import { ChannelChips } from './channel-controls'
import { FactList } from './fact-list'
import { RecordingStatus } from './recording-status'
import { Section } from './section'
import { QualityControl, SoundControl } from './stream-controls'

interface Props {
  place: Rect
  notices: ReactNode
  onShutter(): void
}

/** The controls come first, so that nothing that appears can move them from under a thumb. */
export function Panel({ place, notices, onShutter }: Props) {
  const { t } = useTranslation()
  const { device, view } = useLive()
  const { bottom } = useSafeAreaInsets()

  function openPlayback() {
    const { channel } = view.store.getState()
    router.push(`/playback/${device.id}?channel=${channel}`, { dangerouslySingular: true })
  }

  return (
    <View className="absolute" style={place}>
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <View className="w-full max-w-xl gap-5 self-center px-4 py-5">
          <View className="flex-row flex-wrap justify-around gap-y-3">
            <SoundControl />
            <CaptureControls onShutter={onShutter} />
            <QualityControl />
          </View>
          <TalkButtons />
          <TalkProblem />
          <PanTiltControl />
          <ChannelChips />
          {notices}
          <RecordingStatus />
          <Advice />
          <View className="flex-row gap-2">
            <Button
              variant="secondary"
              icon={Film}
              label={t('playback.title')}
              className="flex-1 px-2"
              onPress={openPlayback}
            />
            <Button
              variant="secondary"
              icon={Bell}
              label={t('common.tabs.alerts')}
              className="flex-1 px-2"
              onPress={() => router.push(`/device-alerts?deviceId=${device.id}`)}
            />
          </View>
          <Button
            variant="secondary"
            icon={Settings}
            label={t('devices.settings.title')}
            onPress={() => router.push(`/settings/${device.id}`, { dangerouslySingular: true })}
          />
          <Captures />
          <FactList title={t('live.device')} facts={deviceFacts(device)} />
        </View>
      </ScrollView>
    </View>
  )
}

function Captures() {
  const { t } = useTranslation()
  const deviceId = useLive().device.id
  if (useOwnMedia({ deviceId }).length > 0) {
    return (
      <View className="-mx-4">
        <RecentCaptures deviceId={deviceId} />
      </View>
    )
  }
  return (
    <Section title={t('gallery.recent')}>
      <Card className="flex-row items-center gap-3 p-4">
        <Icon as={Images} tone="muted" size={24} />
        <Text className="flex-1 text-sm text-muted">{t('live.noCaptures')}</Text>
      </Card>
    </Section>
  )
}

function Advice() {
  const { t } = useTranslation()
  const { device } = useLive()
  const topic = useLiveState(
    (state) => faultOf(state, device) ?? (state.phase === 'device_offline' ? 'offline' : null)
  )
  return topic && <Banner text={t(`live.advice.${topic}`)} />
}
