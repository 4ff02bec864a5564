import { createHash, randomBytes } from 'node:crypto'
import type { Login } from '../address'

export type Authorize = (method: string, uri: string) => string

/** Answers a server's challenges (RFC 7616 and 7617). Digest goes first: it hides the password. */
export function authorizer(challenges: string[], { user, password }: Login): Authorize {
  const digest = challenges.find((challenge) => /^digest/i.test(challenge))
  if (!digest) return () => `Basic ${Buffer.from(`${user}:${password}`).toString('base64')}`

  const field = (name: string) => {
    const match = new RegExp(`\\b${name}=(?:"([^"]*)"|([^,\\s]*))`, 'i').exec(digest)
    return match?.[1] ?? match?.[2]
  }
  const [realm = '', nonce = '', opaque, algorithm, qop] = 'realm nonce opaque algorithm qop'
    .split(' ')
    .map(field)
  const hash = (...parts: string[]) =>
    createHash(/sha-256/i.test(algorithm ?? '') ? 'sha256' : 'md5')
      .update(parts.join(':'))
      .digest('hex')
  let uses = 0

  return (method, uri) => {
    const count = (++uses).toString(16).padStart(8, '0')
    const cnonce = randomBytes(8).toString('hex')
    const protection = qop ? [count, cnonce, 'auth'] : []
    const response = hash(hash(user, realm, password), nonce, ...protection, hash(method, uri))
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
