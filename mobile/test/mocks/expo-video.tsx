import { EventEmitter } from 'expo'
import type * as Real from 'expo-video'
import { useEffect, useMemo } from 'react'
import { Platform, View } from 'react-native'

type Used = Pick<
  Real.VideoPlayer,
  'status' | 'playing' | 'muted' | 'audioMixingMode' | 'currentTime' | 'play' | 'pause' | 'release'
>

/** Those that have not been released. */
export const livePlayers = new Set<Player>()

class Player extends EventEmitter<Real.VideoPlayerEvents> implements Used {
  status: Real.VideoPlayerStatus = 'readyToPlay'
  playing = false
  muted = false
  audioMixingMode: Real.AudioMixingMode = Platform.OS === 'ios' ? 'doNotMix' : 'auto'
  currentTime = 0

  constructor(readonly source: string) {
    super()
  }

  play = () => this.setPlaying(true)
  pause = () => this.setPlaying(false)
  release = () => void livePlayers.delete(this)

  /** Android takes the address for a path as it stands. iOS has no frames before it has loaded. */
  async generateThumbnailsAsync(times: number[]) {
    if (Platform.OS === 'android' && this.source.includes('%')) throw new Error('No such file')
    if (this.status !== 'readyToPlay') return []
    return times.map((requestedTime) => ({ requestedTime, width: 640, height: 360 }))
  }

  private setPlaying(isPlaying: boolean) {
    this.playing = isPlaying
    this.emit('playingChange', { isPlaying })
  }
}

export function createVideoPlayer(source: string) {
  const player = new Player(source)
  livePlayers.add(player)
  player.status = 'loading'
  void Promise.resolve().then(() => {
    player.status = 'readyToPlay'
    player.emit('statusChange', { status: player.status })
  })
  return player
}

export function useVideoPlayer(source: string, setup?: (player: Used) => void): Used {
  const player = useMemo(() => {
    const made = new Player(source)
    setup?.(made)
    return made
    // eslint-disable-next-line react-hooks/exhaustive-deps -- The real one also sets up only once.
  }, [source])
  useEffect(() => {
    livePlayers.add(player)
    return player.release
  }, [player])
  return player
}

export function VideoView({ style }: Real.VideoViewProps) {
  return <View style={style} />
}
