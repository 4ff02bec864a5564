import { serviceWorker } from './service-worker'
import type { SystemPermission } from './types'

const STATUSES = { granted: 'allowed', default: 'askable', denied: 'refused' } as const

export const systemPermission: SystemPermission = {
  async read() {
    if (!('Notification' in window) || !(await serviceWorker)) return 'unavailable'
    return STATUSES[Notification.permission]
  },

  ask: () => Notification.requestPermission(),
}
