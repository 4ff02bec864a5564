import { createHash } from 'node:crypto'
import { casings, garbled, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { authorizer } from '../../src/source/rtsp/authorization'

const LOGIN = { user: 'a', password: 'b' }
const BASIC = 'Basic realm="cam"'
const URI = 'rtsp://cam/live'

const quoted = (text: string) => `"${text.replace(/["\\]/g, '\\$&')}"`
const texts = fc.oneof(fc.string(), fc.constantFrom('a, nonce=1', 'say "qop=auth"', 'cámara'))

/** What a server works out by RFC 7616, 3.4. */
function rightResponse({ realm, nonce, algorithm = 'MD5', qop }, { user, password }, cnonce) {
  const hash = (text: string) =>
    createHash(algorithm.startsWith('MD5') ? 'md5' : 'sha256')
      .update(text)
      .digest('hex')
  let secret = hash(`${user}:${realm}:${password}`)
  if (algorithm.endsWith('-sess')) secret = hash(`${secret}:${nonce}:${cnonce}`)
  const counted = qop ? `00000001:${cnonce}:auth:` : ''
  return hash(`${secret}:${nonce}:${counted}${hash(`PLAY:${URI}`)}`)
}

test('a challenge gets the response that its server expects, however it is laid out', () => {
  const challenges = fc
    .record({
      realm: texts,
      nonce: texts,
      algorithm: fc.constantFrom(undefined, 'MD5', 'SHA-256', 'MD5-sess', 'SHA-256-sess'),
      qop: fc.constantFrom(undefined, 'auth', 'auth-int, auth'),
    })
    .filter(({ algorithm, qop }) => Boolean(qop) || !algorithm?.endsWith('-sess'))
  const layouts = fc.record({
    recase: casings,
    equals: fc.constantFrom('=', ' = '),
    comma: fc.constantFrom(',', ', '),
    others: fc.constantFrom([], [BASIC], ['Digest realm="x", nonce="y", algorithm=SHA-512-256']),
    oneHeader: fc.boolean(),
  })
  const logins = fc.record({ user: texts, password: texts })
  holds(
    fc.property(challenges, layouts, logins, (challenge, layout, login) => {
      const { recase, equals, comma, others, oneHeader } = layout
      const fields = Object.entries(challenge)
        .filter(([, value]) => value !== undefined)
        .map(([name, value]) => recase(name) + equals + quoted(value))
      const headers = [...others, `${recase('Digest')} ${fields.join(comma)}`]
      const answer = authorizer(oneHeader ? [headers.join(comma)] : headers, login)('PLAY', URI)
      const cnonce = /cnonce="(\w+)"$/.exec(answer)?.[1]
      expect(answer).toContain(`response="${rightResponse(challenge, login, cnonce)}"`)
      expect(answer).toContain(`realm=${quoted(challenge.realm)}, nonce=${quoted(challenge.nonce)}`)
    })
  )
})

test('no challenge or user name adds a line to the request', () => {
  const challenges = garbled('Digest realm="cam", nonce="1", opaque="2", algorithm=MD5, qop=auth')
  holds(
    fc.property(challenges, garbled('admin'), (challenge, user) => {
      const headers = challenge.split(/[\r\n]/)
      expect(authorizer(headers, { ...LOGIN, user })('PLAY', URI)).not.toMatch(/[\r\n]/)
    })
  )
})

test('Basic is used only when Digest is not offered, in its own header or the same one', () => {
  const digest = 'Digest realm="cam", nonce="1", qop="auth"'
  expect(authorizer([BASIC], LOGIN)('PLAY', URI)).toBe('Basic YTpi')
  for (const headers of [[BASIC, digest], [`${BASIC}, ${digest}`]]) {
    expect(authorizer(headers, LOGIN)('PLAY', URI)).toMatch(/^Digest .*qop=auth, nc=00000001/)
  }
})
