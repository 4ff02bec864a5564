import { queryOptions } from '@tanstack/react-query'
import { request } from '@/lib/base/api/client'

const MAX_MATCHES = 8

/** From the server, since Hermes has no `Intl.supportedValuesOf`. */
export const timeZonesQuery = queryOptions({
  queryKey: ['time-zones'],
  queryFn: () => request('listTimeZones'),
  staleTime: Infinity,
})

export function phoneTimeZone() {
  return Intl.DateTimeFormat().resolvedOptions().timeZone
}

/** Capitals, accents, spaces and hyphens do not count. A city that starts so comes first. */
export function searchTimeZones(zones: string[], typed: string) {
  const wanted = plain(typed)
  if (!wanted) return []
  const matches = zones.filter((zone) => plain(zone).includes(wanted))
  const cities = matches.filter((zone) => plain(zone.split('/').at(-1)!).startsWith(wanted))
  return [...new Set([...cities, ...matches])].slice(0, MAX_MATCHES)
}

export function timeZoneLabel(zone: string) {
  return zone.replaceAll('_', ' ')
}

function plain(text: string) {
  return text
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\u0300-\u036f\s_-]/g, '')
}
