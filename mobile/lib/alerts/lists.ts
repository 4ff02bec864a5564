import { alertListSchema, parseMessage, type Alert } from '@homecam/protocol'
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query'
import type { z } from 'zod'
import { readAgain } from '@/lib/base/api/changes'
import { queryClient } from '@/lib/base/api/query-client'
import { serverLine } from '@/lib/base/api/server-line'
import { cache } from '@/lib/platform/storage'
import { isNewer, matches } from './listing'
import { pushService } from './push/service'
import { fetchAlerts, type AlertFilter } from './queries'

/** Puts new alerts and their pictures into the lists. `followChanges` sees to the rest. */
export function followAlerts() {
  const stops = [
    keepOfflineCopy(),
    pushService.onReceive((push) => {
      if (push.type !== 'alert') return
      addToLists(push.alert)
      void queryClient.invalidateQueries({ queryKey: ['alerts', 'between', push.alert.deviceId] })
    }),
    serverLine.messages.on((message) => {
      if (message.type !== 'alert_picture') return
      const { alertId, thumbnailPath } = message
      changeInLists((alerts) =>
        alerts.map((alert) => (alert.id === alertId ? { ...alert, thumbnailPath } : alert))
      )
    }),
    serverLine.changes.on((state) => {
      if (state === 'ready') holdWholeList()
    }),
  ]
  return () => stops.forEach((stop) => stop())
}

type Pages = InfiniteData<z.infer<typeof alertListSchema>>

const LISTS = { queryKey: ['alerts', 'list'] }
const CACHE_KEY = 'alerts'
const CACHED_ALERTS = 50

export function alertListQuery(filter: AlertFilter) {
  return infiniteQueryOptions({
    queryKey: [...LISTS.queryKey, filter],
    queryFn(context) {
      // Unless its signal is looked at, a cancelled reading goes on through every loaded page.
      void context.signal
      return fetchAlerts({ ...filter, cursor: context.pageParam })
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
  })
}

/** The whole list is held even if no screen shows it, so that there is a copy for offline. */
export function holdWholeList() {
  void queryClient.prefetchInfiniteQuery({
    ...alertListQuery({}),
    gcTime: Infinity,
    staleTime: 'static',
  })
}

/** A late alert that is older than all loaded ones is left to its own page. */
export function addToLists(alert: Alert) {
  updateLists((data, filter) => {
    const isKnown = data.pages.some(({ items }) => items.some(({ id }) => id === alert.id))
    if (isKnown || !matches(alert, filter)) return data
    const home = data.pages.find(
      ({ items, nextCursor }) => !nextCursor || items.some((other) => isNewer(alert, other))
    )
    const items = [...(home?.items ?? []), alert].sort((a, b) => (isNewer(a, b) ? -1 : 1))
    return { ...data, pages: data.pages.map((page) => (page === home ? { ...page, items } : page)) }
  })
}

export function changeInLists(change: (alerts: Alert[]) => Alert[]) {
  updateLists((data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: change(page.items) })),
  }))
}

export function keepOfflineCopy() {
  const { queryKey } = alertListQuery({})
  return queryClient.getQueryCache().subscribe((event) => {
    if (event.type !== 'updated' || event.action.type !== 'success') return
    const data = queryClient.getQueryData(queryKey)
    if (!data || data !== event.query.state.data) return
    const items = data.pages.flatMap((page) => page.items).slice(0, CACHED_ALERTS)
    cache.set(CACHE_KEY, JSON.stringify({ items }))
  })
}

export function readOfflineCopy() {
  return parseMessage(alertListSchema, cache.getString(CACHE_KEY) ?? '').data?.items ?? []
}

function updateLists(update: (data: Pages, filter: AlertFilter) => Pages) {
  for (const [key, data] of queryClient.getQueriesData<Pages>(LISTS)) {
    if (data) queryClient.setQueryData(key, update(data, key.at(-1) as AlertFilter))
  }
  // A page that is on its way may be older than this news.
  if (queryClient.isFetching(LISTS)) void readAgain('alerts').then(holdWholeList)
}
