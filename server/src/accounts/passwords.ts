import { hash, verify } from '@node-rs/argon2'

export function hashPassword(password: string) {
  return hash(canonical(password))
}

export function isPasswordOf(user: { passwordHash: string }, password: string) {
  return verify(user.passwordHash, canonical(password))
}

/** Keyboards differ in how they encode an accented letter. */
function canonical(password: string) {
  return password.normalize('NFKC')
}
