import { alertFilterSchema } from '@homecam/protocol'
import { router, useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import type { AlertFilter } from './api'

const { shape } = alertFilterSchema

/** The filter lives in the address, so a link can set it. */
export function useAlertFilter() {
  const { deviceId, type, unread } = useLocalSearchParams()
  const filter = useMemo(
    (): AlertFilter => ({
      deviceId: shape.deviceId.safeParse(deviceId).data,
      type: shape.type.safeParse(type).data,
      unread: unread === 'true' || undefined,
    }),
    [deviceId, type, unread]
  )
  return [filter, setFilter] as const
}

function setFilter({ deviceId, type, unread }: AlertFilter) {
  router.setParams({ deviceId, type, unread: unread && 'true' })
}
