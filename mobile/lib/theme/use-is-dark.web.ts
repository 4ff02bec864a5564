import { create } from 'zustand'

// Chromium drops a query's change event if anyone reads its `matches` first, as each render of
// `useColorScheme` does. This query is read only once.
const query = matchMedia('(prefers-color-scheme: dark)')
const useScheme = create(() => ({ isDark: query.matches }))
query.addEventListener('change', ({ matches }) => useScheme.setState({ isDark: matches }))

export function useIsDark() {
  return useScheme(({ isDark }) => isDark)
}
