import { UserError, withoutLeadingZeros } from '@homecam/protocol'

export { parseUrlWithoutLogin } from '@homecam/protocol'

const HOST = String.raw`(\[[\da-f:.]+\]|[\w.-]+)`
const HOST_AND_PATH = new RegExp(String.raw`^${HOST}(:\d+)?([/?]|$)`, 'i')
const SURELY_A_HOST = new RegExp(String.raw`^(${HOST}(:\d+|/)|[\w-]+(\.[\w-]+)+([?]|$))`, 'i')
/** No password looks like this, so a later `@` belongs to the path. */
const HOST_BEYOND_DOUBT = /^(\d+(\.\d+){3}(:\d+)?\/|[\w-]+(\.[\w-]+)+(:\d+)?\/[\w/.-]*\?\w+=)/
/** From here on, an `@` is part of a password in the path or the query. */
const SECRET_PARAMETER = /(pass(word|wd)?|pwd|token)=.*/is
const STARTS_AS_LOGIN = /^([\w-]+:|[\w.@-]+:\D)/
const STARTS_AS_PATH = /^(~|\.\.?)?\/(?!\/)/
const MARKS_OF_ADDRESS = /:\/\/|:.*@|[/?&;].*=|^[\w.-]+:\d+\//s
const PLAIN_FILE_NAME = /^[\p{L}\p{N} _.()-]+\.\p{L}\w+$/u

export interface Login {
  user: string
  password: string
}

export interface Address {
  /** Without the user name and password. */
  url: URL
  /** What the typed login may mean, likeliest first: `%40` could be `@`, or just `%40`. */
  logins: Login[]
}

/** Reads `scheme://user:password@host/path`, where the password may hold any character. */
export function parseAddress(text: string): Address {
  const [, scheme, rest = ''] = /^([a-z]+):\/\/(.*)$/is.exec(text) ?? []
  const hostStart = findHost(rest)
  const address = `${scheme}://${withoutLeadingZeros(rest.slice(hostStart)).replaceAll('#', '%23')}`
  if (hostStart === undefined || !URL.canParse(address)) {
    throw new UserError(`A camera's address must look like ${scheme}://user:password@host/path`)
  }
  return { url: new URL(address), logins: hostStart ? loginsIn(rest.slice(0, hostStart - 1)) : [] }
}

/** Safe to log. Some makers put the password in the path. */
export function labelOf({ url }: Address) {
  return `${url.protocol}//${url.host}`
}

/** For a text that should name something else, such as a folder. */
export function looksLikeAddress(text: string) {
  return !STARTS_AS_PATH.test(text) && MARKS_OF_ADDRESS.test(text)
}

/** A text that names no file may be a mistyped address, with a secret in any part of it. */
export function isSurelyPath(text: string) {
  return STARTS_AS_PATH.test(text) ? !/[:@=?]/.test(text) : PLAIN_FILE_NAME.test(text)
}

export function hostnameOf(url: URL) {
  return url.hostname.replace(/^\[|\]$/g, '')
}

function findHost(rest: string) {
  const matching = (pattern: RegExp, starts: number[]) =>
    starts.filter((start) => pattern.test(rest.slice(start)))
  const possibleIn = (text: string) =>
    matching(HOST_AND_PATH, [0, ...[...text.matchAll(/@/g)].map(({ index }) => index + 1)])
  const possible = possibleIn(rest.replace(SECRET_PARAMETER, ''))
  // The login's own password may hold a `pass=`.
  if (possible.length === 0 && STARTS_AS_LOGIN.test(rest)) {
    return matching(SURELY_A_HOST, possibleIn(rest)).at(-1)
  }
  return (
    matching(HOST_BEYOND_DOUBT, possible)[0] ??
    matching(SURELY_A_HOST, possible).at(-1) ??
    possible.at(-1)
  )
}

function loginsIn(text: string): Login[] {
  const [user = '', ...parts] = text.split(':')
  const typed = { user, password: parts.join(':') }
  const decoded = { user: decode(typed.user), password: decode(typed.password) }
  return decoded.user === user && decoded.password === typed.password ? [typed] : [decoded, typed]
}

function decode(text: string) {
  try {
    return decodeURIComponent(text)
  } catch {
    return text
  }
}
