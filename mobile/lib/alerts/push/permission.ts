import { useEffect } from 'react'
import { AppState } from 'react-native'
import { create } from 'zustand'
import { i18n } from '@/lib/base/i18n'
import { systemPermission } from '@/lib/platform/notifications'
import type { NotificationStatus } from '@/lib/platform/notifications/types'

const usePermission = create<{ status?: NotificationStatus }>(() => ({}))

/** Prompts only if the system still allows it. Never rejects: the app works without. */
export async function askForNotifications() {
  if ((await readStatus()) !== 'askable') return
  await systemPermission.ask(i18n.t('ring.channels.alerts')).catch(console.warn)
  await readStatus()
}

/** Undefined until known. Read again whenever the user returns, perhaps from Settings. */
export function useNotificationStatus() {
  useEffect(() => {
    void readStatus()
    const returns = AppState.addEventListener('change', () => void readStatus())
    return () => returns.remove()
  }, [])
  return usePermission((permission) => permission.status)
}

async function readStatus() {
  const status = await systemPermission.read().catch(() => 'unavailable' as const)
  usePermission.setState({ status })
  return status
}
