import { looksLikeAddress } from '@homecam/camera/address'
import { UserError } from '@homecam/camera/user-error'
import type { Command } from 'commander'

/** Such values may hold any character, and are never printed whole. */
const TAKES_SECRETS = /<(source|url|token|password|secret|name|id)>/
const REFUSED_VALUE =
  / (?:argument|value) '.*'(?= from env '\w+' is invalid\.|(?<! from env '\w+') is invalid\.)/s
const UNKNOWN_WORD = /(?<=^error: unknown (?:option|command) ').*(?=')/s
/** A long option up to its value, a short one, or a word that stands alone. */
const HARMLESS_START = /^(--[a-z\d-]*|-[a-z]|[a-z-]+$)?/i

/** Commander quotes what it refuses, which may be a password or an address with one. */
export function withoutTypedValues(message: string) {
  return message.replace(REFUSED_VALUE, '').replace(UNKNOWN_WORD, (typed) => {
    const [start] = HARMLESS_START.exec(typed)!
    return start === typed ? typed : `${start}…`
  })
}

/** An address in the place of a folder or a host would be named in messages, and on the disk. */
export function refuseMisplacedAddresses(command: Command) {
  const values = command.optsWithGlobals()
  const given = command.options
    .filter(({ flags }) => !TAKES_SECRETS.test(flags))
    .map((each) => ({ place: each.flags, value: values[each.attributeName()] as unknown }))
  for (const { place, value } of [...given, { place: command.name(), value: command.args }]) {
    const texts = [value].flat().map((text) =>
      String(text)
        .trim()
        .replace(/^(file|alsa):/i, '')
    )
    if (texts.some(looksLikeAddress)) {
      throw new UserError(`"${place}" was given what looks like a camera's or a server's URL.`)
    }
  }
}
