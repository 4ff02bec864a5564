import { join } from 'node:path'
import { deleteFile, readFileIfPresent, writePrivateFile } from '../private-file'
import type { BlobStore } from './blob-store'

export function folderStore(dir: string): BlobStore {
  return {
    put: (name, bytes) => writePrivateFile(join(dir, name), bytes),
    get: (name) => readFileIfPresent(join(dir, name)),
    delete: (name) => deleteFile(join(dir, name)),
  }
}
