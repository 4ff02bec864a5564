import { Platform } from 'react-native'
import { request } from '@/lib/base/api/client'
import { serverLine } from '@/lib/base/api/server-line'
import { onAccountChange } from '@/lib/base/session'
import { notifier } from '@/lib/platform/notifications'
import { pushService } from './service'

/** Gives the server this sign-in's token, and leaves no notification to the next account. */
export function startPush() {
  let isRegistered = false
  const stops = [
    serverLine.changes.on((state) => {
      if (state !== 'ready' || isRegistered) return
      isRegistered = true
      sendToken().catch(() => (isRegistered = false))
    }),
    onAccountChange(() => {
      isRegistered = false
      notifier.dismissAll().catch(console.warn)
    }),
  ]
  return () => stops.forEach((stop) => stop())
}

async function sendToken() {
  const body = { token: await pushService.register(), platform: Platform.OS }
  await request('savePushToken', { body })
}
