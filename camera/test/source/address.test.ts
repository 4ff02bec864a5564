import fc from 'fast-check'
import { expect, test } from 'vitest'
import { labelOf, parseAddress } from '../../src/source/address'
import { authorizer } from '../../src/source/rtsp/authorization'

test('any password is read back, typed as it is or percent-encoded', () => {
  const hosts = fc.constantFrom('192.168.1.9', 'cam.local:8554', '[fd00::1]:554', 'porch')
  const passwords = fc.string({ unit: fc.constantFrom(...'ab1@#/%:?.& の') })
  const paths = fc.constantFrom('/live', '/cam?channel=1&subtype=0', '/a/b@c')
  const property = fc.property(hosts, passwords, paths, (host, password, path) => {
    for (const typed of [password, encodeURIComponent(password)]) {
      const address = parseAddress(`rtsp://admin:${typed}@${host}${path}`)
      expect(address.url.href).toBe(`rtsp://${host}${path}`)
      expect(address.logins).toContainEqual({ user: 'admin', password })
      expect(labelOf(address)).toBe(`rtsp://${host}`)
    }
  })
  fc.assert(property, { seed: 1, numRuns: 500 })
})

test('an address needs no login, and may be typed in capitals', () => {
  const { url, logins } = parseAddress('RTSP://10.0.0.2:554/Live')
  expect([url.href, logins]).toEqual(['rtsp://10.0.0.2:554/Live', []])
})

test('Basic is used only when Digest is not offered', () => {
  const login = { user: 'a', password: 'b' }
  const basic = 'Basic realm="cam"'
  expect(authorizer([basic], login)('PLAY', '/')).toBe('Basic YTpi')
  expect(
    authorizer([basic, 'Digest realm="cam", nonce="1", qop="auth"'], login)('PLAY', '/')
  ).toMatch(/^Digest .*qop=auth, nc=00000001/)
})
