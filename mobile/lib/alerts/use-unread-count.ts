import { useQuery } from '@tanstack/react-query'
import { deviceListQuery } from '@/lib/devices/device-list'

export function useUnreadCount() {
  const { data = 0 } = useQuery({
    ...deviceListQuery,
    select: (devices) => devices.reduce((sum, { unreadAlerts }) => sum + unreadAlerts, 0),
  })
  return data
}
