import { parseMessage } from '@homecam/protocol'
import { create } from 'zustand'
import { files } from '@/lib/platform/files'
import { watchOtherTabs } from '@/lib/platform/other-tabs'
import { galleryStorage } from '@/lib/platform/storage'
import { localMediaSchema, mediaFileName, posterName, sharedName, type LocalMedia } from './media'

const KEY_PREFIX = 'media.'
/** Names the file of an item being written, so that a killed app leaves no hidden file. */
const PENDING_PREFIX = 'pending-'

type Essential = 'id' | 'ownerId' | 'deviceId' | 'deviceName' | 'kind' | 'createdAt' | 'state'
type Changes = Partial<Omit<LocalMedia, 'id' | 'fileName' | 'createdAt'>>
export type NewMedia = Pick<LocalMedia, Essential> & Partial<Omit<LocalMedia, 'fileName'>>

/** The ids that have had each name in this run, so that naming a file reads no other item. */
const nameHolders = new Map<string, Set<string>>()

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
export function addMedia(fields: NewMedia) {
  return insert(fields, freeFileName(fields))
}

/** The item appears with its files whole, or nothing of it stays. */
export async function addOnceWritten(fields: NewMedia, write: (fileName: string) => Promise<void>) {
  const fileName = freeFileName(fields)
  galleryStorage.set(PENDING_PREFIX + fields.id, fileName)
  noteName({ id: fields.id, fileName })
  try {
    await write(fileName)
    return insert(fields, fileName)
  } finally {
    await settlePending(PENDING_PREFIX + fields.id)
  }
}

/** For the app's start. */
export async function removeHalfWritten() {
  for (const key of galleryStorage.getAllKeys()) {
    if (key.startsWith(PENDING_PREFIX)) await settlePending(key)
  }
}

/** Also renames the item's file, which must not have been opened yet. Throws as `updateMedia` does. */
export function dateMedia(id: string, createdAt: string) {
  const media = read(id)
  if (!media || media.createdAt === createdAt) return
  merge(id, { createdAt, fileName: freeFileName({ ...media, createdAt }) })
  refresh(id)
}

/** Does nothing if the item was deleted. Throws when the index cannot be written. */
export function updateMedia(id: string, changes: Changes) {
  merge(id, changes)
  refresh(id)
}

export async function removeMedia(id: string) {
  await erase(id)
  refresh(id)
}

/** Tells the screens once, however many go. Resolves to the number that could not be removed. */
export async function removeSeveral(ids: string[]) {
  let failures = 0
  for (const id of ids) await erase(id).catch(() => failures++)
  refresh(...ids)
  return failures
}

function insert(fields: NewMedia, fileName: string): LocalMedia {
  const media = localMediaSchema.parse({ ...fields, fileName })
  galleryStorage.set(KEY_PREFIX + media.id, JSON.stringify(media))
  refresh(media.id)
  return media
}

function freeFileName(media: NewMedia) {
  return mediaFileName(media, (name) => {
    const key = nameKey(name)
    return [...(nameHolders.get(key) ?? [])].some((id) => {
      const held = findMedia(id)?.fileName ?? galleryStorage.getString(PENDING_PREFIX + id)
      return id !== media.id && held !== undefined && nameKey(held) === key
    })
  })
}

function noteName({ id, fileName }: Pick<LocalMedia, 'id' | 'fileName'>) {
  const key = nameKey(fileName)
  nameHolders.set(key, (nameHolders.get(key) ?? new Set<string>()).add(id))
}

/** Most file systems that a shared file lands on ignore case. */
function nameKey(fileName: string) {
  return sharedName({ fileName }).toLowerCase()
}

async function settlePending(key: string) {
  const fileName = galleryStorage.getString(key)
  if (fileName === undefined) return
  const id = fileName.slice(0, fileName.indexOf('/'))
  if (!read(id)) await removeFiles({ id, fileName })
  galleryStorage.remove(key)
}

/** The files go first, so that a failure leaves an item that can be deleted again. */
async function erase(id: string) {
  const media = read(id)
  if (!media) return
  await removeFiles(media)
  galleryStorage.remove(KEY_PREFIX + id)
}

async function removeFiles({ id, fileName }: Pick<LocalMedia, 'id' | 'fileName'>) {
  await files.remove(fileName)
  await files.remove(posterName(id))
}

/** Merging into the stored text keeps another tab's changes and a later release's fields. */
function merge(id: string, changes: Partial<LocalMedia>) {
  const stored = galleryStorage.getString(KEY_PREFIX + id)
  if (stored === undefined) return
  galleryStorage.set(KEY_PREFIX + id, JSON.stringify({ ...JSON.parse(stored), ...changes }))
}

function refresh(...ids: string[]) {
  const items = new Map(useLibrary.getState().items)
  for (const id of ids) {
    const media = read(id)
    if (media) items.set(id, media)
    else items.delete(id)
  }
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
  const media = stored === undefined ? undefined : parseMessage(localMediaSchema, stored).data
  if (media) noteName(media)
  return media
}
