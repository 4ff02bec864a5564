import { newId } from '@/lib/base/new-id'
import { onAccountChange } from '@/lib/base/session'
import { files } from '@/lib/platform/files'

const FOLDER = 'playback/'

/** Every file that is only there to be played has a name that starts with one of these. */
export function newTemporaryId() {
  return FOLDER + newId()
}

async function removeTemporaryFiles() {
  for (const name of await files.list()) {
    if (name.startsWith(FOLDER)) await files.remove(name)
  }
}

/** Clears away what a killed app left, and what an account leaves. Returns what stops it. */
export function sweepPlaybackFiles() {
  const sweep = () => void removeTemporaryFiles().catch(console.warn)
  sweep()
  return onAccountChange(sweep)
}
