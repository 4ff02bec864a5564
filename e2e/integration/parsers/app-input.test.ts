import { encodeRecord, joinBytes } from '@homecam/protocol'
import { buffers, cutters, damaged, garbled, holds, typists } from '@test/properties'
import fc from 'fast-check'
import { expect, test, vi } from 'vitest'
import { languageTag } from '@/lib/base/i18n/language-tag'
import { typedTimeSchema } from '@/lib/devices/settings/typed-time'
import { readableName } from '@/lib/gallery/media'
import { cut, overwrite } from '@/lib/platform/files/pieces'
import { FootageError, recordsOf } from '@/lib/playback/footage'

const phone = vi.hoisted(() => ({ getLocales: vi.fn() }))
vi.mock('expo-localization', () => phone)

test('a time means the same however a clock in English or Spanish writes it', () => {
  const locales = fc.constantFrom('en-US', 'en-GB', 'en-CA', 'en-DK', 'es-ES', 'es-MX', 'es-CO')
  holds(
    fc.property(fc.nat(24 * 60 - 1), locales, typists, (minute, locale, type) => {
      const date = new Date(minute * 60_000)
      const shown = date.toLocaleTimeString(locale, { timeStyle: 'short', timeZone: 'UTC' })
      expect(typedTimeSchema.parse(type(shown))).toBe(date.toISOString().slice(11, 16))
    })
  )
})

test('a garbled time is a time of day that reads back as itself, or gets a message', () => {
  holds(
    fc.property(garbled('9', '18h30', '6:30 p.m.', '24:00'), (text) => {
      const { data, error } = typedTimeSchema.safeParse(text)
      if (error) expect(error.issues[0].message).toBe('Give a time from 00:00 to 23:59')
      else expect(typedTimeSchema.parse(data)).toBe(data)
    })
  )
})

test("any device's name gives a file name that every system takes", () => {
  const names = fc.oneof(
    garbled('Front door', 'CON.txt', '../..', '<b>x</b>', '📲'.repeat(70)),
    fc.string({ unit: 'binary', maxLength: 99 })
  )
  holds(
    fc.property(names, (deviceName) => {
      const name = readableName({ kind: 'clip', deviceName, createdAt: 0 })
      expect(name).toMatch(/\d\d\.\d\d\.\d\d\.mp4$/)
      expect(name).not.toMatch(/^[-. ]|[\p{Cc}\p{Cs}\u202e/\\<>:"|?*%#]|\.\.|^(con|nul)\./iu)
      expect(Buffer.byteLength(name)).toBeLessThanOrEqual(255)
    })
  )
})

test('any profile and phone give a tag of a language that the app has', () => {
  const languages = garbled('en', 'es', 'ca')
  const locales = fc.record({
    languageCode: fc.option(languages),
    regionCode: fc.constantFrom(null, '', 'US', '419'),
  })
  holds(
    fc.property(languages, fc.array(locales, { minLength: 1 }), (profile, list) => {
      phone.getLocales.mockReturnValue(list)
      expect(['en', 'es']).toContain(new Intl.Locale(languageTag(profile)).language)
    })
  )
})

test("a browser's block agrees with a plain array through overwrites and gaps", () =>
  holds(
    fc.asyncProperty(
      fc.array(fc.tuple(fc.nat(99), buffers(40, 1))),
      fc.nat(99),
      async (writes, from) => {
        const model = []
        let pieces = []
        for (const [index, [offset, bytes]] of writes.entries()) {
          bytes.forEach((byte, at) => (model[offset + at] = byte))
          pieces = overwrite(index % 3 ? pieces : [new Blob(pieces)], offset, new Uint8Array(bytes))
        }
        const read = await new Blob(cut(pieces, from, from + 50)).arrayBuffer()
        expect(new Uint8Array(read)).toEqual(Uint8Array.from(model.slice(from, from + 50)))
      }
    ),
    50
  ))

const reelOf = (times: number[]) =>
  joinBytes(
    [0, ...times].map((at, index) => encodeRecord({ kind: index ? 'frame' : 'clip', at: 7 + at }))
  )

async function timesIn(reel: Uint8Array[], start = 0) {
  const times = []
  for await (const { at } of recordsOf({ start, reel }, new AbortController().signal))
    times.push(at)
  return times
}

test("a piece's times count on from its start, however it is cut up", () =>
  holds(
    fc.asyncProperty(fc.array(fc.nat()), fc.nat(), cutters, async (times, start, cutUp) => {
      const expected = [0, ...times].map((at) => start + at)
      expect(await timesIn(cutUp(reelOf(times)), start)).toEqual(expected)
    })
  ))

test('a damaged piece reads the same whole as cut up, or is said to be damaged', () =>
  holds(
    fc.asyncProperty(damaged(fc.array(fc.nat()).map(reelOf)), cutters, async (reel, cutUp) => {
      const [whole, inPieces] = await Promise.allSettled([timesIn([reel]), timesIn(cutUp(reel))])
      expect(inPieces).toEqual(whole)
      if (whole.reason) expect(whole.reason).toEqual(new FootageError('damaged'))
    })
  ))
