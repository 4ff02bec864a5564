/** A file with random access. Operations on one file take effect in the order of the calls. */
export interface OpenFile {
  size(): Promise<number>
  /** Shorter than `length` at the end of the file. */
  read(offset: number, length: number): Promise<Uint8Array>
  /** Once it resolves, the bytes survive a killed app. A gap before `offset` reads as zeros. */
  write(offset: number, bytes: Uint8Array): Promise<void>
  close(): Promise<void>
}

/** The app's private folder. Only names are stored, since an update can move the folder. */
export interface FileStore {
  /** Creates the file if it is missing. */
  open(name: string): Promise<OpenFile>
  /** Does nothing if it is missing. */
  remove(name: string): Promise<void>
  list(): Promise<string[]>
  freeBytes(): Promise<number>
  /** False where the system may erase the files by itself. */
  areKept(): Promise<boolean>
  /** An address for a player or an image, valid until it is released. */
  locate(name: string, mimeType: string): Promise<{ uri: string; release(): void }>
}
