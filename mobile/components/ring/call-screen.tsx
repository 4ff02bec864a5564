import type { Ring } from '@homecam/protocol'
import * as Dialog from '@rn-primitives/dialog'
import { useMutation } from '@tanstack/react-query'
import { Image } from 'expo-image'
import { StatusBar } from 'expo-status-bar'
import BellRing from 'lucide-react-native/icons/bell-ring'
import { useTranslation } from 'react-i18next'
import { StyleSheet, useWindowDimensions, View } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { MAX_FIXED_TEXT_SCALE, OverlayText } from '@/components/live/overlay-text'
import { Icon } from '@/components/ui/icon'
import { ToastPlace } from '@/components/ui/toast-host'
import { useSnapshot } from '@/lib/alerts/queries'
import { answer, decline } from '@/lib/alerts/ring/rings'
import { describeError } from '@/lib/base/api/request-error'
import { CallButton } from './call-button'

export function CallScreen({ ring }: { ring: Ring }) {
  const { top, bottom, left, right } = useSafeAreaInsets()
  const { width, height } = useWindowDimensions()
  const answering = useMutation({ mutationFn: answer, networkMode: 'always' })

  const choices = (
    <View className="gap-4">
      {answering.error && (
        <OverlayText role="alert" variant="body" className="px-4 text-center text-video-warn">
          {describeError(answering.error)}
        </OverlayText>
      )}
      <View className="w-full max-w-form flex-row justify-around self-center px-4">
        <CallButton kind="decline" onPress={() => decline(ring)} />
        <CallButton
          kind="answer"
          busy={answering.isPending}
          onPress={() => answering.mutate(ring)}
        />
      </View>
    </View>
  )

  return (
    <View
      className="flex-1"
      style={{ paddingTop: top, paddingBottom: bottom, paddingLeft: left, paddingRight: right }}>
      <StatusBar style="light" />
      {width > height ? (
        <View className="flex-1 flex-row">
          <Snapshot ring={ring} />
          <View className="w-2/5 min-w-64 justify-evenly">
            <Caller ring={ring} />
            {choices}
          </View>
        </View>
      ) : (
        <View className="flex-1 gap-4 py-8">
          <Caller ring={ring} />
          <Snapshot ring={ring} />
          {choices}
        </View>
      )}
    </View>
  )
}

function Caller({ ring }: { ring: Ring }) {
  const { t } = useTranslation()
  return (
    <View className="items-center gap-1 px-4">
      <Dialog.Title
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FIXED_TEXT_SCALE}
        className="text-center text-[28px] font-semibold leading-[34px] text-on-video">
        {ring.deviceName}
      </Dialog.Title>
      <ToastPlace className="items-center self-stretch">
        <OverlayText variant="body" className="text-center text-video-muted">
          {t('ring.alerts.doorbell_ring')}
        </OverlayText>
      </ToastPlace>
    </View>
  )
}

function Snapshot({ ring }: { ring: Ring }) {
  const { t } = useTranslation()
  const snapshot = useSnapshot(ring)
  return (
    <View className="flex-1 items-center justify-center">
      {snapshot ? (
        <Image
          accessibilityLabel={t('ring.snapshot')}
          source={{ uri: snapshot }}
          contentFit="contain"
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon as={BellRing} tone="video-muted" size={56} />
      )}
    </View>
  )
}
