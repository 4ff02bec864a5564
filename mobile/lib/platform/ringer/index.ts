import { File, Paths } from 'expo-file-system'
import { createVideoPlayer } from 'expo-video'
import { Platform, Vibration } from 'react-native'
import InCallManager from 'react-native-incall-manager'
import { chimeWav, vibrationFor, type StartRinger } from './chime'

export const startRinger: StartRinger = (ms) =>
  Platform.OS === 'android' ? startRingtone(ms) : startChime(ms)

/** It follows the ring volume and the silent mode, and the system ends it on time. */
function startRingtone(ms: number) {
  // The library takes 0 s for no limit.
  const seconds = Math.max(1, Math.ceil(ms / 1000))
  InCallManager.startRingtone('_DEFAULT_', [0, ...vibrationFor(ms)], 'default', seconds)
  return () => InCallManager.stopRingtone()
}

/** iOS gives every player the media volume. The ring's notification sounds at the ringer's. */
function startChime(ms: number) {
  Vibration.vibrate([0, ...vibrationFor(ms)])
  const player = playChime()
  return () => {
    Vibration.cancel()
    player?.pause()
    player?.release()
  }
}

function playChime() {
  try {
    const file = new File(Paths.cache, 'chime.wav')
    file.create({ overwrite: true })
    file.write(chimeWav())
    const player = createVideoPlayer(file.uri)
    player.loop = true
    player.play()
    return player
  } catch (error) {
    // On a full phone the tone cannot be stored, and the call must still show.
    console.warn(error)
  }
}
