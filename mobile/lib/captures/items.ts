import type { ReelRecord } from '@homecam/protocol'
import type { FileStore, OpenFile } from '../files/types'
import type { Environment } from './environment'
import { mediaIdOf, type Job } from './job'

export function addItem({ library }: Environment, job: Job, capturedAt: number) {
  const { ownerId, deviceId, deviceName, kind, stage } = job
  library.addMedia({
    id: mediaIdOf(job),
    ownerId,
    deviceId,
    deviceName,
    kind: kind === 'snapshot' ? 'snapshot' : 'clip',
    createdAt: new Date(capturedAt).toISOString(),
    state: stage === 'recording' ? 'recording' : 'on_camera',
  })
}

export function fileNamesOf({ library }: Environment, job: Job) {
  const id = mediaIdOf(job)
  const item = library.findMedia(id)
  if (!item) throw new Error('The capture was deleted')
  return { media: item.fileName, ...sideFilesOf(id) }
}

export async function savePoster({ files, library }: Environment, job: Job, { data }: ReelRecord) {
  const id = mediaIdOf(job)
  await withFile(files, library.posterName(id), (file) => file.write(0, data))
  library.updateMedia(id, { hasPoster: true })
}

export async function removeSideFiles({ files }: Environment, mediaId: string) {
  for (const name of Object.values(sideFilesOf(mediaId))) await files.remove(name)
}

export async function removeItem(env: Environment, mediaId: string) {
  await removeSideFiles(env, mediaId)
  await env.library.removeMedia(mediaId)
}

export async function withFile<Result>(
  files: FileStore,
  name: string,
  work: (file: OpenFile) => Promise<Result>
) {
  const file = await files.open(name)
  try {
    return await work(file)
  } finally {
    await file.close()
  }
}

function sideFilesOf(mediaId: string) {
  return { log: `${mediaId}.log`, tight: `${mediaId}.tight` }
}
