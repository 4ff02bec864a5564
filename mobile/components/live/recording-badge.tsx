import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatBytes, formatDuration } from '@/lib/base/format'
import { cn } from '@/lib/base/theme/cn'
import { useNow } from '@/lib/base/use-now'
import { useRecording } from '@/lib/captures'
import type { RecordingState } from '@/lib/captures/store'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { OverlayText } from './overlay-text'
import { touches } from './touches'

const TIMER_TICK_MS = 250

/** It is filled only over the picture that is being recorded. */
export function RecordingBadge() {
  const { t } = useTranslation()
  const { device } = useLive()
  const recording = useRecording(device.id)
  const onScreen = useLiveState((state) => state.channel)
  if (!recording) return null
  const { channel, confirmed } = recording
  const filled = confirmed && channel === onScreen
  const ink = filled ? 'text-on-accent' : undefined
  return (
    <View
      accessible
      role="timer"
      className={cn(
        'flex-row flex-wrap items-center gap-x-2 rounded-2xl px-2.5 py-1',
        filled ? 'bg-accent' : 'bg-video/70'
      )}
      style={touches.ignore}>
      {filled && <View className="h-2 w-2 rounded-full bg-on-accent" />}
      <OverlayText className={cn('font-semibold', ink)}>
        {t(confirmed ? 'captures.recording.badge' : 'captures.recording.asking')}
      </OverlayText>
      {device.channels.length > 1 && (
        <OverlayText testID="recording-channel" className={cn('font-semibold', ink)}>
          {t('captures.recording.badgeChannel', { number: channel + 1 })}
        </OverlayText>
      )}
      {confirmed && <Figures {...recording} ink={ink} />}
    </View>
  )
}

function Figures({ startedAt, bytes, ink }: RecordingState & { ink?: string }) {
  const now = useNow(TIMER_TICK_MS)
  return (
    <>
      <OverlayText testID="recording-timer" className={cn('font-semibold', ink)}>
        {formatDuration(now - startedAt)}
      </OverlayText>
      <OverlayText testID="recording-size" className={ink}>
        {formatBytes(bytes)}
      </OverlayText>
    </>
  )
}
