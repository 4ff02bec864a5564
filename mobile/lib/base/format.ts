import { formatDistanceStrict } from 'date-fns/formatDistanceStrict'
import { es } from 'date-fns/locale/es'
import { i18n } from './i18n'

const BYTE_UNITS = ['b', 'kb', 'mb', 'gb', 'tb'] as const
const JUST_NOW_MS = 60_000

/** "4.2 MB", in the decimal units that phones show. */
export function formatBytes(bytes: number) {
  let value = bytes
  let unit = 0
  while (Math.round(value) >= 1000 && unit < BYTE_UNITS.length - 1) {
    value /= 1000
    unit += 1
  }
  return i18n.t(`common.bytes.${BYTE_UNITS[unit]!}`, {
    value: formatNumber(value, value < 100 ? 1 : 0),
  })
}

export function formatNumber(value: number, maximumFractionDigits = 0) {
  return value.toLocaleString(i18n.language, { maximumFractionDigits })
}

/** "0:07", "12:30" or "1:02:03". */
export function formatDuration(ms: number) {
  const total = Math.max(0, Math.floor(ms / 1000))
  const hours = Math.floor(total / 3600)
  const minutes = Math.floor(total / 60) % 60
  const seconds = twoDigits(total % 60)
  return hours > 0 ? `${hours}:${twoDigits(minutes)}:${seconds}` : `${minutes}:${seconds}`
}

/** "just now" or "5 minutes ago". Hermes has no Intl.RelativeTimeFormat. */
export function formatRelative(time: string | number | Date, now: number) {
  const then = new Date(time).getTime()
  if (now - then < JUST_NOW_MS) return i18n.t('common.justNow')
  const locale = i18n.resolvedLanguage === 'es' ? es : undefined
  return formatDistanceStrict(then, now, { locale, addSuffix: true, roundingMethod: 'floor' })
}

function twoDigits(value: number) {
  return String(value).padStart(2, '0')
}
