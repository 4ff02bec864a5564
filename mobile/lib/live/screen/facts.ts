import type { Device } from '@homecam/protocol'
import { formatBytes, formatNumber, formatRelative } from '@/lib/base/format'
import { i18n } from '@/lib/base/i18n'
import type { LiveMeasures } from '@/lib/live/types'

export type Fact = [name: string, value: string]

const BYTES_PER_MB = 1_000_000

export function connectionFacts(measures: LiveMeasures): Fact[] {
  const { t } = i18n
  const milliseconds = (value: number) => t('live.units.ms', { value: formatNumber(value) })
  return [
    [t('live.facts.resolution'), formatResolution(measures)],
    [t('live.facts.bitrate'), formatBitrate(measures)],
    [
      t('live.facts.frameRate'),
      t('live.units.fps', { value: formatNumber(measures.framesPerSecond) }),
    ],
    [t('live.facts.signal'), t(`live.signal.${measures.signal}`)],
    [t('live.facts.delay'), milliseconds(measures.delayMs)],
    [t('live.facts.roundTrip'), milliseconds(measures.roundTripMs)],
    [t('live.facts.loss'), formatPercent(measures.loss * 100)],
    [t('live.facts.path'), t(measures.relayed ? 'live.path.relayed' : 'live.path.direct')],
  ]
}

export function deviceFacts(device: Device): Fact[] {
  const { t } = i18n
  const battery: Fact[] =
    device.batteryPct === null ? [] : [[t('live.facts.battery'), formatPercent(device.batteryPct)]]
  return [
    ...battery,
    [t('live.facts.card'), describeCard(device)],
    [t('live.facts.firmware'), device.firmware],
  ]
}

export function formatPercent(percent: number) {
  return i18n.t('live.units.percent', { value: formatNumber(percent, 1) })
}

export function describeCard({ cardState, cardFreeMb }: Device) {
  if (cardState !== 'ok' || cardFreeMb === null) return i18n.t(`live.card.${cardState}`)
  return i18n.t('live.card.free', { size: formatBytes(cardFreeMb * BYTES_PER_MB) })
}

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
