/** Where the hashes of owners' passwords are kept. */
export interface ProofStore {
  /** scrypt's N. */
  cost: number
  read(ownerId: string): string | undefined
  write(ownerId: string, text: string): void
}
