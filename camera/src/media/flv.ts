import { words } from './ffmpeg'
import { recordReader } from './records'

const FILE_HEADER_BYTES = 13
const TAG_HEADER_BYTES = 11
const TAG_TRAILER_BYTES = 4
const AUDIO_TAG = 8
const VIDEO_TAG = 9
const SIGNATURE = 0x46
const CONFIG = 0
const PACKET = 1
const SOUND_FLAGS = { aac: 0xaf, alaw: 0x72, mulaw: 0x82 }

export const FLV_SOUND_HEADER = Buffer.from('464c5601040000000900000000', 'hex')

/** FLV states each frame's size, so with one stream to a pipe nothing waits for a later frame. */
export function flvOutput(descriptor: number) {
  return words(`-f flv -flvflags no_duration_filesize -flush_packets 1 pipe:${descriptor}`)
}

export interface FlvPacket {
  /** When it is shown or heard, in milliseconds. */
  time: number
  data: Buffer
  /** The stream's avcC or AudioSpecificConfig. */
  config: Buffer
}

/** Reads FLV that holds one H.264 or AAC stream. */
export function flvReader(onPacket: (packet: FlvPacket) => void) {
  let config = Buffer.alloc(0)
  let time = 0
  return recordReader(recordSize, (tag) => {
    if (tag[0] !== AUDIO_TAG && tag[0] !== VIDEO_TAG) return
    const body = tag.subarray(TAG_HEADER_BYTES, -TAG_TRAILER_BYTES)
    const dataStart = tag[0] === VIDEO_TAG ? 5 : 2
    if (body.length < dataStart) return
    const data = Buffer.from(body.subarray(dataStart))
    if (body[1] === CONFIG) config = data
    if (body[1] !== PACKET) return
    // ffmpeg's stamps have 31 bits, and wrap after 24 days.
    time += (((tag[7]! << 24) + tag.readUIntBE(4, 3) - time) << 1) >> 1
    onPacket({ time: time + (tag[0] === VIDEO_TAG ? body.readIntBE(2, 3) : 0), data, config })
  })
}

export function flvSoundTag(codec: keyof typeof SOUND_FLAGS, time: number, data: Buffer) {
  return audioTag(codec === 'aac' ? [SOUND_FLAGS.aac, PACKET] : [SOUND_FLAGS[codec]], time, data)
}

export function flvAacConfigTag(config: Buffer) {
  return audioTag([SOUND_FLAGS.aac, CONFIG], 0, config)
}

function audioTag(flags: number[], time: number, data: Buffer) {
  const size = flags.length + data.length
  const tag = Buffer.alloc(TAG_HEADER_BYTES + size + TAG_TRAILER_BYTES)
  tag[0] = AUDIO_TAG
  tag.writeUIntBE(size, 1, 3)
  tag.writeUIntBE(time & 0xffffff, 4, 3)
  tag[7] = time >>> 24
  tag.set(flags, TAG_HEADER_BYTES)
  tag.set(data, TAG_HEADER_BYTES + flags.length)
  tag.writeUInt32BE(TAG_HEADER_BYTES + size, TAG_HEADER_BYTES + size)
  return tag
}

function recordSize(bytes: Buffer) {
  if (bytes[0] === SIGNATURE) return FILE_HEADER_BYTES
  if (bytes.length < 4) return undefined
  return TAG_HEADER_BYTES + bytes.readUIntBE(1, 3) + TAG_TRAILER_BYTES
}
