import { deleteDiscardedClips } from '../clips/deletion'
import type { Context } from '../context'
import { deleteDiscardedThumbnails } from '../thumbnail-files'

export async function deleteDiscardedFiles(context: Context) {
  await deleteDiscardedThumbnails(context)
  await deleteDiscardedClips(context)
}

/** For after a deletion's commit, which stands also if the store is away: the deadlines try again. */
export function tidyUp(context: Context) {
  return deleteDiscardedFiles(context).catch((err: unknown) =>
    context.log.warn({ err }, 'Deleted files stay in the store for now')
  )
}
