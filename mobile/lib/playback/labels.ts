import { DAY_MS, HOUR_MS, type CloudPlan, type Device } from '@homecam/protocol'
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays'
import { i18n } from '@/lib/base/i18n'
import { formatted } from '@/lib/gallery/describe'
import { clocksChangeOn, dayAround } from './timeline'

/** Each unit serves until its count reaches `upTo`. */
const UNITS = [
  { name: 'seconds', ms: 1000, upTo: 60 },
  { name: 'minutes', ms: 60_000, upTo: 60 },
  { name: 'hours', ms: HOUR_MS, upTo: 48 },
  { name: 'days', ms: DAY_MS, upTo: 14 },
  { name: 'weeks', ms: 7 * DAY_MS, upTo: 9 },
  { name: 'months', ms: 30.44 * DAY_MS, upTo: Infinity },
] as const

export interface Reach {
  /** "Recorded back to Tuesday, about 3 days" */
  backTo?: string
  /** Why that is less than the owner asked for. */
  shortfall?: string
}

/** On a day with two times 01:30, the zone's name tells them apart. */
export function secondLabel(at: number) {
  return formatted(new Date(at), clocksChangeOn(dayAround(at)) ? 'zonedSecond' : 'second')
}

export function cloudReach(plan: CloudPlan, now: number): Reach {
  return { backTo: backToLabel(plan.oldestAt, now), shortfall: quotaShortfall(plan) }
}

/** A card's length is taken at the device's last report, since it may have recorded nothing since. */
export function cardReach(device: Device, now: number): Reach {
  const { cardState, cardOldestAt: oldestAt, cardCrowded, lastSeenAt } = device
  const until = Date.parse(lastSeenAt)
  const isRead = cardState === 'ok' || cardState === 'full'
  const backTo = isRead && oldestAt !== undefined ? backToLabel(oldestAt, now, until) : undefined
  if (!cardCrowded) return { backTo }
  if (!isRead || !oldestAt) return { shortfall: i18n.t('card.diskFull') }
  const length = roughLength(until - Date.parse(oldestAt))
  return { backTo, shortfall: i18n.t('card.crowded', { length }) }
}

function backToLabel(oldestAt: string | null, now: number, until = now) {
  if (oldestAt === null) return i18n.t('playback.reach.nothing')
  const oldest = Date.parse(oldestAt)
  return i18n.t('playback.reach.backTo', {
    start: startLabel(new Date(Math.min(oldest, now)), new Date(now)),
    length: roughLength(until - oldest),
  })
}

function quotaShortfall({ active, retentionDays: days, quotaFull, roomForDays }: CloudPlan) {
  if (quotaFull) return i18n.t('cloud.full', { days })
  if (!active || roomForDays === null || Math.round(roomForDays) >= days) return undefined
  return i18n.t('cloud.tooSmall', { days, length: roughLength(roomForDays * DAY_MS) })
}

function startLabel(date: Date, now: Date) {
  const daysAgo = differenceInCalendarDays(now, date)
  if (daysAgo === 0) return i18n.t('playback.reach.today', { time: formatted(date, 'minute') })
  if (daysAgo === 1) return i18n.t('playback.reach.yesterday')
  const dateStyle = date.getFullYear() === now.getFullYear() ? 'dayOfMonth' : 'dayOfYear'
  const day = formatted(date, daysAgo < 7 ? 'longWeekday' : dateStyle)
  return i18n.t('playback.reach.day', { day })
}

function roughLength(ms: number) {
  const unit = UNITS.find((each) => Math.round(ms / each.ms) < each.upTo)!
  return i18n.t(`playback.reach.${unit.name}`, { count: Math.max(Math.round(ms / unit.ms), 1) })
}
