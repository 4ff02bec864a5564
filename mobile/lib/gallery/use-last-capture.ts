import { create } from 'zustand'
import { useRecording } from '@/lib/captures'
import { useCaptures } from '@/lib/captures/instance'
import { findMedia } from './library'
import type { LocalMedia } from './media'
import { useOwnMedia } from './use-own-media'

/** When each capture of this run was asked for, or stopped. Its own date may lie well before that. */
const useTaps = create<Record<string, number>>(() => ({}))

useCaptures.subscribe(({ transfers, recordings }, before) => {
  for (const id of Object.keys(transfers)) {
    const media = !before.transfers[id] && findMedia(id)
    if (media) useTaps.setState({ [id]: Date.parse(media.createdAt) })
  }
  for (const [deviceId, { mediaId }] of Object.entries(before.recordings)) {
    if (!recordings[deviceId]) useTaps.setState({ [mediaId]: Date.now() })
  }
})

/**
 * The capture that ended last. A recording under way does not count: it cannot be shared yet, and
 * a snapshot beside it can.
 */
export function useLastCapture(deviceId: string): LocalMedia | undefined {
  const taps = useTaps()
  const underWay = useRecording(deviceId)?.mediaId
  const endOf = ({ id, createdAt, durationSec }: LocalMedia) =>
    Math.max(taps[id] ?? 0, Date.parse(createdAt) + 1000 * (durationSec ?? 0))
  const [first, ...others] = useOwnMedia({ deviceId }).filter(
    ({ id, state }) => id !== underWay && state !== 'recording' && state !== 'failed'
  )
  return first && others.reduce((last, next) => (endOf(next) > endOf(last) ? next : last), first)
}
