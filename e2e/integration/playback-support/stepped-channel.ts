import { cameraNow } from '../../../camera/src/clock'
import { WarmBuffer } from '../../../camera/src/media/warm-buffer'

const FRAME_MS = 100
/** Where each picture of a second is shown, in decoding order: two B-frames follow each P-frame. */
const SHOWN_ORDER = [0, 3, 1, 2, 6, 4, 5, 9, 7, 8]
const PARAMETER_SETS = [Buffer.of(0x67, 77, 0, 30), Buffer.of(0x68, 1)]
const VIDEO = { width: 4, height: 3, avcC: Buffer.of(1), parameterSets: PARAMETER_SETS }
const AUDIO = { sampleRate: 10_240, channels: 1, config: Buffer.of(2) }

/** A channel with sound that began a minute ago, and moves on only as it is played. */
export function steppedChannel(pictureBytes = 1000) {
  const bounds = { keepMs: 20_000, maxBytes: Infinity }
  const channel: any = {
    status: { hasSound: true },
    rotation: 0,
    original: new WarmBuffer(bounds),
    aac: new WarmBuffer(bounds),
  }
  const startAt = Math.floor(cameraNow()) - 60_000.75
  let count = 0
  const now = () => startAt + count * FRAME_MS

  function step() {
    const place = count % SHOWN_ORDER.length
    const decodeAt = now()
    const at = decodeAt + (SHOWN_ORDER[place] - place + 1) * FRAME_MS
    const data = Buffer.alloc(pictureBytes, `picture ${count++} `)
    channel.original.push({ at, decodeAt, key: place === 0, data, format: VIDEO })
    channel.aac.push({ at: decodeAt, decodeAt, key: true, data: Buffer.alloc(10), format: AUDIO })
  }

  function play(seconds: number) {
    for (let ms = 0; ms < seconds * 1000; ms += FRAME_MS) step()
  }

  return { channel, now, play }
}
