import { useTranslation } from 'react-i18next'
import { Pressable } from 'react-native'
import { openViewer } from '@/lib/gallery/open-viewer'
import { useOwnMedia } from '@/lib/gallery/use-own-media'
import { Poster } from './poster'
import { TransferBar } from './transfer-bar'

interface Props {
  deviceId: string
  /** In place of the newest. A capture from Playback is dated from its recording. */
  id?: string
}

/** A recording under way does not count: it cannot be shared yet, and a snapshot beside it can. */
export function LastCapture({ deviceId, id }: Props) {
  const { t } = useTranslation()
  const media = useOwnMedia({ deviceId }).find((item) =>
    id ? item.id === id : item.state !== 'recording'
  )
  if (!media) return null
  return (
    <Pressable
      role="button"
      aria-label={t('gallery.lastCapture')}
      onPress={() => openViewer(media.id, { deviceId })}
      className="h-12 w-12 overflow-hidden rounded-lg border-2 border-on-video bg-video active:opacity-60">
      <Poster media={media} />
      {media.state !== 'complete' && <TransferBar id={media.id} />}
    </Pressable>
  )
}
