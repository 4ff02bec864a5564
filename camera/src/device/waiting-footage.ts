import { readdir, rename, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { makeFolder, syncFolder } from '@homecam/protocol/disk'

/** In the data folder: the footage that waits for a phone or the server of the present owner. */
export const WAITING_FOLDERS = { captures: 'captures', cloud: 'cloud', events: 'events' }
/** Holds the same folders for each earlier owner, where no service reads them. */
const EARLIER_OWNERS = 'earlier-owners'

/** Each of these needs the services closed, resolves to a count of files, and may be repeated. */
export function setAside(dataDir: string, ownerId = 'unknown') {
  return moveWaiting(dataDir, join(dataDir, EARLIER_OWNERS, ownerId))
}

export async function restore(dataDir: string, ownerId: string) {
  const kept = join(dataDir, EARLIER_OWNERS, ownerId)
  const moved = await moveWaiting(kept, dataDir)
  await rm(kept, { recursive: true, force: true })
  return moved
}

export async function eraseWaiting(dataDir: string) {
  let erased = 0
  for (const folder of Object.values(WAITING_FOLDERS)) {
    erased += (await namesIn(join(dataDir, folder))).length
    await rm(join(dataDir, folder), { recursive: true, force: true })
  }
  await syncFolder(dataDir)
  return erased
}

export function earlierOwners(dataDir: string) {
  return namesIn(join(dataDir, EARLIER_OWNERS))
}

/** Every file is named by a random id, so none replaces another. */
async function moveWaiting(from: string, to: string) {
  let moved = 0
  for (const folder of Object.values(WAITING_FOLDERS)) {
    const [source, target] = [join(from, folder), join(to, folder)]
    const names = await namesIn(source)
    if (names.length === 0) continue
    await makeFolder(target)
    for (const name of names) await rename(join(source, name), join(target, name))
    await syncFolder(target)
    await syncFolder(source)
    moved += names.length
  }
  return moved
}

function namesIn(dir: string) {
  return readdir(dir).catch((error: NodeJS.ErrnoException) => {
    if (error.code !== 'ENOENT') throw error
    return []
  })
}
