import { DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router'
import { useMemo } from 'react'
import { reportsEnabled } from '@/lib/sentry'
import type { Palette } from '@/lib/theme/tokens'
import { useColors } from '@/lib/theme/use-colors'
import { NavigationTrail } from './navigation-trail'

export function AppStack() {
  const colors = useColors()
  const theme = useMemo(() => navigationTheme(colors), [colors])
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="live/[id]" options={{ animation: 'none' }} />
      </Stack>
      {reportsEnabled && <NavigationTrail />}
    </ThemeProvider>
  )
}

function navigationTheme({ accent, page, panel, ink, border }: Palette): Theme {
  return {
    ...DefaultTheme,
    colors: {
      primary: accent,
      notification: accent,
      background: page,
      card: panel,
      text: ink,
      border,
    },
  }
}
