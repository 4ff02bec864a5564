import { endsSoon } from '../base/concurrency'
import type { Context } from '../context'
import { deleteDiscardedThumbnails } from '../devices/thumbnails'
import { deleteDiscardedClips } from './deletion'

export async function deleteDiscardedFiles(context: Context) {
  await deleteDiscardedThumbnails(context)
  await deleteDiscardedClips(context)
}

/** For after a deletion's commit, which stands also if the store is away: the deadlines try again. */
export async function tidyUp(context: Context) {
  const warn = (err: unknown) => context.log.warn({ err }, 'Deleted files stay stored for now')
  await endsSoon(deleteDiscardedFiles(context).catch(warn))
}
