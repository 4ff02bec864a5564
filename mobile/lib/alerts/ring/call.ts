import type { Unsubscribe } from '@homecam/protocol'
import { AppState, Vibration } from 'react-native'
import { serverLine } from '@/lib/base/api/server-line'
import { i18n } from '@/lib/base/i18n'
import { onAccountChange } from '@/lib/base/session'
import { showToast } from '@/lib/base/toast'
import { setTimer } from '@/lib/platform/background-timer'

/** From an answer until Live View has started the talk. */
export const CALL_SETUP_MS = 5000
/** A call with no talk has no End call, and a phone left lying must not silence the others. */
export const LISTENING_MS = 120_000

let calling: string | null = null
let cancelDeadline: Unsubscribe | undefined

/** A press joins this phone's call only if the phone says, at that press, that it is still on. */
export function followCall() {
  const appState = AppState.addEventListener('change', (state) => {
    if (state === 'background' && cancelDeadline) setCall(null)
  })
  const stops = [
    () => appState.remove(),
    serverLine.changes.on((state) => state === 'ready' && calling && tellServer()),
    serverLine.messages.on((message) => {
      if (message.type !== 'call_press') return
      tellServer()
      if (isInCall(message.deviceId)) announcePress()
    }),
    onAccountChange(() => setCall(null)),
    () => setCall(null),
  ]
  return () => stops.forEach((stop) => stop())
}

export function isInCall(deviceId: string) {
  return calling === deviceId
}

/** A call that no talk keeps up. It ends after `ms`, or when the user leaves the app. */
export function holdCall(deviceId: string, ms: number) {
  setCall(deviceId)
  cancelDeadline = setTimer(() => setCall(null), ms)
}

export function setInCall(deviceId: string, isOn: boolean) {
  if (isOn) setCall(deviceId)
  else if (isInCall(deviceId)) setCall(null)
}

export function announcePress() {
  Vibration.vibrate()
  showToast(i18n.t('ring.pressedInCall'))
}

function setCall(deviceId: string | null) {
  cancelDeadline?.()
  cancelDeadline = undefined
  if (deviceId === calling) return
  calling = deviceId
  tellServer()
}

function tellServer() {
  serverLine.send({ type: 'call', deviceId: calling })
}
