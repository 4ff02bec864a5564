import { getCalendars } from 'expo-localization'
import { useColorScheme } from 'react-native'

export function useIsDark() {
  return useColorScheme() === 'dark'
}

/** 0 is Sunday. */
export const firstWeekday: (languageTag: string) => number = () =>
  (getCalendars()[0]?.firstWeekday ?? 1) - 1
