import { channelIndexSchema, type AlertType, type Device } from '@homecam/protocol'
import { useQuery } from '@tanstack/react-query'
import { useFocusEffect, useIsFocused } from 'expo-router'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { z } from 'zod'
import { useStore } from 'zustand'
import { useAlertsBetween } from '@/lib/alerts/queries'
import { planQuery } from '@/lib/devices/settings/settings'
import { useNetwork } from '@/lib/platform/network'
import type { Source, Span } from './footage'
import { noticeFor, obstacleTo, sourceFor, UNLISTED } from './notice'
import { Playhead } from './playhead'
import { dayAround, eventSegments, eventTimes, withLeadIn } from './timeline'
import { useRecordings } from './use-recordings'

/** What a link asks of Playback. A part that makes no sense is left out. */
export const playbackRequestSchema = z.object({
  at: z.iso.datetime({ offset: true }).transform(Date.parse).optional().catch(undefined),
  channel: z.coerce.number().pipe(channelIndexSchema).catch(0),
  source: z.enum(['cloud', 'card']).optional().catch(undefined),
})
export type PlaybackRequest = z.infer<typeof playbackRequestSchema>

export type Playback = ReturnType<typeof usePlayback>

const NONE: never[] = []

/** The user's choices on the screen, and the playhead that follows them. */
export function usePlayback(device: Device, request: PlaybackRequest) {
  const [openedAt] = useState(() => request.at ?? Date.now())
  const [playhead] = useState(() => new Playhead(openedAt, request.at))
  const [channel, setChannel] = useState(request.channel)
  const [chosen, setSource] = useState(request.source)
  const [filter, setFilter] = useState<AlertType>()
  const dayStart = useStore(playhead.store, ({ at }) => dayAround(at).start)
  const day = useMemo(() => dayAround(dayStart), [dayStart])
  const phoneOffline = useNetwork((network) => network.offline)
  const focused = useIsFocused()

  const isOpen = (source: Source) => !obstacleTo(source, { phoneOffline, device })
  const wanted = (source: Source, asked: Source | undefined) => {
    return { channel, day, enabled: focused && isOpen(source) && source === asked }
  }
  const ofCloud = wanted('cloud', chosen ?? 'cloud')
  const cloud = useRecordings(device.id, 'cloud', ofCloud)
  const plan = useQuery({ ...planQuery(device.id), enabled: ofCloud.enabled })
  const withoutCard = {
    ...{ phoneOffline, device, chosen, day, openedFor: request.at },
    ...{ planActive: plan.data?.active, cloud: cloud.listing, card: UNLISTED },
  }
  // Asking the card takes a connection to the device, so it waits until the cloud will not do.
  const card = useRecordings(device.id, 'card', wanted('card', sourceFor(withoutCard)))
  const { events, ...alerts } = useEvents(device.id, channel, day, filter)
  const known = {
    ...{ ...withoutCard, card: card.listing, events, filtered: filter !== undefined },
    serverFailed: plan.isError || alerts.failed,
  }
  const notice = useStore(playhead.store, (state) => noticeFor({ ...known, playhead: state }))

  // Until something plays or the user moves, the source follows where the event turns up.
  const best = sourceFor(known)
  const hasMoved = useStore(
    playhead.store,
    ({ phase, at }) => phase !== 'waiting' || at !== openedAt
  )
  if (!chosen && best && hasMoved) setSource(best)
  const source = best ?? 'cloud'
  const { footage, listing, refetch } = source === 'cloud' ? cloud : card
  const recorded = (isOpen(source) && listing.spans) || NONE
  const only = filter && events
  const spans = useMemo(
    () => (filter ? eventSegments(recorded, only ?? NONE, source) : recorded),
    [recorded, filter, only, source]
  )

  useEffect(
    () => playhead.show({ footage, channel, day, spans, filter, only }),
    [playhead, footage, channel, day, spans, filter, only]
  )
  useEffect(() => () => playhead.clear(), [playhead])
  useFocusEffect(useCallback(() => playhead.pause, [playhead]))

  function retry() {
    void Promise.all([refetch(), plan.refetch(), alerts.refetch()])
    playhead.retry()
  }

  return {
    ...{ device, playhead, footage, notice, recorded, spans, day, retry, events: events ?? NONE },
    ...{ source, setSource, channel, setChannel, filter, setFilter, isOpen: isOpen(source) },
    plan: plan.data,
  }
}

/** The times of a channel's events on a day and on the next. Undefined until the day's are known. */
export function useEvents(deviceId: string, channel: number, day: Span, filter?: AlertType) {
  const [ofDay, ofNext] = [withLeadIn(day), withLeadIn(dayAround(day.end))]
  const shown = useAlertsBetween(deviceId, ofDay.start, ofDay.end)
  const next = useAlertsBetween(deviceId, ofNext.start, ofNext.end)
  const events = useMemo(() => {
    if (!shown.data) return undefined
    const alerts = [...shown.data, ...(next.data ?? [])]
    return eventTimes(
      alerts.filter((alert) => alert.channel === channel),
      filter
    )
  }, [shown.data, next.data, channel, filter])
  const refetch = () => Promise.all([shown.refetch(), next.refetch()])
  return { events, failed: shown.isError, refetch }
}
