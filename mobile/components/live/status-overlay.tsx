import type { LucideIcon } from 'lucide-react-native'
import BatteryFull from 'lucide-react-native/icons/battery-full'
import BatteryLow from 'lucide-react-native/icons/battery-low'
import BatteryMedium from 'lucide-react-native/icons/battery-medium'
import Clock from 'lucide-react-native/icons/clock'
import Signal from 'lucide-react-native/icons/signal'
import SignalLow from 'lucide-react-native/icons/signal-low'
import SignalMedium from 'lucide-react-native/icons/signal-medium'
import { useTranslation } from 'react-i18next'
import { Pressable, View } from 'react-native'
import { Icon } from '@/components/ui/icon'
import type { ColorName } from '@/lib/base/theme/tokens'
import { useNow } from '@/lib/base/use-now'
import { formatAge, formatBitrate, formatPercent, formatResolution } from '@/lib/live/screen/facts'
import { useLive, useLiveState } from '@/lib/live/screen/live-context'
import { stillTimeOf } from '@/lib/live/screen/picture'
import { OverlayText } from './overlay-text'

const AGE_TICK_MS = 500
const LOW_BATTERY_PCT = 20
const FULL_BATTERY_PCT = 70
const SIGNALS = {
  good: { icon: Signal, tone: 'on-video' },
  fair: { icon: SignalMedium, tone: 'video-warn' },
  poor: { icon: SignalLow, tone: 'video-accent' },
} as const

/** It keeps to the top, because cameras draw their clock at the bottom right. */
export function StatusOverlay({ onPress }: { onPress(): void }) {
  const { t } = useTranslation()
  const { batteryPct } = useLive().device
  const isLive = useLiveState((state) => state.phase === 'live')
  return (
    <Pressable
      role="button"
      aria-label={t('live.details')}
      className="min-h-11 max-w-full shrink justify-center rounded-2xl active:opacity-60"
      onPress={onPress}>
      <View className="flex-row flex-wrap items-center gap-x-2 rounded-2xl bg-video/70 px-2.5 py-1">
        {isLive ? <LiveFigures /> : <Age />}
        {batteryPct !== null && (
          <Figure testID="live-battery" text={formatPercent(batteryPct)} {...battery(batteryPct)} />
        )}
      </View>
    </Pressable>
  )
}

function LiveFigures() {
  const { t } = useTranslation()
  const measures = useLiveState((state) => state.measures)
  return (
    <>
      <View testID="live-badge" className="flex-row items-center gap-1.5">
        <View className="h-2 w-2 rounded-full bg-video-calm" />
        <OverlayText className="font-semibold">{t('live.live')}</OverlayText>
      </View>
      {measures && (
        <>
          <OverlayText testID="live-resolution">{formatResolution(measures)}</OverlayText>
          <OverlayText testID="live-bitrate">{formatBitrate(measures)}</OverlayText>
          <Figure
            testID="live-signal"
            text={t(`live.signal.${measures.signal}`)}
            {...SIGNALS[measures.signal]}
          />
        </>
      )}
    </>
  )
}

function Age() {
  const { t } = useTranslation()
  const { device } = useLive()
  const takenAt = useLiveState((state) => stillTimeOf(state, device))
  const now = useNow(AGE_TICK_MS)
  const text =
    takenAt === null ? t('live.notLive') : t('live.stillFrom', { age: formatAge(takenAt, now) })
  return <Figure testID="live-age" icon={Clock} tone="video-warn" text={text} />
}

interface FigureProps {
  testID: string
  icon: LucideIcon
  tone: ColorName
  text: string
}

function Figure({ testID, icon, tone, text }: FigureProps) {
  return (
    <View testID={testID} className="shrink flex-row items-center gap-1">
      <Icon as={icon} tone={tone} size={14} />
      <OverlayText className="shrink">{text}</OverlayText>
    </View>
  )
}

function battery(percent: number) {
  if (percent <= LOW_BATTERY_PCT) return { icon: BatteryLow, tone: 'video-accent' } as const
  const icon = percent >= FULL_BATTERY_PCT ? BatteryFull : BatteryMedium
  return { icon, tone: 'on-video' } as const
}
