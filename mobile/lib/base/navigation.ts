import { Emitter } from '@homecam/protocol'
import { router, useFocusEffect } from 'expo-router'
import { usePreventRemove } from 'expo-router/react-navigation'
import { useCallback } from 'react'
import { create } from 'zustand'
import { useBrowserBack } from '@/lib/platform/use-browser-back'

/** A screen opened by a link has nothing behind it, and leads to Device List. */
export function goBack() {
  if (router.canGoBack()) router.back()
  else router.replace('/')
}

/** While guarded, every way back calls `onLeave` and leaves the screen open. */
export const usePreventLeaving: typeof usePreventRemove = (isGuarded, onLeave) => {
  usePreventRemove(isGuarded, onLeave)
  useBrowserBack(isGuarded ? goBack : undefined)
}

/** Cancels every open dialog and sheet, which would otherwise cover a screen opened from outside. */
export const dialogDismissals = new Emitter()

const useCovers = create(() => 0)

/** Like `useFocusEffect`, but it also ends while something that is no route hides the screen. */
export function useWhileInFront(effect: () => (() => void) | undefined) {
  const isCovered = useCovers((covers) => covers > 0)
  useFocusEffect(useCallback(() => (isCovered ? undefined : effect()), [isCovered, effect]))
}

/** For a dialog that fills the display. No screen is in front until the returned function is called. */
export function coverScreens() {
  useCovers.setState((covers) => covers + 1, true)
  return () => useCovers.setState((covers) => covers - 1, true)
}
