import { NO_PROBING, words } from './ffmpeg'
import type { CodedFormat, CodedFrame } from './frames'
import { splitNals, toAnnexB } from './nal'
import { recordReader } from './records'

const FILE_HEADER_BYTES = 32
const FRAME_HEADER_BYTES = 12

/** IVF states each frame's size and time, so ffmpeg decodes a frame as soon as it is written. */
export function ivfInput(codec: CodedFormat['codec']) {
  return [...NO_PROBING, ...words(`-copyts -f ivf -c:v ${codec} -i pipe:0`)]
}

/** Starts a stream that is timed in milliseconds. */
export function ivfHeader(codec: CodedFormat['codec']) {
  const header = Buffer.alloc(FILE_HEADER_BYTES)
  header.write('DKIF')
  header.writeUInt16LE(FILE_HEADER_BYTES, 6)
  header.write(codec.toUpperCase(), 8)
  header.writeUInt32LE(1000, 16)
  header.writeUInt32LE(1, 20)
  return header
}

export function ivfFrame({ key, format, data }: CodedFrame, time: number) {
  const body = toAnnexB([...(key ? format.parameterSets : []), ...splitNals(data)])
  const header = Buffer.alloc(FRAME_HEADER_BYTES)
  header.writeUInt32LE(body.length)
  header.writeBigInt64LE(BigInt(time), 4)
  return Buffer.concat([header, body])
}

export function ivfReader(onFrame: (data: Buffer, time: number) => void) {
  let started = false
  return recordReader(
    (bytes) => {
      if (!started) return FILE_HEADER_BYTES
      return bytes.length < 4 ? undefined : FRAME_HEADER_BYTES + bytes.readUInt32LE(0)
    },
    (record) => {
      if (!started) return void (started = true)
      onFrame(Buffer.from(record.subarray(FRAME_HEADER_BYTES)), Number(record.readBigInt64LE(4)))
    }
  )
}
