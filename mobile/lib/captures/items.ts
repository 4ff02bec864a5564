import type { ReelRecord } from '@homecam/protocol'
import { isFinished, posterName, type LocalMedia } from '@/lib/gallery/media'
import { withFile } from '@/lib/platform/files/with-file'
import type { Environment } from './environment'
import { mediaIdOf, type Job } from './job'

export function addItem({ library }: Environment, job: Job, capturedAt: number) {
  const { ownerId, deviceId, deviceName, kind } = job
  library.addMedia({
    id: mediaIdOf(job),
    ownerId,
    deviceId,
    deviceName,
    channel: job.namesChannel ? job.channel : undefined,
    kind: kind === 'snapshot' ? 'snapshot' : 'clip',
    createdAt: new Date(capturedAt).toISOString(),
    state: unfinishedState(job),
  })
}

/** Brings the item in step with its job. One that plays already keeps its state. */
export function showStage(
  { library }: Environment,
  job: Job,
  changes: Pick<LocalMedia, 'stoppedBy'>
) {
  const id = mediaIdOf(job)
  const item = library.findMedia(id)
  if (!item) return
  library.updateMedia(id, isFinished(item) ? changes : { ...changes, state: unfinishedState(job) })
}

/** A file is named by its date, so this drops whatever it holds. Gives the new name. */
export async function startFileAnew(env: Environment, job: Job, capturedAt: number | undefined) {
  await env.files.remove(fileNamesOf(env, job).media)
  if (capturedAt) env.library.dateMedia(mediaIdOf(job), new Date(capturedAt).toISOString())
  return fileNamesOf(env, job).media
}

export function fileNamesOf({ library }: Environment, job: Job) {
  const id = mediaIdOf(job)
  const item = library.findMedia(id)
  if (!item) throw new Error('The capture was deleted')
  return { media: item.fileName, ...sideFilesOf(id) }
}

export async function savePoster({ files, library }: Environment, job: Job, { data }: ReelRecord) {
  const id = mediaIdOf(job)
  await withFile(files, posterName(id), (file) => file.write(0, data))
  library.updateMedia(id, { hasPoster: true })
}

export async function removeSideFiles({ files }: Environment, mediaId: string) {
  for (const name of Object.values(sideFilesOf(mediaId))) await files.remove(name)
}

export async function removeItem(env: Environment, mediaId: string) {
  await removeSideFiles(env, mediaId)
  await env.library.removeMedia(mediaId)
}

function unfinishedState({ accepted, stage }: Job) {
  if (!accepted) return 'asked'
  return stage === 'recording' ? 'recording' : 'on_camera'
}

function sideFilesOf(mediaId: string) {
  return { log: `${mediaId}.log`, tight: `${mediaId}.tight` }
}
