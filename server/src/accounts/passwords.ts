import { hash, verify } from '@node-rs/argon2'
import pLimit from 'p-limit'
import { MAX_PASSWORD_CHECKS_AT_ONCE } from '../limits'

const inTurn = pLimit(MAX_PASSWORD_CHECKS_AT_ONCE)

export function hashPassword(password: string) {
  return inTurn(() => hash(canonical(password)))
}

export function isPasswordOf(user: { passwordHash: string }, password: string) {
  return inTurn(() => verify(user.passwordHash, canonical(password)))
}

/** Keyboards differ in how they encode an accented letter. */
function canonical(password: string) {
  return password.normalize('NFKC')
}
