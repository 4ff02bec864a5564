import { useEffect, useState } from 'react'
import type { LiveView } from '@/lib/live/types'

/** How long the rest of the screen waits for a picture that is slow to come. */
export const PICTURE_HEAD_START_MS = 250

/** True once the live picture has been painted, or has had its head start. */
export function useAfterFirstPicture(store: LiveView['store']) {
  const [done, setDone] = useState(false)

  useEffect(() => {
    if (done) return
    let frame: number | undefined
    const finish = () => setDone(true)
    const finishAfterPaint = () => {
      if (store.getState().phase === 'connecting') return
      frame ??= requestAnimationFrame(() => (frame = requestAnimationFrame(finish)))
    }
    const timeout = setTimeout(finish, PICTURE_HEAD_START_MS)
    const unsubscribe = store.subscribe(finishAfterPaint)
    finishAfterPaint()
    return () => {
      unsubscribe()
      clearTimeout(timeout)
      if (frame !== undefined) cancelAnimationFrame(frame)
    }
  }, [store, done])

  return done
}
