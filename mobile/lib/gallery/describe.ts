import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatBytes, formatDuration } from '@/lib/format'
import { i18n } from '@/lib/i18n'
import { totalBytes } from './listing'
import type { LocalMedia } from './media'

const STYLES = {
  minute: { hour: 'numeric', minute: '2-digit' },
  second: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  zonedSecond: { hour: 'numeric', minute: '2-digit', second: '2-digit', timeZoneName: 'short' },
  weekday: { weekday: 'short' },
  month: { year: 'numeric', month: 'long' },
  day: { weekday: 'short', month: 'long', day: 'numeric' },
  dayOfYear: { year: 'numeric', month: 'long', day: 'numeric' },
} satisfies Record<string, Intl.DateTimeFormatOptions>

/** Making a formatter costs more than drawing a tile. One keeps the time zone it was made in. */
const formatters = new Map<string, Intl.DateTimeFormat>()

export function dayLabel(time: number | string, nowMs = Date.now()) {
  const [date, now] = [new Date(time), new Date(nowMs)]
  const daysAgo = differenceInCalendarDays(now, date)
  if (daysAgo === 0) return i18n.t('gallery.today')
  if (daysAgo === 1) return i18n.t('gallery.yesterday')
  return formatted(date, date.getFullYear() === now.getFullYear() ? 'day' : 'dayOfYear')
}

export function timeLabel({ createdAt }: LocalMedia) {
  return formatted(new Date(createdAt), 'minute')
}

export function momentLabel({ createdAt }: LocalMedia) {
  return `${dayLabel(createdAt)}, ${formatted(new Date(createdAt), 'second')}`
}

export function lengthLabel({ durationSec }: LocalMedia) {
  return durationSec ? clockLabel(durationSec) : undefined
}

export function clockLabel(seconds: number) {
  return formatDuration(Math.round(seconds) * 1000)
}

export function stateLabel({ state }: LocalMedia) {
  return state === 'complete' ? undefined : i18n.t(`gallery.states.${state}`)
}

export function accessibleName(media: LocalMedia) {
  const kind = i18n.t(`gallery.kinds.${media.kind}`)
  const parts = [kind, media.deviceName, momentLabel(media), lengthLabel(media), stateLabel(media)]
  return parts.filter(Boolean).join(', ')
}

export function summaryLabel(items: LocalMedia[]) {
  return i18n.t('gallery.summary', { count: items.length, size: formatBytes(totalBytes(items)) })
}

export function formatted(date: Date, style: keyof typeof STYLES) {
  const key = `${style} ${i18n.language} ${date.getTimezoneOffset()}`
  const formatter = formatters.get(key) ?? new Intl.DateTimeFormat(i18n.language, STYLES[style])
  formatters.set(key, formatter)
  return formatter.format(date)
}
