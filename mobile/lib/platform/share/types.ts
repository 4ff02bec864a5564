export interface SharedFile {
  /** Its name in `files`. */
  fileName: string
  /** The last part of that, which the receiver sees. */
  name: string
  mimeType: 'image/jpeg' | 'video/mp4'
  createdAt: string
}

/** Hands over the file itself. Cancelling resolves like sharing does. */
export type ShareFile = (file: SharedFile) => Promise<void>

export interface PhotoLibrary {
  readonly destination: 'photos' | 'downloads'
  /** Asks the user if need be, and only for the right to add. */
  mayAdd(): Promise<boolean>
  add(file: SharedFile): Promise<void>
}
