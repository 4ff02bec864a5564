import { followAlerts } from '@/lib/alerts/follow'
import { keepConnected } from '@/lib/api/keep-connected'
import { queryClient } from '@/lib/api/query-client'
import { followProfile } from '@/lib/auth/profile'
import { onAccountChange } from '@/lib/auth/session'
import { deliverSignOuts } from '@/lib/auth/sign-out'
import { startCaptures } from '@/lib/captures'
import { followChanges } from '@/lib/changes'
import { followDevices } from '@/lib/devices/device-list'
import { startGallery } from '@/lib/gallery/start'
import { runLinks } from '@/lib/live'
import { watchNetwork } from '@/lib/network'
import { sweepPlaybackFiles } from '@/lib/playback/temporary'
import { startPush } from '@/lib/push/start'
import { followRings } from '@/lib/ring/rings'
import { cache } from '@/lib/storage'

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

function forgetServerData() {
  cache.clearAll()
  queryClient.clear()
}
