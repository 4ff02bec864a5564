import { useEvent, useEventListener } from 'expo'
import { useVideoPlayer, VideoView } from 'expo-video'
import { useEffect, useState } from 'react'
import { useStore } from 'zustand'
import type { PlayablePart } from '@/lib/playback/piece-load'
import type { Playhead } from '@/lib/playback/playhead'

const TICK_MS = 200
/** A player also stands for a moment when it starts, and at its file's end. */
const TICKS_UNTIL_PAUSED = 3

/** One file's player. It waits unseen, with its first frame decoded, until it is cued. */
export function PartPlayer({ part, playhead }: { part: PlayablePart; playhead: Playhead }) {
  const { cue: anyCue, phase, playing, speed, muted } = useStore(playhead.store)
  const cue = anyCue?.part === part ? anyCue : undefined
  // On iOS the default stops other apps' music, even while muted.
  const player = useVideoPlayer(part.uri, (made) => (made.audioMixingMode = 'auto'))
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
    let stoodFor = 0
    const timer = setInterval(() => {
      playhead.reached({ part, seconds: player.currentTime })
      // The system pauses a player in the background and for another app's sound, and leaves it so.
      stoodFor = player.playing || player.status !== 'readyToPlay' ? 0 : stoodFor + 1
      if (stoodFor >= TICKS_UNTIL_PAUSED) playhead.pause()
    }, TICK_MS)
    return () => clearInterval(timer)
  }, [player, running, cue, speed, muted, playhead, part])

  useEffect(() => {
    if (shown) return playhead.putOnScreen(() => ({ part, seconds: player.currentTime }))
  }, [shown, playhead, part, player])

  return (
    <VideoView
      player={player}
      nativeControls={false}
      playsInline
      // Android's default surface cannot be made transparent.
      surfaceType="textureView"
      style={{ position: 'absolute', width: '100%', height: '100%', opacity: shown ? 1 : 0 }}
    />
  )
}
