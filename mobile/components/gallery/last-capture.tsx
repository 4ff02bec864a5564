import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { useLastCapture } from '@/lib/captures/store'
import { useOwnMedia } from '@/lib/gallery/listing'
import { openViewer } from '@/lib/gallery/viewer'
import { Poster } from './poster'
import { TransferBar } from './transfer-bar'

interface Props {
  deviceId: string
  /** In place of the last. A capture from Playback is dated from its recording. */
  id?: string
}

export function LastCapture({ deviceId, id }: Props) {
  const { t } = useTranslation()
  const last = useLastCapture(deviceId)
  const items = useOwnMedia({ deviceId })
  const media = id ? items.find((item) => item.id === id) : last
  if (!media) return null
  return (
    <Pressable
      role="button"
      aria-label={t('gallery.lastCapture')}
      onPress={() => openViewer(media.id, { deviceId })}
      className="h-12 w-12 overflow-hidden rounded-lg border-2 border-on-video bg-video active:opacity-60">
      <Poster media={media} />
      <TransferBar media={media} />
    </Pressable>
  )
}
