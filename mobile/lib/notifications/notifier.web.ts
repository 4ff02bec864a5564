import { Emitter } from '@homecam/protocol'
import { systemPermission } from './system-permission'
import type { Notifier } from './types'

const MAX_SHOWN = 50

const shown = new Map<string, Notification>()
const opened = new Emitter<unknown>()

export const notifier: Notifier = {
  async show({ id, channel, title, body, data }) {
    if ((await systemPermission.read()) !== 'allowed') return
    // With one tag, several tabs raise one notification.
    const options = { body, tag: id, requireInteraction: channel === 'rings' }
    const notification = new Notification(title, options)
    notification.addEventListener('click', () => {
      window.focus()
      close(id)
      opened.emit(data)
    })
    shown.set(id, notification)
    if (shown.size > MAX_SHOWN) close(shown.keys().next().value!)
  },

  dismiss: async (id) => close(id),
  dismissAll: async () => [...shown.keys()].forEach(close),
  onOpen: opened.on,
}

function close(id: string) {
  shown.get(id)?.close()
  shown.delete(id)
}
