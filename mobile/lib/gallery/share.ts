import { i18n } from '@/lib/base/i18n'
import { showToast } from '@/lib/base/toast'
import { photoLibrary, shareFile } from '@/lib/platform/share'
import type { SharedFile } from '@/lib/platform/share/types'
import { isArriving, isFinished, MIME_TYPES, sharedName, type LocalMedia } from './media'

export async function share(media: LocalMedia) {
  await shareFile(fileOf(media)).catch(() => showToast(i18n.t('gallery.shareFailed')))
}

/** One failure does not keep the others from being saved. */
export async function save(items: LocalMedia[]): Promise<'refused' | 'done'> {
  if (!(await photoLibrary.mayAdd())) return 'refused'
  const finished = items.filter(isFinished)
  let saved = finished.length
  for (const media of finished) await photoLibrary.add(fileOf(media)).catch(() => saved--)

  const counts = { saved, total: items.length }
  if (saved < finished.length) showToast(i18n.t('gallery.save.failed', counts))
  else if (items.some(isArriving)) showToast(i18n.t('gallery.save.unfinished', counts))
  else showToast(i18n.t(`gallery.save.done.${photoLibrary.destination}`, { count: saved }))
  return 'done'
}

function fileOf(media: LocalMedia): SharedFile {
  const { fileName, kind, createdAt } = media
  return { fileName, name: sharedName(media), mimeType: MIME_TYPES[kind], createdAt }
}
