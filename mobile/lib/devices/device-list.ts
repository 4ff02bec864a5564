import { Emitter, deviceListSchema, parseMessage, type Device } from '@homecam/protocol'
import { queryOptions, useQuery } from '@tanstack/react-query'
import { json, request } from '@/lib/base/api/client'
import { queryClient } from '@/lib/base/api/query-client'
import { serverLine } from '@/lib/base/api/server-line'
import { useNetwork } from '@/lib/platform/network'
import { cache } from '@/lib/platform/storage'

const CACHE_KEY = 'devices'

/** The id of each device that its owner removes, on this phone or another. */
export const deviceRemovals = new Emitter<string>()

/**
 * Never stale: the socket keeps it current, so opening a screen costs no request. It also holds
 * the removed devices, whose alerts stay for a while.
 */
export const deviceListQuery = queryOptions({
  queryKey: ['devices'],
  queryFn: fetchDevices,
  initialData: readCache,
  staleTime: Infinity,
  gcTime: Infinity,
})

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
  if (devices) queryClient.setQueryData(deviceListQuery.queryKey, remember(merge(devices, device)))
  // A list that is on its way may be older than this news.
  if (!devices || queryClient.isFetching(deviceListQuery)) void reloadDevices()
}

export async function reloadDevices() {
  await queryClient.cancelQueries(deviceListQuery, { revert: false, silent: true })
  await queryClient.prefetchQuery({ ...deviceListQuery, staleTime: 0 })
}

async function fetchDevices({ signal }: { signal: AbortSignal }) {
  const { items } = await request({
    path: '/devices?withRemoved=true',
    read: json(deviceListSchema),
  })
  return signal.aborted ? items : remember(items)
}

function merge(devices: Device[], changed: Device) {
  return devices.some(({ id }) => id === changed.id)
    ? devices.map((device) => (device.id === changed.id ? changed : device))
    : [...devices, changed]
}

function currentDevices() {
  return queryClient.getQueryData(deviceListQuery.queryKey) ?? readCache()
}

function readCache() {
  return parseMessage(deviceListSchema, cache.getString(CACHE_KEY) ?? '').data?.items
}

function remember(items: Device[]) {
  for (const { id, status } of items) {
    if (status !== 'removed' || !findDevice(id)) continue
    cache.remove(thumbnailKey(id))
    deviceRemovals.emit(id)
  }
  cache.set(CACHE_KEY, JSON.stringify({ items }))
  return items
}

export function useDevices() {
  return useQuery({ ...deviceListQuery, select: (devices) => devices.filter(isListed) })
}

export function useDevice(id: string): Device | undefined {
  return useQuery({
    ...deviceListQuery,
    select: (devices) => devices.find((device) => device.id === id && isListed(device)),
  }).data
}

export function thumbnailKey(deviceId: string) {
  return `thumbnail.${deviceId}`
}
