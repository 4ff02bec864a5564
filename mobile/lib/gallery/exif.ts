import { joinBytes } from '@homecam/protocol'
import { format } from 'date-fns/format'

const [START_OF_IMAGE, APP0, APP1, LAST_APP, COMMENT] = [0xffd8, 0xffe0, 0xffe1, 0xffef, 0xfffe]
const EXIF_MARK = 'Exif\0\0'
/** Big-endian, with the first directory right after these bytes. */
const TIFF_HEAD = Uint8Array.of(0x4d, 0x4d, 0, 42, 0, 0, 0, 8)
const LITTLE_ENDIAN = 0x4949
const ENTRY_BYTES = 12
const TYPES = { text: 2, short: 3, long: 4, opaque: 7 }
const TAGS = {
  orientation: 0x0112,
  modified: 0x0132,
  exifDirectory: 0x8769,
  version: 0x9000,
  taken: 0x9003,
  digitised: 0x9004,
  modifiedZone: 0x9010,
  takenZone: 0x9011,
  digitisedZone: 0x9012,
  takenFraction: 0x9291,
}

/** A directory's entries go in the order of their tags. */
type Entry = [tag: number, type: number, count: number, value: Uint8Array]

/**
 * Dates a JPEG in the phone's time zone. Of any EXIF that it had, only the orientation stays.
 * Bytes that are no JPEG come back as they are.
 */
export function withExifDate(jpeg: Uint8Array, at: number): Uint8Array {
  const view = viewOf(jpeg)
  if (jpeg.length < 2 || view.getUint16(0) !== START_OF_IMAGE) return jpeg
  const [before, after]: [Uint8Array[], Uint8Array[]] = [[jpeg.subarray(0, 2)], []]
  let orientation: number | undefined
  let offset = 2
  while (offset + 4 <= jpeg.length) {
    const marker = view.getUint16(offset)
    if ((marker < APP0 || marker > LAST_APP) && marker !== COMMENT) break
    const segment = jpeg.subarray(offset, offset + 2 + view.getUint16(offset + 2))
    const isExif = marker === APP1 && String.fromCharCode(...segment.subarray(4, 10)) === EXIF_MARK
    if (isExif) orientation ??= orientationIn(viewOf(segment.subarray(10)))
    else (marker === APP0 ? before : after).push(segment)
    offset += segment.length
  }
  return joinBytes([...before, exifSegment(at, orientation), ...after, jpeg.subarray(offset)])
}

function orientationIn(tiff: DataView) {
  if (tiff.byteLength < TIFF_HEAD.length) return undefined
  const little = tiff.getUint16(0) === LITTLE_ENDIAN
  const first = tiff.getUint32(4, little) + 2
  if (first > tiff.byteLength) return undefined
  const end = Math.min(first + tiff.getUint16(first - 2, little) * ENTRY_BYTES, tiff.byteLength)
  for (let entry = first; entry + ENTRY_BYTES <= end; entry += ENTRY_BYTES) {
    if (tiff.getUint16(entry, little) === TAGS.orientation) return tiff.getUint16(entry + 8, little)
  }
  return undefined
}

function exifSegment(at: number, orientation = 1) {
  const [time, zone] = [format(at, 'yyyy:MM:dd HH:mm:ss'), format(at, 'xxx')]
  const mainDirectory = (exifOffset: number) =>
    directory(TIFF_HEAD.length, [
      [TAGS.orientation, TYPES.short, 1, short(orientation)],
      text(TAGS.modified, time),
      [TAGS.exifDirectory, TYPES.long, 1, long(exifOffset)],
    ])
  const exifOffset = TIFF_HEAD.length + mainDirectory(0).length
  const exifDirectory = directory(exifOffset, [
    [TAGS.version, TYPES.opaque, 4, ascii('0232')],
    text(TAGS.taken, time),
    text(TAGS.digitised, time),
    text(TAGS.modifiedZone, zone),
    text(TAGS.takenZone, zone),
    text(TAGS.digitisedZone, zone),
    text(TAGS.takenFraction, format(at, 'SSS')),
  ])
  const body = joinBytes([ascii(EXIF_MARK), TIFF_HEAD, mainDirectory(exifOffset), exifDirectory])
  return joinBytes([short(APP1), short(2 + body.length), body])
}

/** A value of more than four bytes lies behind the entries, at an even offset. */
function directory(offset: number, entries: Entry[]) {
  const values: Uint8Array[] = []
  let valueOffset = offset + 2 + entries.length * ENTRY_BYTES + 4
  const rows = entries.flatMap(([tag, type, count, value]) => {
    const field = new Uint8Array(4)
    field.set(value.length > 4 ? long(valueOffset) : value)
    if (value.length > 4) {
      values.push(value, new Uint8Array(value.length % 2))
      valueOffset += value.length + (value.length % 2)
    }
    return [short(tag), short(type), long(count), field]
  })
  return joinBytes([short(entries.length), ...rows, long(0), ...values])
}

function text(tag: number, value: string): Entry {
  return [tag, TYPES.text, value.length + 1, ascii(`${value}\0`)]
}

function ascii(value: string) {
  return Uint8Array.from(value, (character) => character.charCodeAt(0))
}

function short(value: number) {
  return Uint8Array.of(value >> 8, value)
}

function long(value: number) {
  return Uint8Array.of(value >> 24, value >> 16, value >> 8, value)
}

function viewOf(bytes: Uint8Array) {
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length)
}
