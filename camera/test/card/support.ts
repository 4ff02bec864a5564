import { ReelReader } from '@homecam/protocol'
import { CardSlot } from '../../src/card/slot'
import { joinNals } from '../../src/media/nal'
import { WarmBuffer } from '../../src/media/warm-buffer'

export const FRAME_MS = 100
const VIDEO = { width: 4, height: 3, avcC: Buffer.of(1), parameterSets: [] }
const AUDIO = { sampleRate: 10_240, channels: 1, config: Buffer.of(2) }

/** Ten pictures of 1000 bytes and ten frames of sound a second, with a keyframe each second. */
export function steadySource(startAt: number) {
  const bounds = { keepMs: 20_000, maxBytes: Infinity }
  const source: any = {
    now: startAt,
    format: VIDEO,
    givesSound: true,
    status: { hasSound: true },
    rotation: 0,
    original: new WarmBuffer(bounds),
    aac: new WarmBuffer(bounds),
    step() {
      const times = { at: source.now, decodeAt: source.now }
      const key = (source.now - startAt) % 1000 === 0
      source.original.push({ ...times, key, data: Buffer.alloc(1000), format: source.format })
      if (source.givesSound) {
        source.aac.push({ ...times, key: true, data: Buffer.alloc(10), format: AUDIO })
      }
      source.now += FRAME_MS
    },
  }
  return source
}

/** For a test that needs no data folder: the card's own serves as one. */
export function slotAt(dir: string) {
  return CardSlot.open({ dataDir: dir, card: dir, isPaired: false })
}

export function recordsOf(reel: Uint8Array) {
  const reader = new ReelReader(0)
  reader.push(reel)
  const records = []
  for (let record = reader.next(); record; record = reader.next()) records.push(record)
  return records
}

/** A frame as a reel holds it: a keyframe opens with its parameter sets. */
export function asStored(frame) {
  const sets = frame.key ? frame.format.parameterSets : []
  return { ...frame, data: Buffer.concat([joinNals(sets), frame.data]) }
}
