import { createHash, randomBytes } from 'node:crypto'
import type { Login } from '../../address'

/** A scheme's name, or a field with its value. */
const TOKEN = /([\w-]+)(?:\s*=\s*(?:"((?:\\.|[^"\\])*)"?|([^,\s]*)))?/g
const KNOWN_ALGORITHM = /^(md5|sha-256)(-sess)?$/i

export type Authorize = (method: string, uri: string) => string

/** Its values are as they were sent, with their backslashes. */
type Challenge = Partial<Record<string, string>>

/** Answers a server's challenges (RFC 7616 and 7617). Digest goes first: it hides the password. */
export function authorizer(headers: string[], { user, password }: Login): Authorize {
  const digests = headers.flatMap(digestChallenges)
  const digest =
    digests.find(({ algorithm = 'md5' }) => KNOWN_ALGORITHM.test(algorithm)) ?? digests[0]
  if (!digest) return () => `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`

  const { realm = '', nonce = '', opaque, algorithm = '', qop } = digest
  const hash = (...parts: string[]) =>
    createHash(/sha-256/i.test(algorithm) ? 'sha256' : 'md5')
      .update(parts.join(':'))
      .digest('hex')
  const cnonce = randomBytes(8).toString('hex')
  const loginHash = hash(user, unescaped(realm), password)
  const secret = /-sess$/i.test(algorithm) ? hash(loginHash, unescaped(nonce), cnonce) : loginHash
  let uses = 0

  return (method, uri) => {
    const count = (++uses).toString(16).padStart(8, '0')
    const protection = qop ? [count, cnonce, 'auth'] : []
    const response = hash(secret, unescaped(nonce), ...protection, hash(method, uri))
    const username = user.replace(/["\\]/g, '\\$&').replace(/[\r\n]/g, '')
    const fields = [
      `username="${username}", realm="${realm}", nonce="${nonce}", uri="${uri}"`,
      `response="${response}"`,
      opaque !== undefined && `opaque="${opaque}"`,
      algorithm && `algorithm=${algorithm}`,
      qop && `qop=auth, nc=${count}, cnonce="${cnonce}"`,
    ]
    return `Digest ${fields.filter(Boolean).join(', ')}`
  }
}

/** One header may hold several challenges. */
function digestChallenges(header: string) {
  const digests: Challenge[] = []
  for (const [, word, quoted, plain] of header.matchAll(TOKEN)) {
    const name = word!.toLowerCase()
    const value = quoted ?? plain
    if (name === 'digest' && value === undefined) digests.push({})
    else if (digests.length > 0) digests.at(-1)![name] ??= value
  }
  return digests
}

function unescaped(value: string) {
  return value.replace(/\\(["\\])/g, '$1')
}
