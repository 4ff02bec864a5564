import type { SystemPermission } from './types'

const STATUSES = { granted: 'allowed', default: 'askable', denied: 'refused' } as const

export const systemPermission: SystemPermission = {
  async read() {
    if (!window.isSecureContext || !('Notification' in window)) return 'unavailable'
    return STATUSES[Notification.permission]
  },

  ask: () => Notification.requestPermission(),
}
