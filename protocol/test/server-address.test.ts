import { garbled, holds, paddedAddresses, typists } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { parseServerAddress } from '../src'

test.each([
  [' HTTP://192.168.1.10:8470/app/ \r\n', 'http://192.168.1.10:8470'],
  ['192.168.1.10:8470', 'http://192.168.1.10:8470'],
  ['10.0.0.2:443', 'http://10.0.0.2:443'],
  ['192.168.001.010:8470', 'http://192.168.1.10:8470'],
  ['localhost:8470', 'http://localhost:8470'],
  ['http://NAS.local', 'http://nas.local'],
  ['http://pi.home.arpa', 'http://pi.home.arpa'],
  ['http://[::1]:8470', 'http://[::1]:8470'],
  ['http://[fd00::5]', 'http://[fd00::5]'],
  ['Cameras.Example.com', 'https://cameras.example.com'],
  ['https://203.0.113.7:8443', 'https://203.0.113.7:8443'],
])('%j means %s', (typed, url) => {
  expect(parseServerAddress(typed)).toEqual({ url })
})

test.each([
  'http://example.com',
  'http://172.32.0.1',
  'http://100.64.0.1',
  'http://192.168.1.10.example.com',
  'http://local.example.com',
  'http://3405803783',
  'http://[2001:db8::1]',
  'http://[::ffff:203.0.113.7]',
])('%s is not at home, so it needs HTTPS', (typed) => {
  expect(parseServerAddress(typed)).toEqual({ problem: 'insecure' })
})

test.each([
  '',
  'my server',
  'ftp://nas',
  'http://',
  'http://192.168.1.1@example.com',
  'nas:99999',
  'http:/nas',
  'https//example.com',
])('%j is no address', (typed) =>
  expect(parseServerAddress(typed)).toEqual({ problem: 'malformed' })
)

test('an IP address means the same however it is typed, and is plain HTTP only at home', () => {
  const property = fc.property(paddedAddresses, typists, ({ plain, padded }, type) => {
    const isAtHome = /^(10|127|192\.168|169\.254|172\.(1[6-9]|2\d|3[01]))\./.test(plain)
    const url = `${isAtHome ? 'http' : 'https'}://${plain}:8470`
    for (const host of [plain, padded]) {
      expect(parseServerAddress(type(`${host}:8470/app`))).toEqual({ url })
    }
  })
  holds(property)
})

test('a garbled address names its problem, or gives an origin that means itself', () => {
  const texts = garbled(
    'http://192.168.1.10:8470',
    'cameras.example.com',
    'http://[fd00::5]',
    'nas'
  )
  const property = fc.property(texts, (text) => {
    const { url, problem } = parseServerAddress(text)
    if (url) expect(parseServerAddress(url)).toEqual({ url: new URL(url).origin })
    else expect(['malformed', 'insecure']).toContain(problem)
  })
  holds(property)
})
