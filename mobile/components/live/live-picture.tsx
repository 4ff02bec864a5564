import { memo } from 'react'
import { useStore } from 'zustand'
import type { LiveView } from '@/lib/live'
import { VideoView } from './video-view'

export const LivePicture = memo(function LivePicture({ store }: Pick<LiveView, 'store'>) {
  const picture = useStore(store, (state) => state.picture)
  const muted = useStore(store, (state) => state.muted)
  const turn = useStore(store, (state) => state.turn)
  return <VideoView picture={picture} muted={muted} turn={turn} />
})
