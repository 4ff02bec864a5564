import { joinBytes, viewOf } from '@homecam/protocol'
import { format } from 'date-fns/format'

const [START_OF_IMAGE, APP0, APP1, LAST_APP, COMMENT] = [0xffd8, 0xffe0, 0xffe1, 0xffef, 0xfffe]
/** Baseline, extended and progressive. */
const FRAME_MARKERS = [0xffc0, 0xffc1, 0xffc2]
const EXIF_MARK = 'Exif\0\0'
/** Big-endian, with the first directory right after these bytes. */
const TIFF_HEAD = Uint8Array.of(0x4d, 0x4d, 0, 42, 0, 0, 0, 8)
const LITTLE_ENDIAN = 0x4949
const ENTRY_BYTES = 12
const TYPES = { text: 2, short: 3, long: 4, fraction: 5, opaque: 7 }
const TAGS = {
  orientation: 0x0112,
  xResolution: 0x011a,
  yResolution: 0x011b,
  resolutionUnit: 0x0128,
  modified: 0x0132,
  chromaPosition: 0x0213,
  exifDirectory: 0x8769,
  version: 0x9000,
  taken: 0x9003,
  digitised: 0x9004,
  modifiedZone: 0x9010,
  takenZone: 0x9011,
  digitisedZone: 0x9012,
  components: 0x9101,
  takenFraction: 0x9291,
  flashpixVersion: 0xa000,
  colourSpace: 0xa001,
  width: 0xa002,
  height: 0xa003,
}
/** For tags that the standard requires and a camera's frame says nothing of. */
const [DOTS, PER_INCH, CENTRED, SRGB] = [72, 2, 1, 1]
const Y_CB_CR = Uint8Array.of(1, 2, 3, 0)

/** A directory's entries go in the order of their tags. */
type Entry = [tag: number, type: number, count: number, value: Uint8Array]

/**
 * Dates a JPEG in the phone's time zone. Of any EXIF that it had, only the orientation stays.
 * Bytes that are no JPEG come back as they are. Not by piexifjs, the usual writer: it has no tags
 * for the zone, and takes the whole picture as a string.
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
  const exif = exifSegment(at, sizeIn(view, offset), orientation)
  return joinBytes([...before, exif, ...after, jpeg.subarray(offset)])
}

function sizeIn(jpeg: DataView, from: number) {
  for (let at = from; at + 9 <= jpeg.byteLength; at += 2 + jpeg.getUint16(at + 2)) {
    if (FRAME_MARKERS.includes(jpeg.getUint16(at))) {
      return { width: jpeg.getUint16(at + 7), height: jpeg.getUint16(at + 5) }
    }
  }
  return { width: 0, height: 0 }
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

function exifSegment(at: number, size: { width: number; height: number }, orientation = 1) {
  const resolution = joinBytes([long(DOTS), long(1)])
  const [time, zone] = [format(at, 'yyyy:MM:dd HH:mm:ss'), format(at, 'xxx')]
  const mainDirectory = (exifOffset: number) =>
    directory(TIFF_HEAD.length, [
      number(TAGS.orientation, orientation),
      [TAGS.xResolution, TYPES.fraction, 1, resolution],
      [TAGS.yResolution, TYPES.fraction, 1, resolution],
      number(TAGS.resolutionUnit, PER_INCH),
      text(TAGS.modified, time),
      number(TAGS.chromaPosition, CENTRED),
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
    [TAGS.components, TYPES.opaque, 4, Y_CB_CR],
    text(TAGS.takenFraction, format(at, 'SSS')),
    [TAGS.flashpixVersion, TYPES.opaque, 4, ascii('0100')],
    number(TAGS.colourSpace, SRGB),
    number(TAGS.width, size.width),
    number(TAGS.height, size.height),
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

function number(tag: number, value: number): Entry {
  return [tag, TYPES.short, 1, short(value)]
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
