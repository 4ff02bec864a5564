import { DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router'
import { useMemo } from 'react'
import type { Palette } from '@/lib/theme/tokens'
import { useColors } from '@/lib/theme/use-colors'

export function AppStack() {
  const colors = useColors()
  const theme = useMemo(() => navigationTheme(colors), [colors])
  return (
    <ThemeProvider value={theme}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="live/[id]" options={{ animation: 'none' }} />
      </Stack>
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
