/** Names are made by the server from its own ids, never from a caller's text. */
export interface BlobStore {
  put(name: string, bytes: Buffer): Promise<void>
  get(name: string): Promise<Buffer | undefined>
  delete(name: string): Promise<void>
}
