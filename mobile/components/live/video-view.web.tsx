import { useLayoutEffect, useRef, type CSSProperties } from 'react'
import type { VideoViewProps } from './video-view-props'

const FILL: CSSProperties = { position: 'absolute', inset: 0, pointerEvents: 'none' }
/** The container's own sides, swapped, about its centre. */
const ON_ITS_SIDE: CSSProperties = { inset: 'calc(50cqh - 50cqw) calc(50cqw - 50cqh)' }

export function VideoView({ picture, muted, turn }: VideoViewProps) {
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

  const turned = turn ? { transform: `rotate(${turn}deg)`, ...(turn !== 180 && ON_ITS_SIDE) } : {}
  return (
    <div style={{ ...FILL, containerType: 'size' }}>
      <div ref={frame} style={{ ...FILL, ...turned }} />
    </div>
  )
}
