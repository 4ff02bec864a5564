import type { ReelRecord } from '@homecam/protocol'
import { posterName } from '@/lib/gallery/media'
import { withFile } from '@/lib/platform/files/with-file'
import { itemStateOf, mediaIdOf, mediaStateOf, type Capture, type Receiving } from './capture'
import type { Environment } from './environment'

export function addItem({ library }: Environment, capture: Receiving, capturedAt: number) {
  const { ownerId, deviceId, deviceName, kind, channel, namesChannel } = capture.tap
  library.addMedia({
    id: mediaIdOf(capture),
    ownerId,
    deviceId,
    deviceName,
    channel: namesChannel ? channel : undefined,
    kind: kind === 'snapshot' ? 'snapshot' : 'clip',
    createdAt: new Date(capturedAt).toISOString(),
    state: mediaStateOf(capture),
  })
}

/** Gives the next clip its item, and with that finishes the one before. */
export function addNextItem(env: Environment, before: Capture, next: Receiving) {
  const { file } = before
  if (file.step !== 'whole' || !file.next) return
  addItem(env, next, file.next.capturedAt)
  env.library.updateMedia(mediaIdOf(before), { state: file.state })
}

/** Throws when the storage is full. */
export function showInGallery({ library }: Environment, capture: Capture) {
  const [item, wanted] = [library.findMedia(mediaIdOf(capture)), itemStateOf(capture)]
  if (!item || !wanted) return
  if (item.state === wanted.state && item.stoppedBy === wanted.stoppedBy) return
  library.updateMedia(item.id, wanted)
}

/** A file is named by its date, so this drops whatever it holds. Gives the new name. */
export async function startFileAnew(
  env: Environment,
  capture: Capture,
  capturedAt: number | undefined
) {
  await env.files.remove(fileNamesOf(env, capture).media)
  if (capturedAt) env.library.dateMedia(mediaIdOf(capture), new Date(capturedAt).toISOString())
  return fileNamesOf(env, capture).media
}

export function fileNamesOf({ library }: Environment, capture: Capture) {
  const id = mediaIdOf(capture)
  const item = library.findMedia(id)
  if (!item) throw new Error('The capture was deleted')
  return { media: item.fileName, ...sideFilesOf(id) }
}

export async function savePoster(
  { files, library }: Environment,
  capture: Capture,
  { data }: ReelRecord
) {
  const id = mediaIdOf(capture)
  await withFile(files, posterName(id), (file) => file.write(0, data))
  library.updateMedia(id, { hasPoster: true })
}

export async function removeSideFiles({ files }: Environment, mediaId: string) {
  for (const name of Object.values(sideFilesOf(mediaId))) await files.remove(name)
}

/** The item stays, to say that it came to nothing. */
export async function removeFiles(env: Environment, capture: Capture) {
  const { media } = fileNamesOf(env, capture)
  await removeSideFiles(env, mediaIdOf(capture))
  await env.files.remove(media)
}

export async function removeItem(env: Environment, mediaId: string) {
  await removeSideFiles(env, mediaId)
  await env.library.removeMedia(mediaId)
}

function sideFilesOf(mediaId: string) {
  return { log: `${mediaId}.log`, tight: `${mediaId}.tight` }
}
