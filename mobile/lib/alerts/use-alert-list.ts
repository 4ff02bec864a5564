import { useInfiniteQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import type { AlertFilter } from './api'
import { usePendingEdits } from './edits'
import { matches } from './listing'
import { alertListQuery, readOfflineCopy } from './lists'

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
