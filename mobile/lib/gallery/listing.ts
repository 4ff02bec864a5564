import type { Device } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { startOfDay } from 'date-fns/startOfDay'
import { useCallback, useMemo, useState } from 'react'
import { queryClient } from '@/lib/base/api/query-client'
import { useSession } from '@/lib/base/session'
import { deviceListQuery } from '@/lib/devices/device-list'
import { useLibrary } from './library'
import type { LocalMedia, MediaKind } from './media'

/** The signed-in account's items, newest first, under the names that their devices have now. */
export function useOwnMedia({ deviceId, kind }: MediaFilter = {}) {
  const items = useLibrary((state) => state.items)
  const ownerId = useSession((session) => session.user?.id)
  const names = useQuery(
    { ...deviceListQuery, select: namesById, enabled: false },
    queryClient
  ).data
  return useMemo(() => {
    const own = [...items.values()].filter((media) => media.ownerId === ownerId)
    return newestFirst(applyFilter(own, { deviceId, kind })).map((media) => {
      const deviceName = names?.[media.deviceId] ?? media.deviceName
      return deviceName === media.deviceName ? media : { ...media, deviceName }
    })
  }, [items, names, ownerId, deviceId, kind])
}

function namesById(devices: Device[]) {
  return Object.fromEntries(devices.map(({ id, name }) => [id, name]))
}

/** Only what is listed counts as chosen, so nothing that is out of sight gets deleted. */
export function useSelection(listed: LocalMedia[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null)

  /** Adds the items, or takes them out if all of them are in. Starts selecting if need be. */
  const toggle = useCallback((items: LocalMedia[]) => {
    setIds((before) => {
      const next = new Set(before)
      const allIn = items.every(({ id }) => next.has(id))
      for (const { id } of items) next[allIn ? 'delete' : 'add'](id)
      return next
    })
  }, [])
  const end = useCallback(() => setIds(null), [])
  const chosen = useMemo(() => listed.filter(({ id }) => ids?.has(id)), [listed, ids])

  return { ids, chosen, toggle, begin: () => toggle([]), end }
}

export interface MediaFilter {
  deviceId?: string
  kind?: MediaKind
}

export type GridRow =
  | { type: 'day'; key: string; day: number; items: LocalMedia[] }
  | { type: 'tiles'; key: string; items: LocalMedia[] }

export function newestFirst(items: LocalMedia[]) {
  return items
    .map((media) => ({ media, at: Date.parse(media.createdAt) }))
    .sort((a, b) => b.at - a.at || (a.media.id < b.media.id ? -1 : 1))
    .map(({ media }) => media)
}

export function applyFilter(items: LocalMedia[], { deviceId, kind }: MediaFilter) {
  return items.filter(
    (media) => (!deviceId || media.deviceId === deviceId) && (!kind || media.kind === kind)
  )
}

/** Takes items newest first. Days are the phone's. */
export function gridRows(items: LocalMedia[], columns: number): GridRow[] {
  const days: { day: number; items: LocalMedia[] }[] = []
  for (const media of items) {
    const current = days.at(-1)
    if (current && Date.parse(media.createdAt) >= current.day) current.items.push(media)
    else days.push({ day: startOfDay(media.createdAt).getTime(), items: [media] })
  }
  return days.flatMap(({ day, items }) => {
    const rows: GridRow[] = [{ type: 'day', key: `${day}`, day, items }]
    for (let start = 0; start < items.length; start += columns) {
      rows.push({
        type: 'tiles',
        key: `${day}+${start}`,
        items: items.slice(start, start + columns),
      })
    }
    return rows
  })
}

/** Takes items newest first, and names each device as its latest capture does. */
export function devicesOf(items: LocalMedia[]) {
  const names = new Map<string, string>()
  for (const { deviceId, deviceName } of items) {
    if (!names.has(deviceId)) names.set(deviceId, deviceName)
  }
  return [...names].map(([id, name]) => ({ id, name })).sort((a, b) => a.name.localeCompare(b.name))
}

export function totalBytes(items: LocalMedia[]) {
  return items.reduce((sum, media) => sum + media.bytes, 0)
}
