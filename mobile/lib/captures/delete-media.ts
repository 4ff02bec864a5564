import { i18n } from '@/lib/base/i18n'
import { showToast } from '@/lib/base/toast'
import { removeSeveral } from '@/lib/gallery/library'
import type { LocalMedia } from '@/lib/gallery/media'
import { discardCapture } from './index'

/** Deletes the items, and whatever a camera still holds of them. */
export async function deleteMedia(items: LocalMedia[]) {
  const complete = items.filter(({ state }) => state === 'complete')
  let count = await removeSeveral(complete.map(({ id }) => id))
  for (const media of items) {
    if (media.state !== 'complete') await discardCapture(media.id).catch(() => count++)
  }
  if (count > 0) showToast(i18n.t('gallery.delete.failed', { count }))
}
