import { PTZ_REPEAT_MS, type PtzCommand, type PtzDirection } from '@homecam/protocol'
import { useFocusEffect } from 'expo-router'
import { useCallback, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { AppState } from 'react-native'
import { createStore } from 'zustand'
import { showToast } from '@/lib/base/toast'
import { useLive } from './screen/live-context'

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

const SPEED = 2
/** The shortest tap still turns the camera by a visible step. */
const MIN_MOVE_MS = 150

/** Repeats a direction for as long as it is held, and ends it with one stop. */
export class Hold {
  readonly store = createStore<{ held: PtzDirection | null }>(() => ({ held: null }))

  private repeat?: ReturnType<typeof setInterval>
  private lateStop?: ReturnType<typeof setTimeout>
  private pressedAt = 0

  constructor(private steer: (command: PtzCommand) => void) {}

  press(dir: PtzDirection) {
    this.end()
    this.pressedAt = performance.now()
    this.send(dir)
    this.repeat = setInterval(() => this.send(dir), PTZ_REPEAT_MS)
    this.store.setState({ held: dir })
  }

  release(dir: PtzDirection) {
    if (dir !== this.held) return
    const owedMs = this.pressedAt + MIN_MOVE_MS - performance.now()
    if (owedMs <= 0) return this.stop()
    clearTimeout(this.lateStop)
    this.lateStop = setTimeout(this.stop, owedMs)
  }

  step(dir: PtzDirection) {
    this.press(dir)
    this.release(dir)
  }

  stop = () => {
    if (!this.held) return
    this.end()
    this.send('stop')
  }

  goHome = () => {
    this.stop()
    this.send('home')
  }

  private get held() {
    return this.store.getState().held
  }

  private end() {
    clearInterval(this.repeat)
    clearTimeout(this.lateStop)
    this.store.setState({ held: null })
  }

  private send(dir: PtzCommand['dir']) {
    this.steer({ cmd: 'ptz', dir, speed: SPEED })
  }
}
