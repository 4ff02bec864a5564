import type { LucideIcon } from 'lucide-react-native'
import CloudOff from 'lucide-react-native/icons/cloud-off'
import VideoOff from 'lucide-react-native/icons/video-off'
import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { Icon } from '@/components/ui/icon'
import { Spinner } from '@/components/ui/spinner'
import { formatRelative } from '@/lib/base/format'
import { cn } from '@/lib/base/theme/cn'
import { useNow } from '@/lib/base/use-now'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { faultOf } from '@/lib/live/screen/picture'
import type { LivePhase } from '@/lib/live/types'
import { OverlayText } from './overlay-text'
import { touches } from './touches'

const LAST_SEEN_TICK_MS = 15_000
const ICONS: Partial<Record<LivePhase, LucideIcon>> = {
  source_fault: VideoOff,
  no_channel: VideoOff,
  device_offline: CloudOff,
  phone_offline: WifiOff,
}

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
  const icon = ICONS[phase]
  const explanations = [
    fault && t(`devices.faults.${fault}`),
    phase === 'device_offline' &&
      t('devices.lastSeen', { when: formatRelative(device.lastSeenAt, now) }),
    phase === 'phone_offline' && t('live.checkConnection'),
  ].filter((text) => typeof text === 'string')
  const retry = { label: t('common.retry'), onPress: () => view.retry() }
  const leave = { label: t('live.controls.firstChannel'), onPress: () => view.setChannel(0) }
  const isOffline = phase === 'device_offline' || phase === 'phone_offline'
  const action = isOffline ? retry : phase === 'no_channel' && leave

  return (
    <>
      <View className="max-w-full flex-row items-center gap-2" style={touches.ignore}>
        {icon ? <Icon as={icon} tone="video-warn" /> : <Spinner tone="on-video" />}
        <OverlayText testID="live-phase" variant="body" className="shrink font-semibold">
          {t(`live.phases.${phase}`)}
        </OverlayText>
      </View>
      {explanations.map((text) => (
        <OverlayText key={text} className="text-center">
          {text}
        </OverlayText>
      ))}
      {action && <Button variant="overlay" className="mt-1 min-h-11" {...action} />}
    </>
  )
}
