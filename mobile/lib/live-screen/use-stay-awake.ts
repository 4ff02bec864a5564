import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { useFocusEffect } from 'expo-router'
import { useCallback, useId } from 'react'
import { AppState } from 'react-native'

/** A browser drops its wake lock whenever the page is hidden, and has none at plain HTTP. */
export function useStayAwake() {
  const tag = useId()

  useFocusEffect(
    useCallback(() => {
      const acquire = () =>
        activateKeepAwakeAsync(tag).then(
          () => true,
          () => false
        )
      let held = acquire()
      const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') held = acquire()
      })
      return () => {
        subscription.remove()
        void held.then((isHeld) => (isHeld ? deactivateKeepAwake(tag) : undefined))
      }
    }, [tag])
  )
}
