import { copyBytes, writeTrim, type Clip } from '@/lib/gallery/mp4'
import { withFile } from '@/lib/platform/files/with-file'
import type { Environment } from './environment'
import { addItem, fileNamesOf, removeSideFiles, startFileAnew } from './items'
import { mediaIdOf, type Job } from './job'

type Closing = NonNullable<Job['closing']>

/** The clip's file is whole by now. From here on, its side log is no longer needed. */
export async function startClosing(
  env: Environment,
  job: Job,
  clip: Clip,
  closing: Pick<Closing, 'state' | 'next'>
) {
  const tightened = await writeTightCopy(env, job, clip)
  env.jobs.save(job, { closing: { ...closing, tightened, capturedAt: clip.capturedAt } })
}

/** Puts the clip away, and opens the next one if there is one. It can be run again after a kill. */
export async function finishClosing(env: Environment, job: Job) {
  const { files, jobs, library } = env
  const { state, tightened, capturedAt, next } = job.closing!
  const id = mediaIdOf(job)
  if (tightened) {
    library.updateMedia(id, { state: 'on_camera' })
    const media = await startFileAnew(env, job, capturedAt)
    await withFile(files, fileNamesOf(env, job).tight, async (source) => {
      const whole = [{ offset: 0, size: await source.size() }]
      await withFile(files, media, (target) => copyBytes(source, whole, target, 0))
    })
    jobs.save(job, { closing: { state, tightened: false, next } })
  }
  const bytes = await withFile(files, fileNamesOf(env, job).media, (file) => file.size())
  await removeSideFiles(env, id)
  library.updateMedia(id, { state, bytes })
  if (!next) return
  const advance = { part: job.part + 1, partOffset: next.offset, closing: null }
  addItem(env, { ...job, ...advance }, next.capturedAt)
  jobs.save(job, advance)
}

/** Only a nicety: with no room for the copy, the clip stays as it is. */
async function writeTightCopy(env: Environment, job: Job, clip: Clip) {
  const { files, limits } = env
  const { media, tight } = fileNamesOf(env, job)
  try {
    await files.remove(tight)
    return await withFile(files, media, async (source) => {
      const size = await source.size()
      const spare = (await files.freeBytes()) - limits.reservedBytes
      if (size > Math.min(limits.tightenBelowBytes, spare)) return false
      const everything = { startSec: 0, endSec: clip.durationSec }
      await withFile(files, tight, (target) => writeTrim(clip, source, target, everything))
      return true
    })
  } catch {
    await files.remove(tight)
    return false
  }
}
