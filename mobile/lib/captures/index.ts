import { AppState } from 'react-native'
import { useSession } from '@/lib/base/session'
import { deviceRemovals } from '@/lib/devices/device-list'
import { captures } from './instance'

export { useRecording } from './use-recording'
export { useTransfer } from './use-transfer'

export const takeSnapshot = captures.takeSnapshot.bind(captures)
export const startRecording = captures.startRecording.bind(captures)
export const stopRecording = captures.stopRecording.bind(captures)
export const setWifiOnly = captures.setWifiOnly.bind(captures)
export const discardCapture = captures.discard.bind(captures)
export const countOnCamera = captures.countOnCamera.bind(captures)

/** Resumes the transfers of whoever is signed in, from now on. */
export function startCaptures() {
  const follow = () => void captures.setOwner(useSession.getState().user?.id ?? null)
  follow()
  const appState = AppState.addEventListener('change', () => captures.foregroundChanged())
  const stops = [
    () => appState.remove(),
    useSession.subscribe(follow),
    deviceRemovals.on((deviceId) => captures.endForDevice(deviceId)),
  ]
  return () => stops.forEach((stop) => stop())
}
