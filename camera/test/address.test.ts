import { UserError } from '@homecam/protocol'
import { garbled, holds, outcomeOf, paddedAddresses } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { labelOf, parseAddress } from '../src/address'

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
  holds(property, 500)
})

test('an address needs no login, and may be typed in capitals', () => {
  const { url, logins } = parseAddress('RTSP://10.0.0.2:554/Live')
  expect([url.href, logins]).toEqual(['rtsp://10.0.0.2:554/Live', []])
})

test('leading zeros in an IP address do not make it octal', () => {
  holds(
    fc.property(paddedAddresses, fc.constantFrom('rtsp', 'http'), ({ plain, padded }, scheme) => {
      const { url, logins } = parseAddress(`${scheme}://admin:007@${padded}:8554/01.02.03.04`)
      expect(url.href).toBe(`${scheme}://${plain}:8554/01.02.03.04`)
      expect(logins).toEqual([{ user: 'admin', password: '007' }])
    })
  )
})

test.each([
  ['rtsp://admin:secret@192.168.1.9/live?user=ana@example.com', '192.168.1.9'],
  ['rtsp://admin:secret@cam.local:554/live?user=ana@example.com', 'cam.local'],
  ['rtsp://192.168.1.9:554/user=admin&password=p@ss.word', '192.168.1.9'],
  ['rtsp://ana@example.com:p@ss.word/1@192.168.1.9/live', '192.168.1.9'],
  ['rtsp://admin:MyPass=2027@192.168.1.9/live', '192.168.1.9'],
  ['rtsp://ana@example.com:q7/xPwd=@porch:554', 'porch'],
])('the host of %s is %s', (text, host) => {
  expect(parseAddress(text).url.hostname).toBe(host)
})

test.each(['192.168.1.9:554user=admin&password=', 'cam.local:554;pwd=', 'cam.local&token='])(
  'no host is found in the password after %s',
  (start) => expect(() => parseAddress(`rtsp://${start}p@ss.word`)).toThrow(UserError)
)

test('a garbled address has no login left in its URL, or gets a message without the password', () => {
  holds(
    fc.property(garbled('admin:secret@192.168.1.9:554/live', 'a:secret@[fd00::1]'), (rest) => {
      const { value, error } = outcomeOf(() => parseAddress(`rtsp://${rest}`))
      if (!error) return void expect(value.url.username + value.url.password).toBe('')
      expect(error).toBeInstanceOf(UserError)
      expect(error.message).not.toContain('secret')
    })
  )
})
