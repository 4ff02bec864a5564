import { DefaultTheme, Stack, ThemeProvider, type Theme } from 'expo-router'
import { useEffect, useMemo } from 'react'
import { IncomingCall } from '@/components/ring/incoming-call'
import { openSubject } from '@/lib/alerts/open-subject'
import { pushService } from '@/lib/alerts/push/service'
import { reportsEnabled } from '@/lib/base/sentry'
import type { Palette } from '@/lib/base/theme/tokens'
import { useColors } from '@/lib/base/theme/use-colors'
import { NavigationTrail } from './navigation-trail'

export function AppStack() {
  const colors = useColors()
  const theme = useMemo(() => navigationTheme(colors), [colors])
  useEffect(() => pushService.onOpen(openSubject), [])
  return (
    <ThemeProvider value={theme}>
      {/* From iOS 26 a drag anywhere would go back, also one that zooms, scrubs or holds Talk. */}
      <Stack screenOptions={{ headerShown: false, fullScreenGestureEnabled: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Screen name="live/[id]" options={{ animation: 'none' }} />
      </Stack>
      <IncomingCall />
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
