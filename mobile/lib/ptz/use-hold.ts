import { useFocusEffect } from 'expo-router'
import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { useLive } from '@/lib/live-screen/live-context'
import { showToast } from '@/lib/toast'
import { Hold } from './hold'

/** A hold that ends when its screen is left, the app is put away or the picture is lost. */
export function useHold(onUse?: () => void) {
  const { t } = useTranslation()
  const { view } = useLive()
  const hold = useMemo(
    () =>
      new Hold((command) => {
        view.steer(command)
        onUse?.()
      }),
    [view, onUse]
  )

  useFocusEffect(
    useCallback(() => {
      const appState = AppState.addEventListener('change', hold.stop)
      const stopWatching = view.store.subscribe(({ phase }) => phase !== 'live' && hold.stop())
      const stopHearing = view.steeringFaults.on((fault) => {
        hold.stop()
        showToast(t(`ptz.faults.${fault}`))
      })
      return () => {
        appState.remove()
        stopWatching()
        stopHearing()
        hold.stop()
      }
    }, [hold, view, t])
  )
  return hold
}
