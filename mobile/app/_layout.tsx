import '@/global.css'
import '@/lib/base/sentry'
import '@/lib/base/i18n'
// The router would evaluate Live View's modules only at the first tap, which must be quick too.
import '@/components/live/live-screen'
import { StatusBar } from 'expo-status-bar'
import { useLayoutEffect } from 'react'
import { SignInScreen } from '@/components/auth/sign-in-screen'
import { AppStack } from '@/components/shell/app-stack'
import { Providers } from '@/components/shell/providers'
import { useSession } from '@/lib/base/session'
import { startApp } from '@/lib/start-app'

export { CrashScreen as ErrorBoundary } from '@/components/shell/crash-screen'

export const unstable_settings = { anchor: '(tabs)' }

/** Sign-in stands in place of the screens and is no route, so a link survives it. */
export default function RootLayout() {
  const userId = useSession((session) => session.user?.id)
  // A layout effect, so that it comes before the screens' own effects.
  useLayoutEffect(() => startApp(), [])
  return (
    <Providers>
      <StatusBar style="auto" />
      {userId ? <AppStack key={userId} /> : <SignInScreen />}
    </Providers>
  )
}
