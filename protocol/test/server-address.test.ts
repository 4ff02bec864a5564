import { expect, test } from 'vitest'
import { parseServerAddress } from '../src'

test.each([
  [' HTTP://192.168.1.10:8470/app/ \r\n', 'http://192.168.1.10:8470'],
  ['192.168.1.10:8470', 'http://192.168.1.10:8470'],
  ['10.0.0.2:443', 'http://10.0.0.2:443'],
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

test.each(['', 'my server', 'ftp://nas', 'http://', 'http://192.168.1.1@example.com', 'nas:99999'])(
  '%j is no address',
  (typed) => expect(parseServerAddress(typed)).toEqual({ problem: 'malformed' })
)
