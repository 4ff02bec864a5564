import { Directory, File, FileMode, Paths } from 'expo-file-system'
import type { FileStore, OpenFile } from './types'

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
  return {
    async size() {
      if (handle.size === null) throw new Error('The file is closed')
      return handle.size
    },
    async read(offset, length) {
      handle.offset = offset
      return handle.readBytes(length)
    },
    async write(offset, bytes) {
      handle.offset = offset
      handle.writeBytes(bytes)
    },
    async close() {
      handle.close()
    },
  }
}
