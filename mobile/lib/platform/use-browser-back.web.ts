import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import type { useBrowserBack as native } from './use-browser-back'

/** The router follows the browser's Back without asking the screen, so `onBack` takes its place. */
export const useBrowserBack: typeof native = (onBack) => {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return
      const takeOver = (event: NavigateEvent) => {
        if (!isBack(event) || !event.userInitiated || !event.cancelable) return
        event.preventDefault()
        onBack()
      }
      window.navigation?.addEventListener('navigate', takeOver)
      return () => window.navigation?.removeEventListener('navigate', takeOver)
    }, [onBack])
  )
}

function isBack({ navigationType, destination }: NavigateEvent) {
  return navigationType === 'traverse' && destination.index < window.navigation.currentEntry!.index
}
