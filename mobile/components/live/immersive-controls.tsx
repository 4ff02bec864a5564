import { useIsFocused } from 'expo-router'
import { StatusBar } from 'expo-status-bar'
import ArrowLeft from 'lucide-react-native/icons/arrow-left'
import { useEffect, type ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ScrollView, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { LastCapture } from '@/components/gallery/last-capture'
import { RoundTalkControls } from '@/components/live/talk-controls'
import { TalkProblem } from '@/components/live/talk-problem'
import { PanTiltControl } from '@/components/ptz/pan-tilt-control'
import { IconButton } from '@/components/ui/icon-button'
import { ToastPlace } from '@/components/ui/toast-host'
import { goBack } from '@/lib/base/navigation'
import { cn } from '@/lib/base/theme/cn'
import type { FadingControls } from '@/lib/live/screen/immersive'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { useTalkState } from '@/lib/live/talk/use-talk'
import { CaptureControls } from './capture-controls'
import { NextChannelControl } from './channel-controls'
import { Fading } from './fading'
import { OverlayText } from './overlay-text'
import { PhaseMessage } from './phase-message'
import { RecordingBadge } from './recording-badge'
import { RecordingStatus } from './recording-status'
import { QualityControl, SoundControl } from './stream-controls'
import { touches } from './touches'

interface Props {
  controls: FadingControls
  status: ReactNode
  fullScreenButton: ReactNode
  notices: ReactNode
  onShutter(): void
}

export function ImmersiveControls({
  controls,
  status,
  fullScreenButton,
  notices,
  onShutter,
}: Props) {
  const { t } = useTranslation()
  const { device, view } = useLive()
  const { top, right, bottom, left } = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const landscape = width > height
  const focused = useIsFocused()
  const isLive = useLiveState((state) => state.phase === 'live')
  const { wake } = controls
  // An open microphone is never out of sight.
  const talking = useTalkState(({ mode }) => mode !== null)
  const talkControls = { ...controls, visible: controls.visible || talking }

  useEffect(
    () =>
      view.store.subscribe((now, before) => {
        if (now.steppedDown && !before.steppedDown) wake()
      }),
    [view, wake]
  )

  // The pad keeps its width without a picture, so that the buttons beside it stay under a thumb.
  const pad = device.hasPtz && (
    <Fading controls={controls} className="min-w-[136px]">
      <PanTiltControl overPicture onUse={wake} />
    </Fading>
  )

  return (
    <View
      className="absolute flex-row gap-3 p-3"
      style={[{ top, right, bottom, left }, touches.childrenOnly]}>
      {focused && <StatusBar hidden />}
      <View className="flex-1 items-start gap-1.5" style={touches.childrenOnly}>
        <Fading controls={controls} className="flex-row items-center gap-x-2 portrait:flex-wrap">
          <IconButton
            variant="overlay"
            icon={ArrowLeft}
            label={t('common.back')}
            onPress={goBack}
          />
          <View className="max-w-48 shrink rounded-2xl bg-video/70 px-2.5 py-1">
            <OverlayText role="heading" numberOfLines={1} className="font-semibold">
              {device.name}
            </OverlayText>
          </View>
          {status}
        </Fading>
        <RecordingBadge />
        <View className="flex-1 flex-row items-end gap-3 self-stretch" style={touches.childrenOnly}>
          {landscape && pad}
          <View
            className="flex-1 items-start justify-end gap-1.5 self-stretch"
            style={touches.childrenOnly}>
            <PhaseMessage className={cn('grow self-stretch', !pad && 'landscape:pl-24')} />
            <View className="w-96 max-w-full shrink" style={touches.childrenOnly}>
              {isLive && (
                <Fading controls={controls} shrinks className="shrink">
                  <ScrollView contentContainerClassName="gap-1.5">
                    {notices}
                    <RecordingStatus />
                  </ScrollView>
                </Fading>
              )}
              <TalkProblem className="mt-1.5" />
            </View>
            <ToastPlace focused={focused} className="w-96 max-w-full" />
            {!landscape && pad}
            <Fading controls={talkControls} className="flex-row flex-wrap items-center gap-3">
              <SoundControl overPicture />
              <RoundTalkControls />
              <QualityControl overPicture />
              <NextChannelControl />
              <LastCapture deviceId={device.id} />
            </Fading>
          </View>
        </View>
      </View>
      <View className="items-end pb-11" style={touches.childrenOnly}>
        <Fading controls={controls}>{fullScreenButton}</Fading>
        <View className="flex-1 justify-center portrait:justify-end" style={touches.childrenOnly}>
          <Fading controls={controls} className="gap-4">
            <CaptureControls overPicture onShutter={onShutter} />
          </Fading>
        </View>
      </View>
    </View>
  )
}
