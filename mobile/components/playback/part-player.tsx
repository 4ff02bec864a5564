import { useEvent, useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useRef, useState, type RefObject } from 'react'
import { useStore } from 'zustand'
import { grabStill } from '@/lib/playback/grab-still'
import type { PlayablePart } from '@/lib/playback/piece-load'
import type { Playhead } from '@/lib/playback/playhead'
import type { ShownFrame } from '@/lib/playback/use-saving'

const TICK_MS = 200

interface Props {
  part: PlayablePart
  playhead: Playhead
  frameRef: RefObject<ShownFrame | null>
}

/** One file's player. It waits unseen, with its first frame decoded, until it is cued. */
export function PartPlayer({ part, playhead, frameRef }: Props) {
  const { cue: anyCue, phase, playing, speed, muted } = useStore(playhead.store)
  const cue = anyCue?.part === part ? anyCue : undefined
  const view = useRef<VideoView>(null)
  const player = useVideoPlayer(part.uri)
  const { status } = useEvent(player, 'statusChange', { status: player.status })
  const [ready, setReady] = useState(false)
  if (status === 'readyToPlay' && !ready) setReady(true)
  const shown = ready && cue !== undefined
  const running = shown && playing && phase === 'shown'

  useEventListener(player, 'playToEnd', () => playhead.finished(part))
  useEffect(() => {
    if (cue && status === 'error') playhead.failed(part)
  }, [cue, status, playhead, part])

  useEffect(() => {
    Object.assign(player, { muted, playbackRate: speed })
  }, [player, muted, speed])

  // Early, so that the file's first frame is never shown, and again once a seek is sure to hold.
  useEffect(() => {
    if (cue) Object.assign(player, { currentTime: (cue.at - part.start) / 1000 })
  }, [player, ready, cue, part])

  // It follows `speed` because on iOS setting a speed also starts a paused player.
  useEffect(() => {
    if (!running) return player.pause()
    player.play()
    const report = () => playhead.reached(part, part.start + player.currentTime * 1000)
    const timer = setInterval(report, TICK_MS)
    return () => clearInterval(timer)
  }, [player, running, cue, speed, muted, playhead, part])

  useEffect(() => {
    if (!shown) return
    frameRef.current = (maxWidth) => grabStill({ player, view: view.current! }, maxWidth)
    return () => {
      frameRef.current = null
    }
  }, [shown, player, frameRef])

  return (
    <VideoView
      ref={view}
      player={player}
      nativeControls={false}
      playsInline
      // Android's default surface cannot be made transparent.
      surfaceType="textureView"
      style={{ position: 'absolute', width: '100%', height: '100%', opacity: shown ? 1 : 0 }}
    />
  )
}
