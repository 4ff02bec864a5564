import { useEffect } from 'react'
import { Vibration } from 'react-native'
import { chimeWav } from './chime'
import { playLoop } from './play-loop'

const VIBRATION_MS = [0, 500, 300, 500, 1200]

/** Sounds and vibrates for as long as the component is mounted. */
export function useRinger() {
  useEffect(() => {
    Vibration.vibrate(VIBRATION_MS, true)
    return () => Vibration.cancel()
  }, [])

  useEffect(() => {
    try {
      return playLoop(chimeWav())
    } catch (error) {
      // On a full phone the tone cannot be stored, and the call must still show.
      console.warn(error)
    }
  }, [])
}
