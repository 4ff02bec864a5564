import { diskOf, TooLittleRoom } from '@homecam/protocol/disk'
import type { BlobStore } from './blob-store'
import type { ClipFiles } from './clip-files'

/** What clips leave free. With under half of it, no clip or picture is stored at all. */
const KEPT_FREE = { share: 0.1, maxBytes: 1_000_000_000 }

interface Files {
  clipFiles: ClipFiles
  blobs: BlobStore
}

/** Keeps clips and pictures off the last of the disk, which the database needs. */
export function leavingRoom(dir: string, { clipFiles, blobs }: Files): Files {
  async function measure() {
    const { freeBytes, sizeBytes } = await diskOf(dir)
    return { freeBytes, wanted: Math.min(sizeBytes * KEPT_FREE.share, KEPT_FREE.maxBytes) }
  }

  async function requireRoom() {
    const { freeBytes, wanted } = await measure()
    if (freeBytes >= wanted / 2) return
    throw new TooLittleRoom(`${dir} has under ${Math.ceil(wanted / 2e6)} MB free`)
  }

  return {
    blobs: { ...blobs, put: (name, bytes) => requireRoom().then(() => blobs.put(name, bytes)) },
    clipFiles: {
      ...clipFiles,
      write: (id, bytes) => requireRoom().then(() => clipFiles.write(id, bytes)),
      lackingBytes: () => measure().then(({ freeBytes, wanted }) => wanted - freeBytes),
    },
  }
}
