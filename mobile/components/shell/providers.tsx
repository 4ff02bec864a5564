import { PortalHost } from '@rn-primitives/portal'
import { QueryClientProvider } from '@tanstack/react-query'
import type { ReactNode } from 'react'
import { GestureHandlerRootView } from 'react-native-gesture-handler'
import { ToastHost } from '@/components/ui/toast-host'
import { queryClient } from '@/lib/base/api/query-client'

/** The safe area's provider is the router's own. */
export function Providers({ children }: { children: ReactNode }) {
  return (
    <GestureHandlerRootView>
      <QueryClientProvider client={queryClient}>
        {children}
        <PortalHost />
        <ToastHost />
      </QueryClientProvider>
    </GestureHandlerRootView>
  )
}
