import { Directory, File, FileMode, Paths } from 'expo-file-system'
import type { FileStore, OpenFile } from './types'

const ZEROS_AT_ONCE = 1024 * 1024

export const files: FileStore = {
  async open(name) {
    const file = new File(root(), name)
    if (!file.exists) file.create({ intermediates: true })
    return openFile(file)
  },

  async remove(name) {
    const file = new File(root(), name)
    if (!file.exists) return
    file.delete()
    const folder = file.parentDirectory
    if (name.includes('/') && folder.list().length === 0) folder.delete()
  },

  async list() {
    return root().exists ? namesIn(root()) : []
  },

  async freeBytes() {
    return Paths.availableDiskSpace
  },

  async areKept() {
    return true
  },

  async locate(name) {
    const file = new File(root(), name)
    if (!file.exists) throw new Error(`No stored file is named ${name}`)
    return { uri: file.uri, release() {} }
  },
}

function root() {
  return new Directory(Paths.document, 'captures')
}

function namesIn(folder: Directory): string[] {
  return folder.list().flatMap((entry) => {
    if (entry instanceof File) return entry.name
    return namesIn(entry).map((name) => `${entry.name}/${name}`)
  })
}

function openFile(file: File): OpenFile {
  const handle = file.open(FileMode.ReadWrite)

  function size() {
    const bytes = handle.size
    if (bytes === null) throw new Error('The file is closed')
    return bytes
  }

  function writeAt(offset: number, bytes: Uint8Array) {
    handle.offset = offset
    handle.writeBytes(bytes)
  }

  return {
    size: async () => size(),
    async read(offset, length) {
      handle.offset = offset
      return handle.readBytes(length)
    },
    async write(offset, bytes) {
      // Zeros that are written take their room now, so that filling the gap later needs none.
      for (let end = size(); end < offset; end += ZEROS_AT_ONCE) {
        writeAt(end, new Uint8Array(Math.min(ZEROS_AT_ONCE, offset - end)))
      }
      writeAt(offset, bytes)
    },
    async close() {
      handle.close()
    },
  }
}

export type { OpenFile } from './types'
