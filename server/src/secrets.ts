import { createHash } from 'node:crypto'

/** How a random secret is stored. Passwords, which can be guessed, go through argon2 instead. */
export function digest(secret: string) {
  return createHash('sha256').update(secret).digest('hex')
}
