import { useFocusEffect } from 'expo-router'
import { useCallback } from 'react'
import { create } from 'zustand'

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
