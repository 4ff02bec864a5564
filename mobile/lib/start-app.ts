import { startCaptures } from '@/lib/captures'
import { runLinks } from '@/lib/live'
import { followProfile } from './account/profile'
import { deliverSignOuts } from './account/sign-out'
import { followAlerts } from './alerts/lists'
import { startPush } from './alerts/push/start'
import { followRings } from './alerts/ring/rings'
import { followChanges } from './base/api/changes'
import { forgetServerData } from './base/api/offline-cache'
import { keepConnected } from './base/api/server-line'
import { onAccountChange } from './base/session'
import { followDevices } from './devices/device-list'
import { startGallery } from './gallery/owners'
import { watchNetwork } from './platform/network'
import { sweepPlaybackFiles } from './playback/parts'

/** Starts what runs behind every screen, and returns the function that stops it. */
export function startApp() {
  const stops = [
    onAccountChange(forgetServerData),
    watchNetwork(),
    deliverSignOuts(),
    followChanges(),
    followProfile(),
    followDevices(),
    startGallery(),
    startCaptures(),
    sweepPlaybackFiles(),
    startPush(),
    followRings(),
    followAlerts(),
    keepConnected(),
    runLinks(),
  ]
  return () => stops.forEach((stop) => stop())
}
