import { parseMessage } from '@homecam/protocol'
import { create } from 'zustand'
import { files } from '@/lib/files'
import { galleryStorage } from './gallery-storage'
import { localMediaSchema, mediaFileName, posterName, type LocalMedia } from './media'
import { watchOtherTabs } from './other-tabs'

export { isFinished, MIME_TYPES, posterName, type LocalMedia, type MediaKind } from './media'

const KEY_PREFIX = 'media.'

type Essential = 'id' | 'ownerId' | 'deviceId' | 'deviceName' | 'kind' | 'createdAt' | 'state'
export type NewMedia = Pick<LocalMedia, Essential> & Partial<Omit<LocalMedia, 'fileName'>>

/** Every account's items, by id. Screens use `useOwnMedia`. */
export const useLibrary = create(() => ({ items: readAll() }))

watchOtherTabs((key) => {
  if (key === null) useLibrary.setState({ items: readAll() })
  else if (key.startsWith(KEY_PREFIX)) refresh(key.slice(KEY_PREFIX.length))
})

export function findMedia(id: string) {
  return useLibrary.getState().items.get(id)
}

export function allMedia() {
  return [...useLibrary.getState().items.values()]
}

/** Names the item's file. Throws, and changes nothing, when the index cannot be written. */
export function addMedia(fields: NewMedia): LocalMedia {
  const media = localMediaSchema.parse({ ...fields, fileName: mediaFileName(fields) })
  galleryStorage.set(KEY_PREFIX + media.id, JSON.stringify(media))
  refresh(media.id)
  return media
}

/** Does nothing if the item was deleted. Throws when the index cannot be written. */
export function updateMedia(id: string, changes: Partial<Omit<LocalMedia, 'id' | 'fileName'>>) {
  const stored = galleryStorage.getString(KEY_PREFIX + id)
  if (stored === undefined) return
  // Merging into the stored text keeps another tab's changes and a later release's fields.
  galleryStorage.set(KEY_PREFIX + id, JSON.stringify({ ...JSON.parse(stored), ...changes }))
  refresh(id)
}

/** The files go first, so that a failure leaves an item that can be deleted again. */
export async function removeMedia(id: string) {
  const media = read(id)
  if (!media) return
  await files.remove(media.fileName)
  await files.remove(posterName(id))
  galleryStorage.remove(KEY_PREFIX + id)
  refresh(id)
}

function refresh(id: string) {
  const items = new Map(useLibrary.getState().items)
  const media = read(id)
  if (media) items.set(id, media)
  else items.delete(id)
  useLibrary.setState({ items })
}

/** An entry that cannot be read stays stored as it is, and so does its file. */
function readAll(): ReadonlyMap<string, LocalMedia> {
  const items = new Map<string, LocalMedia>()
  for (const key of galleryStorage.getAllKeys()) {
    const media = key.startsWith(KEY_PREFIX) && read(key.slice(KEY_PREFIX.length))
    if (media) items.set(media.id, media)
  }
  return items
}

function read(id: string) {
  const stored = galleryStorage.getString(KEY_PREFIX + id)
  return stored === undefined ? undefined : parseMessage(localMediaSchema, stored).data
}
