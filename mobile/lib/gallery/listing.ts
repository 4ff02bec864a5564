import { startOfDay } from 'date-fns/startOfDay'
import type { LocalMedia, MediaKind } from './media'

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
