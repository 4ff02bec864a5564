import type { Push } from '@homecam/protocol'
import { openAlert } from '@/lib/alerts/open-alert'
import { findRing } from '@/lib/ring/rings'
import { openLiveView } from './open-live-view'

/** Where an opened notification leads. A call that still rings is over the screen already. */
export function openSubject(push: Push) {
  if (push.type === 'alert') void openAlert(push.alert)
  if (push.type === 'ring' && !findRing(push.ring.id)) openLiveView(push.ring.deviceId)
}
