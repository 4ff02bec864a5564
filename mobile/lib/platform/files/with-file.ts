import type { FileStore, OpenFile } from './types'

export async function withFile<Result>(
  files: FileStore,
  name: string,
  work: (file: OpenFile) => Promise<Result>
) {
  const file = await files.open(name)
  try {
    return await work(file)
  } finally {
    await file.close()
  }
}
