import { AppState } from 'react-native'
import { i18n } from '@/lib/base/i18n'
import { newId } from '@/lib/base/new-id'
import { useSession } from '@/lib/base/session'
import { showToast } from '@/lib/base/toast'
import { deviceRemovals } from '@/lib/devices/device-list'
import * as library from '@/lib/gallery/library'
import { fileLine } from '@/lib/live'
import { files } from '@/lib/platform/files'
import { useNetwork } from '@/lib/platform/network'
import { storage } from '@/lib/platform/storage'
import { Captures } from './captures'
import { TRANSFER_LIMITS } from './environment'
import { JobStore } from './job'
import { useCaptures } from './store'

export { useRecording, useTransfer } from './store'

const captures = new Captures({
  files,
  library,
  jobs: new JobStore(storage),
  fileLine,
  onMobileData: () => useNetwork.getState().mobileData,
  inBackground: () => AppState.currentState === 'background',
  notify: (notice, device) => showToast(i18n.t(`captures.${notice}`, { device })),
  newId,
  now: () => Date.now(),
  limits: TRANSFER_LIMITS,
})
captures.changes.on(useCaptures.setState)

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
  const appState = AppState.addEventListener('change', () => captures.conditionsChanged())
  const stops = [
    () => appState.remove(),
    useSession.subscribe(follow),
    useNetwork.subscribe(() => captures.conditionsChanged()),
    // Captures change the gallery too, and must finish one event before they get the next.
    library.useLibrary.subscribe(() => queueMicrotask(() => captures.galleryChanged())),
    deviceRemovals.on((deviceId) => captures.endForDevice(deviceId)),
  ]
  return () => stops.forEach((stop) => stop())
}
