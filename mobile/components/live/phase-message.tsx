import CloudOff from 'lucide-react-native/icons/cloud-off'
import VideoOff from 'lucide-react-native/icons/video-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Spinner } from '@/components/ui/spinner'
import { cn } from '@/lib/cn'
import { formatRelative } from '@/lib/format'
import type { LivePhase } from '@/lib/live/types'
import { useLive } from '@/lib/live-screen/live-context'
import { faultOf } from '@/lib/live-screen/picture'
import { useLiveState } from '@/lib/live-screen/use-live-state'
import { useNow } from '@/lib/use-now'
import { OverlayText } from './overlay-text'
import { touches } from './touches'

const LAST_SEEN_TICK_MS = 15_000
const ICONS = { source_fault: VideoOff, device_offline: CloudOff, phone_offline: WifiOff }

export function PhaseMessage({ className }: { className: string }) {
  const phase = useLiveState((state) => state.phase)
  return (
    <View
      aria-live="polite"
      className={cn('items-center justify-center gap-1 px-4', className)}
      style={touches.childrenOnly}>
      {phase !== 'live' && <Message phase={phase} />}
    </View>
  )
}

function Message({ phase }: { phase: Exclude<LivePhase, 'live'> }) {
  const { t } = useTranslation()
  const { device, view } = useLive()
  const fault = useLiveState((state) => faultOf(state, device))
  const now = useNow(LAST_SEEN_TICK_MS)
  const waiting = phase === 'connecting' || phase === 'reconnecting'
  const explanations = [
    fault && t(`devices.faults.${fault}`),
    phase === 'device_offline' &&
      t('devices.lastSeen', { when: formatRelative(device.lastSeenAt, now) }),
    phase === 'phone_offline' && t('live.checkConnection'),
  ].filter((text) => typeof text === 'string')

  return (
    <>
      <View className="max-w-full flex-row items-center gap-2" style={touches.ignore}>
        {waiting ? <Spinner tone="on-video" /> : <Icon as={ICONS[phase]} tone="video-warn" />}
        <OverlayText testID="live-phase" variant="body" className="shrink font-semibold">
          {t(`live.phases.${phase}`)}
        </OverlayText>
      </View>
      {explanations.map((text) => (
        <OverlayText key={text} className="text-center">
          {text}
        </OverlayText>
      ))}
      {(phase === 'device_offline' || phase === 'phone_offline') && (
        <Button
          variant="overlay"
          label={t('common.retry')}
          className="mt-1 min-h-11"
          onPress={() => view.retry()}
        />
      )}
    </>
  )
}
