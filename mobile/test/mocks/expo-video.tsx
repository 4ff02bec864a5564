import { EventEmitter } from 'expo'
import type * as Real from 'expo-video'
import { useEffect, useMemo } from 'react'
import { View } from 'react-native'

type Used = Pick<
  Real.VideoPlayer,
  'status' | 'playing' | 'muted' | 'currentTime' | 'play' | 'pause'
>

class Player extends EventEmitter<Real.VideoPlayerEvents> implements Used {
  status: Real.VideoPlayerStatus = 'readyToPlay'
  playing = false
  muted = false
  currentTime = 0

  constructor(readonly source: Real.VideoSource) {
    super()
  }

  play = () => this.setPlaying(true)
  pause = () => this.setPlaying(false)

  private setPlaying(isPlaying: boolean) {
    this.playing = isPlaying
    this.emit('playingChange', { isPlaying })
  }
}

/** Those that have not been released. */
export const livePlayers = new Set<Player>()

export function useVideoPlayer(...[source]: Parameters<typeof Real.useVideoPlayer>): Used {
  const player = useMemo(() => new Player(source), [source])
  useEffect(() => {
    livePlayers.add(player)
    return () => void livePlayers.delete(player)
  }, [player])
  return player
}

export function VideoView({ style }: Real.VideoViewProps) {
  return <View style={style} />
}
