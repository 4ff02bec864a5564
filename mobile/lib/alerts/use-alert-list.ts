import { alertFilterSchema } from '@homecam/protocol'
import { useInfiniteQuery } from '@tanstack/react-query'
import { router, useLocalSearchParams } from 'expo-router'
import { useMemo } from 'react'
import { usePendingEdits } from './edits'
import { matches } from './listing'
import { alertListQuery, readOfflineCopy } from './lists'
import type { AlertFilter } from './queries'

/** Until the server answers, the alerts are those of the offline copy. */
export function useAlertList(filter: AlertFilter) {
  const { data, error, hasNextPage, isFetching, fetchNextPage } = useInfiniteQuery(
    alertListQuery(filter)
  )
  const { edits } = usePendingEdits()
  const alerts = useMemo(() => {
    const known = data?.pages.flatMap(({ items }) => items) ?? readOfflineCopy()
    return edits.reduce((all, edit) => edit(all), known).filter((alert) => matches(alert, filter))
  }, [data, edits, filter])

  function loadMore() {
    if (hasNextPage && !isFetching && !error) void fetchNextPage()
  }

  return { alerts, error, isComplete: !!data && !hasNextPage, loadMore }
}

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
