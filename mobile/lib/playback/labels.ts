import { formatted } from '@/lib/gallery/describe'
import { clocksChangeOn, dayAround } from './timeline'

/** On a day with two times 01:30, the zone's name tells them apart. */
export function secondLabel(at: number) {
  return formatted(new Date(at), clocksChangeOn(dayAround(at)) ? 'zonedSecond' : 'second')
}
