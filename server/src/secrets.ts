import { createHash, createHmac } from 'node:crypto'

/** How a random secret is stored. Passwords, which can be guessed, go through argon2 instead. */
export function digest(secret: string) {
  return createHash('sha256').update(secret).digest('hex')
}

/** Without the key, a copy of the database is no help in guessing even a short secret. */
export function keyedDigest(key: Buffer, ...parts: string[]) {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url')
}
