import { formatNumber, formatRelative } from '@/lib/format'
import { i18n } from '@/lib/i18n'
import type { LiveMeasures } from '@/lib/live/types'

const COUNT_SECONDS_FOR_MS = 120_000

export function formatResolution({ width, height }: LiveMeasures) {
  return `${width}×${height}`
}

export function formatBitrate({ bitsPerSecond }: LiveMeasures) {
  const kilobits = Math.round(bitsPerSecond / 1000)
  return kilobits < 1000
    ? i18n.t('live.units.kbps', { value: formatNumber(kilobits) })
    : i18n.t('live.units.mbps', { value: kilobits / 1000 })
}

export function formatAge(time: number, now: number) {
  if (now - time >= COUNT_SECONDS_FOR_MS) return formatRelative(time, now)
  return i18n.t('live.secondsAgo', { seconds: Math.max(0, Math.floor((now - time) / 1000)) })
}
