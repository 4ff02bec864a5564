import { gcm } from '@noble/ciphers/aes'
import { systemDecrypter } from './system-cipher'

/** A browser withholds its own cipher from a page at a plain-HTTP address. */
export const decrypterFor: typeof systemDecrypter = async (key) =>
  isSecureContext ? systemDecrypter(key) : (nonce, chunk) => gcm(key, nonce).decrypt(chunk)
