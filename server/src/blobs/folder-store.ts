import { rm } from 'node:fs/promises'
import { join } from 'node:path'
import { readFileIfPresent, writePrivateFile } from '../private-file'
import type { BlobStore } from './blob-store'

export function folderStore(dir: string): BlobStore {
  return {
    put: (name, bytes) => writePrivateFile(join(dir, name), bytes),
    get: (name) => readFileIfPresent(join(dir, name)),
    delete: (name) => rm(join(dir, name), { force: true }),
  }
}
