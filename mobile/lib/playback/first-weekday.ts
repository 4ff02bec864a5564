import { getCalendars } from 'expo-localization'

/** 0 is Sunday. */
export function firstWeekday() {
  return (getCalendars()[0]?.firstWeekday ?? 1) - 1
}
