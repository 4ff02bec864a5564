import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { formatBytes, formatDuration } from '@/lib/base/format'
import { i18n } from '@/lib/base/i18n'
import { totalBytes } from './listing'
import type { LocalMedia } from './media'

const STYLES = {
  minute: { hour: 'numeric', minute: '2-digit' },
  second: { hour: 'numeric', minute: '2-digit', second: '2-digit' },
  zonedSecond: { hour: 'numeric', minute: '2-digit', second: '2-digit', timeZoneName: 'short' },
  weekday: { weekday: 'short' },
  longWeekday: { weekday: 'long' },
  month: { year: 'numeric', month: 'long' },
  day: { weekday: 'short', month: 'long', day: 'numeric' },
  dayOfMonth: { month: 'long', day: 'numeric' },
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

export function channelLabel({ channel }: LocalMedia, style: 'long' | 'short' = 'long') {
  return channel === undefined
    ? undefined
    : i18n.t(`gallery.channel.${style}`, { number: channel + 1 })
}

/** How the item falls short of a whole capture, in a word or two each. The weightiest is first. */
export function flagLabels({ state, gaps, missingStartSec }: LocalMedia) {
  return [
    state !== 'complete' && i18n.t(`gallery.states.${state}`),
    gaps?.length && i18n.t('gallery.flags.gaps'),
    missingStartSec && i18n.t('gallery.flags.late'),
  ].filter((label) => typeof label === 'string')
}

/** The same in sentences, for an item that can be shown. */
export function lossNotes({ state, gaps = [], missingStartSec, stoppedBy }: LocalMedia) {
  if (state === 'asked' || state === 'failed') return []
  const spans = gaps.map(
    ({ atSec, durationSec }) =>
      `${clockLabel(atSec)}–${clockLabel(atSec + Math.max(durationSec, 1))}`
  )
  return [
    missingStartSec &&
      i18n.t('gallery.viewer.late', { length: clockLabel(Math.max(missingStartSec, 1)) }),
    spans.length > 0 && i18n.t('gallery.viewer.gaps', { spans: spans.join(', ') }),
    state === 'cut_short' && i18n.t('gallery.viewer.cut_short'),
    stoppedBy && i18n.t(`captures.stoppedBy.${stoppedBy}`),
  ].filter((note) => typeof note === 'string')
}

export function accessibleName(media: LocalMedia) {
  const kind = i18n.t(`gallery.kinds.${media.kind}`)
  const source = [media.deviceName, channelLabel(media)]
  const parts = [kind, ...source, momentLabel(media), lengthLabel(media), ...flagLabels(media)]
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
