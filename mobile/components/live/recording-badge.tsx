import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useRecording } from '@/lib/captures'
import type { RecordingState } from '@/lib/captures/types'
import { formatBytes, formatDuration } from '@/lib/format'
import { useLive } from '@/lib/live-screen/live-context'
import { useNow } from '@/lib/use-now'
import { OverlayText } from './overlay-text'
import { touches } from './touches'

const TIMER_TICK_MS = 250

export function RecordingBadge() {
  const recording = useRecording(useLive().device.id)
  return recording && <Timer {...recording} />
}

function Timer({ startedAt, bytes }: RecordingState) {
  const { t } = useTranslation()
  const now = useNow(TIMER_TICK_MS)
  return (
    <View
      accessible
      role="timer"
      className="flex-row items-center gap-2 rounded-2xl bg-accent px-2.5 py-1"
      style={touches.ignore}>
      <View className="h-2 w-2 rounded-full bg-on-accent" />
      <OverlayText className="font-semibold text-on-accent">
        {t('live.recording.badge')}
      </OverlayText>
      <OverlayText testID="recording-timer" className="font-semibold text-on-accent">
        {formatDuration(now - startedAt)}
      </OverlayText>
      <OverlayText testID="recording-size" className="text-on-accent">
        {formatBytes(bytes)}
      </OverlayText>
    </View>
  )
}
