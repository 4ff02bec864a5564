/** Holds the sign-in as one text, which is empty when signed out. */
export interface Vault {
  read(): string
  write(text: string): void
  /** Another tab of the browser wrote to it. */
  onOutsideChange(listener: () => void): void
}

/** Where the hashes of owners' passwords are kept. */
export interface ProofStore {
  /** scrypt's N. */
  cost: number
  read(ownerId: string): string | undefined
  write(ownerId: string, text: string): void
}
