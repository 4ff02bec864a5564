import { View } from 'react-native'
import { useTransfer } from '@/lib/captures'
import type { LocalMedia } from '@/lib/gallery/media'

/** Lies along the bottom of its parent, while the item has a transfer with a known size. */
export function TransferBar({ media: { id, state } }: { media: LocalMedia }) {
  return state === 'complete' || state === 'asked' ? null : <Progress id={id} />
}

function Progress({ id }: { id: string }) {
  const progress = useTransfer(id)?.progress
  if (progress == null) return null
  const percent = Math.floor(100 * progress)
  return (
    <View
      role="progressbar"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      className="absolute inset-x-0 bottom-0 h-1 bg-on-video/30">
      <View className="h-full bg-video-accent" style={{ width: `${percent}%` }} />
    </View>
  )
}
