import { Vibration } from 'react-native'
import { chimeWav, vibrationFor, type StartRinger } from './chime'

export const startRinger: StartRinger = (ms) => {
  Vibration.vibrate(vibrationFor(ms))
  const address = URL.createObjectURL(new Blob([chimeWav()], { type: 'audio/wav' }))
  const audio = new Audio(address)
  audio.loop = true
  // A browser keeps a page silent until the user has touched it.
  audio.play().catch(() => {})
  return () => {
    Vibration.cancel()
    audio.pause()
    URL.revokeObjectURL(address)
  }
}
