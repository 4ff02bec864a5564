import type { Device } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { cardFootage } from '@/lib/card'
import { cloudFootage } from '@/lib/cloud'
import { findDevice } from '@/lib/devices'
import { useNetwork } from '@/lib/network'
import type { Source } from './events'
import type { Footage, Span } from './footage'
import { cardProblem, problemOf, type Problem } from './problem'
import { covers, mergeSpans, within } from './spans'

const REFRESH_MS = 4000
const FOOTAGE = { cloud: cloudFootage, card: cardFootage }

interface Wanted {
  channel: number
  day: Span
  enabled: boolean
}

/** What one source holds of a day, or why it cannot be played. Today's list keeps growing. */
export function useRecordings(device: Device, source: Source, { channel, day, enabled }: Wanted) {
  const offline = useNetwork((network) => network.offline)
  const obstacle: Problem | undefined = offline
    ? 'phone_offline'
    : source === 'card'
      ? cardProblem(device)
      : undefined
  const deviceId = device.id
  const footage = useMemo(() => footageOf(source, deviceId), [source, deviceId])
  const query = useQuery({
    queryKey: ['recordings', deviceId, source, channel, day.start],
    queryFn: async ({ signal }) =>
      within(mergeSpans(await footage.spans(channel, day, signal)), day),
    enabled: enabled && !obstacle,
    refetchInterval: () => covers(day, Date.now()) && REFRESH_MS,
    gcTime: 0,
  })
  const failure = query.error ? problemOf(query.error) : undefined
  // One refresh that fails does not stop what is playing.
  const mayPass = failure === 'unreachable' || failure === 'storage_unavailable'
  const problem = obstacle ?? (mayPass && query.data ? undefined : failure)
  return { footage, problem, spans: problem ? undefined : query.data, refetch: query.refetch }
}

/** Stays the same while the device's status changes, so that such news never restarts the picture. */
function footageOf(source: Source, deviceId: string): Footage {
  const current = () => FOOTAGE[source](findDevice(deviceId)!)
  return {
    spans: (...question) => current().spans(...question),
    piece: (...question) => current().piece(...question),
  }
}
