import type { Unsubscribe } from '@homecam/protocol'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useFocusEffect } from 'expo-router'
import { useCallback, useId } from 'react'
import { AppState } from 'react-native'
import { display } from './index'

/** The screens that are keeping the display on. */
const holders = new Set<string>()

/** A browser drops its wake lock whenever the page is hidden, and has none at plain HTTP. */
export function useStayAwake() {
  const tag = useId()

  useFocusEffect(
    useCallback(() => {
      holders.add(tag)
      let held = hold(tag)
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') held = held.then((release) => release()).then(() => hold(tag))
      })
      return () => {
        holders.delete(tag)
        subscription.remove()
        void held.then((release) => release())
      }
    }, [tag])
  )
}

export function isHeldAwake() {
  return holders.size > 0
}

function hold(tag: string): Promise<Unsubscribe> {
  return activateKeepAwakeAsync(tag).then(
    () => () => deactivateKeepAwake(tag),
    display.playWakeVideo
  )
}
