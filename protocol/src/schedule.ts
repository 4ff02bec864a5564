import { z } from 'zod'

export const MAX_SCHEDULE_WINDOWS = 20

const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat']

/** "9:00", "09.00" and "0900" all give "09:00". */
export const timeOfDaySchema = z
  .string()
  .trim()
  .overwrite((text) => text.replace(/^(\d{1,2})[:.]?(\d\d)$/, '$1:$2').replace(/^\d:/, '0$&'))
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Give a time from 00:00 to 23:59')

/** Day 0 is Sunday. A window belongs to the day on which it starts. Equal times span 24 hours. */
export const scheduleWindowSchema = z.object({
  days: z
    .array(z.int().min(0).max(6))
    .min(1, 'Choose at least one day')
    .overwrite((days) => [...new Set(days)].sort()),
  start: timeOfDaySchema,
  end: timeOfDaySchema,
})
export type ScheduleWindow = z.infer<typeof scheduleWindowSchema>

export const scheduleSchema = z.array(scheduleWindowSchema).max(MAX_SCHEDULE_WINDOWS)

/** Goes by the clock on the wall in that zone. No windows means always, and an end is excluded. */
export function isWithinSchedule(schedule: ScheduleWindow[], timeZone: string, at: number) {
  if (schedule.length === 0) return true
  const { day, time } = wallClock(timeZone, at)
  const dayBefore = (day + 6) % 7
  return schedule.some(({ days, start, end }) => {
    const hasStartedToday = days.includes(day) && time >= start
    if (start < end) return hasStartedToday && time < end
    return hasStartedToday || (days.includes(dayBefore) && time < end)
  })
}

function wallClock(timeZone: string, at: number) {
  const parts = new Intl.DateTimeFormat('en-US', {
    timeZone,
    weekday: 'short',
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  }).formatToParts(at)
  const part = (name: string) => parts.find(({ type }) => type === name)!.value
  return { day: WEEKDAYS.indexOf(part('weekday')), time: `${part('hour')}:${part('minute')}` }
}
