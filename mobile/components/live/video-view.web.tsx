import { useLayoutEffect, useRef } from 'react'
import type { VideoViewProps } from './video-view-props'

export function VideoView({ picture, muted }: VideoViewProps) {
  const frame = useRef<HTMLDivElement>(null)

  useLayoutEffect(() => {
    frame.current!.replaceChildren(...(picture ? [picture.surface] : []))
  }, [picture])

  useLayoutEffect(() => {
    const video = frame.current!.querySelector('video')
    if (!video) return
    video.muted = muted
    // It fails only when the picture is replaced meanwhile.
    if (video.paused) video.play().catch(() => {})
  }, [picture, muted])

  return <div ref={frame} style={{ position: 'absolute', inset: 0, pointerEvents: 'none' }} />
}
