import type { Alert, Push } from '@homecam/protocol'
import { findRing } from '@/lib/ring/rings'
import { openLiveView } from './open-live-view'

/** Where an opened notification leads. A call that still rings is over the screen already. */
export function openSubject(push: Push) {
  if (push.type === 'alert') openAlert(push.alert)
  if (push.type === 'ring' && !findRing(push.ring.id)) openLiveView(push.ring.deviceId)
}

function openAlert({ deviceId }: Alert) {
  openLiveView(deviceId)
}
