import { addMedia, useLibrary, type NewMedia } from '@/lib/gallery/library'
import { files } from '@/lib/platform/files'
import { galleryStorage } from '@/lib/platform/storage'
import { uuid } from './fixtures'

let count = 0

export function indexMedia(changes: Partial<NewMedia> = {}) {
  return addMedia({
    id: uuid(5000 + count++),
    ownerId: uuid(1),
    deviceId: uuid(100),
    deviceName: 'Porch',
    kind: 'snapshot',
    createdAt: new Date(2025, 0, 6, 14, 3, 22).toISOString(),
    state: 'complete',
    bytes: 1000,
    ...changes,
  })
}

export async function storeMedia(changes: Partial<NewMedia> = {}) {
  const media = indexMedia(changes)
  const file = await files.open(media.fileName)
  await file.write(0, new Uint8Array(media.bytes))
  await file.close()
  return media
}

export async function emptyGallery() {
  galleryStorage.clearAll()
  useLibrary.setState({ items: new Map() })
  for (const name of await files.list()) await files.remove(name)
}
