import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { goBack } from '@/lib/go-back'
import type { useBrowserBack as native } from './use-browser-back'

/** The router follows the browser's Back without asking the screen, so it becomes our own Back. */
export const useBrowserBack: typeof native = (isGuarded) => {
  useFocusEffect(
    useCallback(() => {
      if (!isGuarded) return
      window.navigation?.addEventListener('navigate', takeOver)
      return () => window.navigation?.removeEventListener('navigate', takeOver)
    }, [isGuarded])
  )
}

function takeOver(event: NavigateEvent) {
  const isBack =
    event.navigationType === 'traverse' &&
    event.destination.index < window.navigation.currentEntry!.index
  if (!isBack || !event.userInitiated || !event.cancelable) return
  event.preventDefault()
  goBack()
}
