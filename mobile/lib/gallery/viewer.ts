import { useEvent } from 'expo'
import { router } from 'expo-router'
import { useVideoPlayer, type VideoPlayer } from 'expo-video'
import { useEffect, useRef, useState } from 'react'
import type { MediaFilter } from './listing'
import type { LocalMedia } from './media'

/** The viewer pages through what the filter lets in. */
export function openViewer(id: string, filter: MediaFilter) {
  router.push({ pathname: '/media/[id]', params: { id, ...filter } })
}

/**
 * Follows one item through a list that changes. `slot` counts the user's steps, so that a capture
 * arriving or leaving elsewhere in the list moves nothing on screen.
 */
export function usePaging(items: LocalMedia[], firstId: string) {
  const [place, setPlace] = useState({ id: firstId, index: -1, slot: 0 })
  const found = items.findIndex(({ id }) => id === place.id)
  const index = found >= 0 ? found : Math.min(place.index, items.length - 1)
  const current = items[index]
  if (current && (current.id !== place.id || index !== place.index)) {
    setPlace({ ...place, id: current.id, index })
  }

  return {
    current,
    index,
    slot: place.slot,
    /** True once an item has been shown, even if none is left. */
    started: place.index >= 0,
    step(by: number) {
      const next = items[index + by]
      if (next) setPlace({ id: next.id, index: index + by, slot: place.slot + by })
    },
    show: (id: string) => setPlace((before) => ({ ...before, id })),
  }
}

const TICK_MS = 50
const END_SLACK_SEC = 0.1

export interface Span {
  start: number
  end: number
}

export type ClipPlayer = ReturnType<typeof useClipPlayer>

/** Starts by itself and keeps within `span`. The player is released when the caller unmounts. */
export function useClipPlayer(uri: string, span: Span, duration: number) {
  const player = useVideoPlayer(uri, mixWhileMuted)
  const { status } = useEvent(player, 'statusChange', { status: player.status })
  const { isPlaying } = useEvent(player, 'playingChange', { isPlaying: player.playing })
  const { muted } = useEvent(player, 'mutedChange', { muted: player.muted })
  const [position, setPosition] = useState(0)
  const started = useRef(false)

  useEffect(() => {
    if (status !== 'readyToPlay' || started.current) return
    started.current = true
    // A browser refuses to play sound on a page that has not been touched since it loaded.
    if (globalThis.navigator?.userActivation?.hasBeenActive !== false) player.play()
  }, [player, status])

  useEffect(() => {
    if (!isPlaying) return
    const timer = setInterval(() => {
      setPosition(player.currentTime)
      if (player.currentTime >= span.end) player.pause()
    }, TICK_MS)
    return () => clearInterval(timer)
  }, [player, isPlaying, span.end])

  function seek(seconds: number) {
    change(player, { currentTime: seconds })
    setPosition(seconds)
  }

  function togglePlay() {
    if (isPlaying) return player.pause()
    const at = player.currentTime
    if (at < span.start || at >= Math.min(span.end, duration) - END_SLACK_SEC) seek(span.start)
    player.play()
  }

  const toggleMute = () => change(player, { muted: !muted })
  const failed = status === 'error'
  return { player, failed, isPlaying, muted, position, seek, togglePlay, toggleMute }
}

/** By default an iPhone stops other apps' sound even for a muted player. */
function mixWhileMuted(player: VideoPlayer) {
  player.audioMixingMode = 'auto'
}

function change(player: VideoPlayer, values: Partial<Pick<VideoPlayer, 'currentTime' | 'muted'>>) {
  Object.assign(player, values)
}
