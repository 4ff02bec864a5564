import type { Unsubscribe } from '@homecam/protocol'
import { Vibration } from 'react-native'
import { serverLine } from '@/lib/api/server-line'
import { onAccountChange } from '@/lib/auth/session'
import { setTimer } from '@/lib/background-timer'
import { i18n } from '@/lib/i18n'
import { showToast } from '@/lib/toast'

/** From an answer until Live View has started the talk. */
export const CALL_SETUP_MS = 5000

let calling: string | null = null
let cancelSetup: Unsubscribe | undefined

/** A press joins this phone's call only if the phone says, at that press, that it is still on. */
export function followCall() {
  const stops = [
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

export function expectCall(deviceId: string) {
  setCall(deviceId)
  cancelSetup = setTimer(() => setCall(null), CALL_SETUP_MS)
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
  cancelSetup?.()
  if (deviceId === calling) return
  calling = deviceId
  tellServer()
}

function tellServer() {
  serverLine.send({ type: 'call', deviceId: calling })
}
