import { garbled, holds, typists } from '@test/properties'
import fc from 'fast-check'
import { expect, test } from 'vitest'
import { z } from 'zod'
import * as protocol from '../src'

const { alertQuerySchema, clipQuerySchema, codeSchema, parseMessage } = protocol
const SCHEMAS = Object.values(protocol).filter((each) => each instanceof z.ZodType)

test('every schema answers any text with a value or with one line', () => {
  const messages = garbled(
    '{"type":"offer","sdp":"v=0","email":true}',
    '{"email":"a@example.com","password":"correct horse","timeZone":"Europe/Madrid"}',
    '{"from":"2026-01-01T00:00:00Z","a\\nb":1}'
  )
  holds(
    fc.property(fc.oneof(messages, fc.json({ maxDepth: 2 })), (text) => {
      for (const schema of SCHEMAS) {
        const result = parseMessage(schema, text)
        if (!('data' in result)) expect(result.problem).toMatch(/^[^\r\n]+$/)
      }
    }),
    30
  )
})

test('a code is the same in any case, and with spaces or dashes between its parts', () => {
  const parts = fc.array(fc.stringMatching(/^[0-9a-f]{1,4}$/), { minLength: 1 })
  holds(
    fc.property(parts, fc.constantFrom('', ' ', '-', ' – '), typists, (groups, between, type) => {
      expect(codeSchema.parse(type(groups.join(between)))).toBe(groups.join(''))
    })
  )
})

test.each([
  ['alerts', alertQuerySchema],
  ['clips', clipQuerySchema],
])('times in a query for %s sort as text just as they do in time', (_, schema) => {
  const [min, max] = [new Date('0000-01-01T00:00:00Z'), new Date('9999-12-31T23:59:59Z')]
  const dates = fc.oneof(fc.date({ min, max, noInvalidDate: true }), fc.constantFrom(min, max))
  const zones = fc.constantFrom('Z', '+14:00', '+05:45', '-05:00')
  const stored = '2026-05-01T10:00:00.000Z'
  holds(
    fc.property(dates, zones, (date, zone) => {
      const to = date.toISOString().replace('Z', zone)
      expect(stored < schema.parse({ to }).to).toBe(Date.parse(stored) < Date.parse(to))
    })
  )
  expect(schema.parse({ to: '9999-12-31T23:59:59-05:00' }).to).toBe('9999-12-31T23:59:59.999Z')
})
