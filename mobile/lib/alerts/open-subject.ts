import type { Push } from '@homecam/protocol'
import { openLiveView } from '@/lib/live/open-live-view'
import { openAlert } from './open-alert'
import { findRing } from './ring/rings'

/** Where an opened notification leads. A call that still rings is over the screen already. */
export function openSubject(push: Push) {
  if (push.type === 'alert') void openAlert(push.alert)
  if (push.type === 'ring' && !findRing(push.ring.id)) openLiveView(push.ring.deviceId)
}
