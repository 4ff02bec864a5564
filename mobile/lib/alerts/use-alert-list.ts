import { alertFilterSchema } from '@homecam/protocol'
import { useInfiniteQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import { useOptimistic } from '@/lib/base/api/optimistic'
import { ALERT_EDITS } from './edits'
import { matches, type AlertFilter } from './listing'
import { alertListQuery, readOfflineCopy } from './lists'

/** Until the server answers, the alerts are those of the offline copy. */
export function useAlertList(filter: AlertFilter) {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery(
    alertListQuery(filter)
  )
  const loaded = useMemo(() => data?.pages.flatMap(({ items }) => items), [data])
  const edited = useOptimistic(ALERT_EDITS, loaded ?? readOfflineCopy())
  const alerts = useMemo(() => edited.filter((alert) => matches(alert, filter)), [edited, filter])

  function loadMore() {
    if (hasNextPage && !isFetching && !error) void fetchNextPage()
  }

  return { alerts, error, isComplete: !!data && !hasNextPage, loadMore }
}

/** The filter lives in the address, so a link can set it. */
export function useAlertFilter() {
  const { deviceId, type, unread } = useLocalSearchParams()
  const filter = useMemo(
    (): AlertFilter => ({
      deviceId: alertFilterSchema.shape.deviceId.safeParse(deviceId).data,
      type: alertFilterSchema.shape.type.safeParse(type).data,
      unread: unread === 'true' || undefined,
    }),
    [deviceId, type, unread]
  )
  return [filter, setFilter] as const
}

function setFilter({ deviceId, type, unread }: AlertFilter) {
  router.setParams({ deviceId, type, unread: unread && 'true' })
}
