import type { Unsubscribe } from '@homecam/protocol'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useFocusEffect } from 'expo-router'
import { useCallback, useId } from 'react'
import { AppState } from 'react-native'
import { playWakeVideo } from '@/lib/platform/display'
import { awakeHolders } from '@/lib/platform/display/awake-holders'

/** A browser drops its wake lock whenever the page is hidden, and has none at plain HTTP. */
export function useStayAwake() {
  const tag = useId()

  useFocusEffect(
    useCallback(() => {
      awakeHolders.add(tag)
      let held = hold(tag)
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') held = held.then((release) => release()).then(() => hold(tag))
      })
      return () => {
        awakeHolders.delete(tag)
        subscription.remove()
        void held.then((release) => release())
      }
    }, [tag])
  )
}

function hold(tag: string): Promise<Unsubscribe> {
  return activateKeepAwakeAsync(tag).then(() => () => deactivateKeepAwake(tag), playWakeVideo)
}
