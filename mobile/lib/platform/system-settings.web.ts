import { create } from 'zustand'
import type { firstWeekday as native } from './system-settings'

// Chromium drops a query's change event if anyone reads its `matches` first, as each render of
// `useColorScheme` does. This query is read only once.
const query = matchMedia('(prefers-color-scheme: dark)')
const useScheme = create(() => ({ isDark: query.matches }))
query.addEventListener('change', ({ matches }) => useScheme.setState({ isDark: matches }))

export function useIsDark() {
  return useScheme(({ isDark }) => isDark)
}

const MONDAY = 1

/** expo-localization gives a browser none. Intl counts from Monday as 1 to Sunday as 7. */
export const firstWeekday: typeof native = (languageTag) => {
  const locale: Intl.Locale & { getWeekInfo?(): { firstDay: number } } = new Intl.Locale(
    languageTag
  )
  return (locale.getWeekInfo?.().firstDay ?? MONDAY) % 7
}
