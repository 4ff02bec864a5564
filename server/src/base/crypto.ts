import { createCipheriv, createDecipheriv, createHash, createHmac, randomBytes } from 'node:crypto'

const CIPHER = 'aes-256-gcm'
const NONCE_BYTES = 12
const TAG_BYTES = 16

/** How a random secret is stored. Passwords, which can be guessed, go through argon2 instead. */
export function digest(secret: string) {
  return createHash('sha256').update(secret).digest('hex')
}

/** Without the key, a copy of the database is no help in guessing even a short secret. */
export function keyedDigest(key: Buffer, ...parts: string[]) {
  return createHmac('sha256', key).update(JSON.stringify(parts)).digest('base64url')
}

/** Gives nonce, ciphertext and tag. The name is authenticated, so two cannot be swapped. */
export function seal(key: Buffer, bytes: Buffer, name: string) {
  const nonce = randomBytes(NONCE_BYTES)
  const cipher = createCipheriv(CIPHER, key, nonce).setAAD(Buffer.from(name))
  return Buffer.concat([nonce, cipher.update(bytes), cipher.final(), cipher.getAuthTag()])
}

export function unseal(key: Buffer, sealed: Buffer, name = '') {
  const decipher = createDecipheriv(CIPHER, key, sealed.subarray(0, NONCE_BYTES))
  decipher.setAAD(Buffer.from(name)).setAuthTag(sealed.subarray(-TAG_BYTES))
  const bytes = decipher.update(sealed.subarray(NONCE_BYTES, -TAG_BYTES))
  return Buffer.concat([bytes, decipher.final()])
}
