import { useFocusEffect } from 'expo-router'
import { useCallback, useEffect, useRef, useState } from 'react'
import { display } from '@/lib/platform/display'

export const CONTROLS_FADE_AFTER_MS = 4000

export type FullScreen = ReturnType<typeof useFullScreen>
export type FadingControls = ReturnType<typeof useFadingControls>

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

/** Controls that lie over the picture go away when nobody has used them for a while. */
export function useFadingControls(mayFade: boolean) {
  const [faded, setFaded] = useState(false)
  const timer = useRef<ReturnType<typeof setTimeout>>(undefined)

  const fade = useCallback(() => {
    void display.needsControls().then((needed) => setFaded(!needed))
  }, [])
  const wake = useCallback(() => {
    setFaded(false)
    clearTimeout(timer.current)
    if (mayFade) timer.current = setTimeout(fade, CONTROLS_FADE_AFTER_MS)
  }, [mayFade, fade])

  useEffect(() => {
    if (!mayFade) return
    timer.current = setTimeout(fade, CONTROLS_FADE_AFTER_MS)
    const unsubscribe = display.onActivity(wake)
    return () => {
      unsubscribe()
      clearTimeout(timer.current)
      setFaded(false)
    }
  }, [mayFade, fade, wake])

  const visible = !(mayFade && faded)
  return { visible, wake, toggle: visible && mayFade ? fade : wake }
}
