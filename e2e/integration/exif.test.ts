import { execFileSync } from 'node:child_process'
import fc from 'fast-check'
import { afterEach, expect, test, vi } from 'vitest'
import { withExifDate } from '@/lib/gallery/exif'
import { buffers, holds } from '@test/properties'

const AT = Date.parse('2026-11-01T05:30:22.045Z')
const HOUR = 3_600_000
/** Little-endian, with one entry: turned a quarter clockwise. */
const TURNED = 'ffe10022 457869660000 49492a0008000000 0100 1201030001000000 06000000 00000000'

const run = (program: string, args: string, input?: Uint8Array) =>
  execFileSync(program, ['-v', 'error', ...args.split(' ')], { input })
const picture = run('ffmpeg', '-f lavfi -i testsrc2=s=64x48 -frames:v 1 -f mjpeg -')
const pixelsOf = (jpeg: Uint8Array) => run('ffmpeg', '-f jpeg_pipe -i - -f md5 -', jpeg).toString()

/** Older versions of ffprobe know the tags of the time zone only by number. */
function tagsOf(jpeg: Uint8Array) {
  const { frames } = JSON.parse(`${run('ffprobe', '-f jpeg_pipe -show_frames -of json -', jpeg)}`)
  const find = (name: RegExp) =>
    Object.entries<string>(frames[0].tags).find(([key]) => name.test(key))?.[1]
  const taken = [/DateTimeOriginal/, /SubSecTimeOriginal/i, /0x9011|OffsetTimeOriginal/].map(find)
  return {
    taken: taken.join(' '),
    turn: frames[0].side_data_list?.find((d) => d.rotation)?.rotation,
  }
}

afterEach(() => vi.unstubAllEnvs())

test.each([
  ['America/New_York', AT, '2026:11:01 01:30:22 045 -04:00'],
  ['America/New_York', AT + HOUR, '2026:11:01 01:30:22 045 -05:00'],
  ['Asia/Kathmandu', AT, '2026:11:01 11:15:22 045 +05:45'],
  ['UTC', AT, '2026:11:01 05:30:22 045 +00:00'],
])('in %s, a picture gains its date and zone and keeps its pixels', (zone, at, taken) => {
  vi.stubEnv('TZ', zone)
  const dated = withExifDate(picture, at)
  expect(tagsOf(dated)).toEqual({ taken })
  expect(pixelsOf(dated)).toBe(pixelsOf(picture))
})

test("the tags that the standard requires hold the picture's size", () => {
  const shown = run('ffprobe', '-f jpeg_pipe -show_frames -', withExifDate(picture, AT))
  for (const tag of ['PixelXDimension= *64', 'PixelYDimension= *48', 'XResolution= *72:1']) {
    expect(`${shown}`).toMatch(new RegExp(tag))
  }
})

test('a turned picture stays turned, and a second date replaces the first', () => {
  const segment = Buffer.from(TURNED.replaceAll(' ', ''), 'hex')
  const turned = Buffer.concat([picture.subarray(0, 2), segment, picture.subarray(2)])
  const dated = withExifDate(turned, AT)
  expect(tagsOf(dated).turn).toBe(-90)
  expect(withExifDate(withExifDate(turned, 0), AT)).toEqual(dated)
})

test('damaged EXIF throws nothing, and other bytes come back as they are', () => {
  holds(
    fc.property(buffers(60), (rest) => {
      const head = Buffer.from('ffd8ffe10040457869660000', 'hex')
      expect(withExifDate(Buffer.concat([head, rest]), AT).length).toBeGreaterThan(rest.length)
      const other = Buffer.concat([Buffer.of(0), rest])
      expect(withExifDate(other, AT)).toBe(other)
    })
  )
})
