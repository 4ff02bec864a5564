import { domainToASCII, domainToUnicode } from 'node:url'
import { emailSchema } from '@homecam/protocol'
import { z } from 'zod'
import { parseInput } from '../base/errors'

/** An address in the one form that is stored, counted and mailed to: its domain in punycode. */
export const addressSchema = emailSchema.transform(toStored).pipe(emailSchema)
const formSchema = z.object({ email: addressSchema })

export function withStoredAddress<Form extends { email: string }>(form: Form): Form {
  return { ...form, ...parseInput(formSchema, form) }
}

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
