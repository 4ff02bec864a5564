import { File, Paths } from 'expo-file-system'
import { createVideoPlayer } from 'expo-video'
import type { PlayLoop } from './types'

export const playLoop: PlayLoop = (wav) => {
  const file = new File(Paths.cache, 'chime.wav')
  file.create({ overwrite: true })
  file.write(wav)
  const player = createVideoPlayer(file.uri)
  player.loop = true
  player.play()
  return () => {
    player.pause()
    player.release()
  }
}
