import { garbled, holds } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { encodePairingCode, parsePairingCode } from '../src/pairing-code'

const token = '0123456789abcdef'.repeat(2)
const server = 'http://192.168.1.10:8470'

test('any code is printable ASCII, and reads back the same', () => {
  const text = (minLength) =>
    fc.oneof(
      fc.string({ unit: 'binary', minLength }),
      fc.string({ minLength }),
      fc.constantFrom('"a;b:c\\の📲', 'Home ', '-a', 'a|b', '%7C', '\n')
    )
  const codes = fc.record(
    {
      server: fc.constantFrom(server, 'http://[fd00::1]:8470', 'https://cámaras.example'),
      token: fc.constant(token),
      wifi: fc.record({ name: text(1), password: text(0) }),
    },
    { requiredKeys: ['server', 'token'] }
  )
  const property = fc.property(codes, (code) => {
    expect(encodePairingCode(code)).toMatch(/^[!-~]+$/)
    expect(parsePairingCode(encodePairingCode(code))).toEqual({ code })
  })
  holds(property, 500)
})

test('a garbled code names its problem, or is a whole code', () => {
  const wifi = { name: 'Café', password: 'a|b' }
  const property = fc.property(garbled(encodePairingCode({ server, token, wifi })), (text) => {
    const { code, problem } = parsePairingCode(text)
    if (!code) return void expect(['foreign', 'version', 'damaged']).toContain(problem)
    expect(code.token).toHaveLength(token.length)
    expect(parsePairingCode(encodePairingCode(code))).toHaveProperty('code.server')
  })
  holds(property)
})

test('the format is fixed, and half an emoji does not break it', () => {
  const wifi = { name: 'My \ud83d', password: '' }
  expect(encodePairingCode({ server, token, wifi })).toBe(
    `HOMECAM|1|${server}|${token}|My%20%EF%BF%BD|`
  )
})

test.each([
  ['WIFI:S:Home;T:WPA;P:secret;;', 'foreign'],
  ['HOMECAM|2|anything', 'version'],
  [`HOMECAM|1|${server}|short`, 'damaged'],
  [`HOMECAM|1|${server}|${token}|Home`, 'damaged'],
  [`HOMECAM|1|${server}|${token}|%E3|password`, 'damaged'],
])('%s is %s', (text, problem) => {
  expect(parsePairingCode(text)).toEqual({ problem })
})
