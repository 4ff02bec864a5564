import { getRandomBytes } from 'expo-crypto'

/** Shaped like a UUID. A browser has no `randomUUID` at a plain-HTTP address. */
export function newId() {
  const digits = Array.from(getRandomBytes(16), (byte) => byte.toString(16).padStart(2, '0'))
  return digits.join('').replace(/^(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-')
}
