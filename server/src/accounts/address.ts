import { domainToASCII, domainToUnicode } from 'node:url'
import { emailSchema } from '@homecam/protocol'

/** An address in the one form that is stored, counted and mailed to: its domain in punycode. */
export const addressSchema = emailSchema.transform(toStored).pipe(emailSchema)

/** The stored address as its owner would write it. */
export function readableAddress(stored: string) {
  const [name, domain] = stored.split('@')
  const readable = `${name}@${domainToUnicode(domain!)}`
  return addressSchema.safeParse(readable).data === stored ? readable : stored
}

function toStored(address: string) {
  const [name, domain] = address.split('@')
  return /^[\w.-]+$/.test(domain!) ? address : `${name}@${domainToASCII(domain!)}`
}
