import { useQuery } from '@tanstack/react-query'
import { useMemo } from 'react'
import { queryClient } from '@/lib/base/api/query-client'
import { findDevice } from '@/lib/devices/device-list'
import { cardFootage } from './card'
import { cloudFootage } from './cloud'
import { problemOf, type Footage, type Source, type Span } from './footage'
import { UNLISTED, type Listing } from './notice'
import { mergeSpans } from './spans'
import { dayAround, LEAD_IN_MS, withLeadIn } from './timeline'

const REFRESH_MS = 4000
const FOOTAGE = { cloud: cloudFootage, card: cardFootage }

type Listed = Omit<Listing, 'hasNextDay'>

interface Wanted {
  channel: number
  day: Span
  enabled: boolean
}

/** What one source holds of a day and of the next, so that play passes midnight with no pause. */
export function useRecordings(deviceId: string, source: Source, wanted: Wanted) {
  const { channel, day, enabled } = wanted
  const footage = useMemo(() => footageOf(source, deviceId), [source, deviceId])
  const ofSource = ['recordings', deviceId, source, channel]

  function queryFor(listed: Span) {
    const queryKey = [...ofSource, listed.start]
    // A failure is kept as data, since a query forgets its error during each new attempt.
    async function queryFn({ signal }: { signal: AbortSignal }): Promise<Listed> {
      const listedAt = Date.now()
      try {
        return { listedAt, spans: await footage.spans(channel, withLeadIn(listed), signal) }
      } catch (error) {
        return {
          listedAt,
          ...queryClient.getQueryData<Listed>(queryKey),
          problem: problemOf(error),
        }
      }
    }
    const refetchInterval = () => refreshIn(listed, Date.now())
    return { queryKey, queryFn, refetchInterval, enabled, gcTime: 0 }
  }

  function refetch() {
    const forgetProblem = (listed?: Listed) => listed && { ...listed, problem: undefined }
    queryClient.setQueriesData({ queryKey: ofSource }, forgetProblem)
    return queryClient.refetchQueries({ queryKey: ofSource })
  }

  const shown = useQuery(queryFor(day)).data ?? UNLISTED
  const next = useQuery(queryFor(dayAround(day.end))).data ?? UNLISTED
  const spans = useMemo(
    () => shown.spans && mergeSpans([...shown.spans, ...(next.spans ?? [])]),
    [shown.spans, next.spans]
  )
  const hasNextDay = next.spans !== undefined
  const problem = shown.problem ?? (hasNextDay ? undefined : next.problem)
  return { footage, refetch, listing: { listedAt: shown.listedAt, spans, hasNextDay, problem } }
}

/** A day's list grows from its start until its last clip has arrived. */
function refreshIn({ start, end }: Span, now: number) {
  return now < end + LEAD_IN_MS && Math.max(start - now, REFRESH_MS)
}

/** Stays the same while the device's status changes, so that such news never restarts the picture. */
function footageOf(source: Source, deviceId: string): Footage {
  const current = () => FOOTAGE[source](findDevice(deviceId)!)
  return {
    spans: (...question) => current().spans(...question),
    piece: (...question) => current().piece(...question),
  }
}
