import type { AlertType, Device } from '@homecam/protocol'
import { useFocusEffect, useIsFocused } from 'expo-router'
import { useCallback, useEffect, useMemo, useState } from 'react'
import { useAlertsBetween } from '@/lib/alerts/use-alerts-between'
import { suspendWatching } from '@/lib/live'
import { eventSegments, eventTimes, sourceFor } from './events'
import { Playhead } from './playhead'
import type { PlaybackRequest } from './request'
import { dayAround } from './timeline'
import { useRecordings } from './use-recordings'

export type Playback = ReturnType<typeof usePlayback>

/** The user's choices on the screen, and the playhead that follows them. */
export function usePlayback(device: Device, request: PlaybackRequest) {
  const [playhead] = useState(() => new Playhead(request.at ?? Date.now(), request.at))
  const [day, setDay] = useState(() => dayAround(playhead.store.getState().at))
  const [channel, setChannel] = useState(request.channel)
  const [chosenSource, setSource] = useState(request.source)
  const [filter, setFilter] = useState<AlertType>()
  const focused = useIsFocused()

  const source = chosenSource ?? 'cloud'
  const wanted = (enabled: boolean) => ({ channel, day, enabled: enabled && focused })
  const cloud = useRecordings(device, 'cloud', wanted(source === 'cloud'))
  const card = useRecordings(device, 'card', wanted(source === 'card'))
  if (!chosenSource && (cloud.spans || cloud.problem)) {
    setSource(sourceFor(request.at, cloud.spans, !card.problem))
  }
  const { footage, problem, spans: recorded, refetch } = source === 'cloud' ? cloud : card

  const { data } = useAlertsBetween(device.id, day.start, day.end)
  const alerts = useMemo(() => data?.filter((alert) => alert.channel === channel), [data, channel])
  const events = useMemo(() => eventTimes(alerts ?? [], filter), [alerts, filter])
  const spans = useMemo(
    () => (filter ? eventSegments(recorded ?? [], events, source) : (recorded ?? [])),
    [recorded, events, filter, source]
  )

  useEffect(
    () => playhead.show({ footage, channel, day, spans }),
    [playhead, footage, channel, day, spans]
  )
  useEffect(() => () => playhead.clear(), [playhead])
  useFocusEffect(suspendWatching)
  useFocusEffect(useCallback(() => () => playhead.store.setState({ playing: false }), [playhead]))

  return {
    ...{ device, playhead, footage, problem, recorded, spans, events, refetch },
    ...{ source, setSource, day, setDay, channel, setChannel, filter, setFilter },
  }
}
