import { alertSchema, type Alert, type EndpointReply } from '@homecam/protocol'
import { infiniteQueryOptions, type InfiniteData } from '@tanstack/react-query'
import { readAgain } from '@/lib/base/api/changes'
import { request } from '@/lib/base/api/client'
import { offlineCache } from '@/lib/base/api/offline-cache'
import { queryClient } from '@/lib/base/api/query-client'
import { serverLine } from '@/lib/base/api/server-line'
import { isFiltered, isNewer, matches, type AlertFilter } from './listing'
import { pushService } from './push/service'

/** Puts new alerts and their pictures into the lists. `followChanges` sees to the rest. */
export function followAlerts() {
  const stops = [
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

type Pages = InfiniteData<EndpointReply<'listAlerts'>>

const LISTS = { queryKey: ['alerts', 'list'] }
const CACHED_ALERTS = 50

const offlineList = offlineCache(alertSchema.array(), {
  select: ({ pages }: Pages) => pages.flatMap(({ items }) => items).slice(0, CACHED_ALERTS),
})

export function alertListQuery(filter: AlertFilter) {
  return infiniteQueryOptions({
    queryKey: [...LISTS.queryKey, filter],
    queryFn(context) {
      // Unless its signal is looked at, a cancelled reading goes on through every loaded page.
      void context.signal
      return request('listAlerts', { query: { ...filter, cursor: context.pageParam } })
    },
    initialPageParam: undefined as string | undefined,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    meta: isFiltered(filter) ? undefined : offlineList.meta,
  })
}

export function changeInLists(change: (alerts: Alert[]) => Alert[]) {
  updateLists((data) => ({
    ...data,
    pages: data.pages.map((page) => ({ ...page, items: change(page.items) })),
  }))
}

export function readOfflineCopy() {
  return offlineList.read(alertListQuery({}).queryKey) ?? []
}

/** The whole list is held even if no screen shows it, so that there is a copy for offline. */
function holdWholeList() {
  void queryClient.prefetchInfiniteQuery({
    ...alertListQuery({}),
    gcTime: Infinity,
    staleTime: 'static',
  })
}

/** A late alert that is older than all loaded ones is left to its own page. */
function addToLists(alert: Alert) {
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

function updateLists(update: (data: Pages, filter: AlertFilter) => Pages) {
  for (const [key, data] of queryClient.getQueriesData<Pages>(LISTS)) {
    if (data) queryClient.setQueryData(key, update(data, key.at(-1) as AlertFilter))
  }
  // A page that is on its way may be older than this news.
  if (queryClient.isFetching(LISTS)) void readAgain('alerts').then(holdWholeList)
}
