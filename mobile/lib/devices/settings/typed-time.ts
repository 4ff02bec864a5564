import { timeOfDaySchema } from '@homecam/protocol'
import { z } from 'zod'

const TYPED_TIME = /^(\d{1,2}?)(?:[:.,h]?(\d\d))?h?(?:([ap])\.?(?:m\.?)?)?$/

/** Also takes "9", "18h30", "6:30 p.m." and "24:00". */
export const typedTimeSchema = z.string().overwrite(toClockTime).pipe(timeOfDaySchema)

function toClockTime(text: string) {
  const match = TYPED_TIME.exec(text.normalize('NFKC').replace(/\s/g, '').toLowerCase())
  if (!match) return text
  const [, hours, minutes = '00', half] = match
  const hour = Number(hours)
  if (!half) return hour === 24 && minutes === '00' ? '00:00' : `${hour}:${minutes}`
  if (hour < 1 || hour > 12) return text
  return `${(hour % 12) + (half === 'p' ? 12 : 0)}:${minutes}`
}
