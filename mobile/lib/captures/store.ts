import { create } from 'zustand'
import { useShallow } from 'zustand/react/shallow'
import { findMedia } from '@/lib/gallery/library'
import { useOwnMedia } from '@/lib/gallery/listing'
import type { LocalMedia } from '@/lib/gallery/media'

export interface RecordingState {
  /** The clip's item in the gallery. */
  mediaId: string
  channel: number
  /** Until the camera has answered, nothing is known to be recorded. */
  confirmed: boolean
  /** The clip's first frame, by `Date.now()`. The timer shows the time since then. */
  startedAt: number
  /** How long before the tap the clip starts, or after it if negative. Null until it is known. */
  leadMs: number | null
  /** The size so far, on the camera. */
  bytes: number
}

export interface TransferState {
  /** From 0 to 1. Null until the camera has named the final size. */
  progress: number | null
  /** What the transfer is held up by, if anything. */
  waitingFor: 'camera' | 'wifi' | 'storage' | null
  /** The user chose to keep it off mobile data. */
  wifiOnly: boolean
}

export interface CapturesState {
  /** By device id. */
  recordings: Record<string, RecordingState>
  /** By gallery item id. */
  transfers: Record<string, TransferState>
}

export const useCaptures = create<CapturesState>(() => ({ recordings: {}, transfers: {} }))

/** Undefined while the device is not being recorded. */
export function useRecording(deviceId: string) {
  return useCaptures(useShallow((state) => state.recordings[deviceId]))
}

/** Undefined when no more of the item will come. */
export function useTransfer(mediaId: string) {
  return useCaptures(useShallow((state) => state.transfers[mediaId]))
}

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
