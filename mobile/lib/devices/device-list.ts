import { Emitter, deviceSchema, type Device } from '@homecam/protocol'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { request } from '@/lib/base/api/client'
import { offlineCache } from '@/lib/base/api/offline-cache'
import { queryClient } from '@/lib/base/api/query-client'
import { serverLine } from '@/lib/base/api/server-line'
import { useNetwork } from '@/lib/platform/network'
import { forgetThumbnail } from './thumbnails'

const offlineList = offlineCache(deviceSchema.array())

/** The id of each device that its owner removes, on this phone or another. */
export const deviceRemovals = new Emitter<string>()

/**
 * Never stale: the socket keeps it current, so opening a screen costs no request. It also holds
 * the removed devices, whose alerts stay for a while.
 */
export const deviceListQuery = queryOptions({
  queryKey: ['devices'],
  queryFn: fetchDevices,
  initialData: () => offlineList.read(['devices']),
  meta: offlineList.meta,
  staleTime: Infinity,
  gcTime: Infinity,
})

export function useDevices() {
  return useQuery({ ...deviceListQuery, select: (devices) => devices.filter(isListed) })
}

export function useDevice(id: string): Device | undefined {
  return useQuery({
    ...deviceListQuery,
    select: (devices) => devices.find((device) => device.id === id && isListed(device)),
  }).data
}

export function findDevice(id: string): Device | undefined {
  return currentDevices()?.find((device) => device.id === id && isListed(device))
}

export function isListed({ status }: Device) {
  return status === 'online' || status === 'offline'
}

export function followDevices() {
  const stops = [
    serverLine.messages.on((message) => {
      if (message.type === 'device') storeDevice(message.device)
    }),
    serverLine.changes.on((state) => {
      if (state === 'ready') void reloadDevices()
    }),
    // A server that drops its sockets may still answer a request, and say why.
    useNetwork.subscribe(({ offline }, before) => {
      if (offline && !before.offline) void reloadDevices()
    }),
  ]
  return () => stops.forEach((stop) => stop())
}

export function storeDevice(device: Device) {
  const devices = currentDevices()
  noteIfRemoved(device)
  if (devices) queryClient.setQueryData(deviceListQuery.queryKey, merge(devices, device))
  // A list that is on its way may be older than this news.
  if (!devices || queryClient.isFetching(deviceListQuery)) void reloadDevices()
}

export async function reloadDevices() {
  await queryClient.cancelQueries(deviceListQuery, { revert: false, silent: true })
  await queryClient.prefetchQuery({ ...deviceListQuery, staleTime: 0 })
}

async function fetchDevices({ signal }: { signal: AbortSignal }) {
  const { items } = await request('listDevices', { query: { withRemoved: true } })
  if (!signal.aborted) items.forEach(noteIfRemoved)
  return items
}

function merge(devices: Device[], changed: Device) {
  return devices.some(({ id }) => id === changed.id)
    ? devices.map((device) => (device.id === changed.id ? changed : device))
    : [...devices, changed]
}

/** Also before any screen has asked for the list. */
function currentDevices() {
  const options = queryClient.defaultQueryOptions(deviceListQuery)
  return queryClient.getQueryCache().build(queryClient, options).state.data
}

function noteIfRemoved({ id, status }: Device) {
  if (status !== 'removed' || !findDevice(id)) return
  forgetThumbnail(id)
  deviceRemovals.emit(id)
}
