import type { Notifier, SystemPermission } from './types'

const PICTURES = { icon: '/app/icon-192.png', badge: '/app/badge.png' }
const STATUSES = { granted: 'allowed', default: 'askable', denied: 'refused' } as const

/**
 * `public/service-worker.js`, once it is active. Undefined where the browser allows
 * none, as on plain HTTP or with a certificate that it does not trust.
 */
const serviceWorker = register().catch(() => undefined)

/** A phone's browser raises notifications only through a service worker. */
export const notifier: Notifier = {
  async show({ id, channel, title, body, data }) {
    if ((await systemPermission.read()) !== 'allowed') return
    const worker = await serviceWorker
    // With one tag, several tabs raise one notification.
    const options = { ...PICTURES, body, data, tag: id, requireInteraction: channel === 'rings' }
    await worker?.showNotification(title, options)
  },

  dismiss: (id) => close({ tag: id }),
  dismissAll: () => close({}),

  onOpen(listener) {
    const workers: ServiceWorkerContainer | undefined = navigator.serviceWorker
    const open = ({ data }: MessageEvent) => listener(data)
    workers?.addEventListener('message', open)
    workers?.startMessages()
    // The worker answers if a notification has opened this window.
    void serviceWorker.then((worker) => worker?.active?.postMessage('listening'))
    return () => workers?.removeEventListener('message', open)
  },
}

export const systemPermission: SystemPermission = {
  async read() {
    if (!('Notification' in window) || !(await serviceWorker)) return 'unavailable'
    return STATUSES[Notification.permission]
  },

  ask: () => Notification.requestPermission(),
}

async function close(filter: GetNotificationOptions) {
  if ((await systemPermission.read()) !== 'allowed') return
  const worker = await serviceWorker
  for (const notification of (await worker?.getNotifications(filter)) ?? []) notification.close()
}

async function register() {
  await navigator.serviceWorker.register('/app/service-worker.js')
  return navigator.serviceWorker.ready
}
