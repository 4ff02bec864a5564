import { i18n } from '@/lib/base/i18n'
import { showToast } from '@/lib/base/toast'
import { discardCapture } from '@/lib/captures'
import { photoLibrary, shareMedia } from '@/lib/platform/share'
import { removeSeveral } from './library'
import { isArriving, isFinished, type LocalMedia } from './media'

export async function share(media: LocalMedia) {
  await shareMedia(media).catch(() => showToast(i18n.t('gallery.shareFailed')))
}

/** One failure does not keep the others from being saved. */
export async function save(items: LocalMedia[]): Promise<'refused' | 'done'> {
  if (!(await photoLibrary.mayAdd())) return 'refused'
  const finished = items.filter(isFinished)
  let saved = finished.length
  for (const media of finished) await photoLibrary.add(media).catch(() => saved--)

  const counts = { saved, total: items.length }
  if (saved < finished.length) showToast(i18n.t('gallery.save.failed', counts))
  else if (items.some(isArriving)) showToast(i18n.t('gallery.save.unfinished', counts))
  else showToast(i18n.t(`gallery.save.done.${photoLibrary.destination}`, { count: saved }))
  return 'done'
}

export async function remove(items: LocalMedia[]) {
  const complete = items.filter(({ state }) => state === 'complete')
  let count = await removeSeveral(complete.map(({ id }) => id))
  for (const media of items) {
    if (media.state !== 'complete') await discardCapture(media.id).catch(() => count++)
  }
  if (count > 0) showToast(i18n.t('gallery.delete.failed', { count }))
}
