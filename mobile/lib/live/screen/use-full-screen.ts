import { useFocusEffect } from 'expo-router'
import { useCallback, useState } from 'react'
import { display } from '@/lib/platform/display'

export type FullScreen = ReturnType<typeof useFullScreen>

/** Full screen ends when another screen opens on top. */
export function useFullScreen(landscape: boolean) {
  const [fullScreen, setFullScreen] = useState<{ landscape: boolean } | null>(null)

  useFocusEffect(
    useCallback(() => {
      if (!fullScreen) return
      const onDismiss = () => setFullScreen(null)
      const leave = display.enterFullScreen({ ...fullScreen, onDismiss })
      return () => {
        leave()
        onDismiss()
      }
    }, [fullScreen])
  )

  return {
    active: fullScreen !== null,
    toggle: () => setFullScreen(fullScreen ? null : { landscape }),
  }
}
