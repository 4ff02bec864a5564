import { z } from 'zod'

/** A character of any script, less controls, blanks, invisible marks and half of a pair. */
const NON_ASCII = String.raw`[^\0-\xa0\xad\u1680\u2000-\u200f\u2028-\u202f\u205f-\u206f\u3000\ud800-\udfff\ufeff]|[\ud800-\udbff][\udc00-\udfff]`
/** Some mail servers decode what follows `=?`, and would deliver to another address. */
const WORD = `(?:[a-z0-9!#$%&'*+/?^_\`{|}~-]|=(?!\\?)|${NON_ASCII})+`
const LABEL = `(?:[a-z0-9]|${NON_ASCII})(?:[a-z0-9-]|${NON_ASCII})*`
const TOP_LABEL = `(?:[a-z]|${NON_ASCII})(?:[a-z0-9-]|${NON_ASCII})+`
const ADDRESS = new RegExp(`^${WORD}(?:\\.${WORD})*@(?:${LABEL}\\.)+${TOP_LABEL}$`)

/**
 * An address that needs no quoting in a mail's header. Its domain stays as it was typed, in
 * Unicode or punycode: a phone's `URL` cannot convert it, so the server does.
 */
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .normalize('NFC')
  .max(254)
  .pipe(z.email({ pattern: ADDRESS }))
