import type { PlayLoop } from './types'

export const playLoop: PlayLoop = (wav) => {
  const address = URL.createObjectURL(new Blob([wav], { type: 'audio/wav' }))
  const audio = new Audio(address)
  audio.loop = true
  // A browser keeps a page silent until the user has touched it.
  audio.play().catch(() => {})
  return () => {
    audio.pause()
    URL.revokeObjectURL(address)
  }
}
