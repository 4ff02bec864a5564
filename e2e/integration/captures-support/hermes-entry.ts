import { asciiBytes, asciiText, CHUNK_DATA_BYTES, encodeChunk } from '@homecam/protocol'
import { readClip, writeTrim } from '@/lib/gallery/mp4'
import { DEVICE, Phone } from './phone'

/** The reel has one character for each byte, and so have the files that are printed. */
declare const INPUT: { reel: string; at: number }
declare function print(text: string): void

const reel = asciiBytes(INPUT.reel)
const phone = new Phone()
let dropped = false

/** A camera that holds one finished reel, and whose link drops once, half way. */
const camera = {
  attach(link) {
    link.messages.on((text: string) => {
      const { type, id, from } = JSON.parse(text)
      const say = (message: object) => link.send(JSON.stringify({ id, ...message }))
      if (type === 'capture')
        say({ type: 'status', bytes: reel.length, startAt: null, end: 'done' })
      if (type === 'release') say({ type: 'released' })
      if (type !== 'pull') return
      const end = dropped ? reel.length : reel.length / 2
      for (let offset = from; offset < end; offset += CHUNK_DATA_BYTES) {
        link.send(
          encodeChunk({ id, offset, data: reel.subarray(offset, offset + CHUNK_DATA_BYTES) })
        )
      }
      if (!dropped) setImmediate(() => phone.line.connect(camera))
      dropped = true
    })
  },
}

async function main() {
  phone.line.connect(camera)
  phone.app.startRecording(DEVICE, { channel: 0, at: INPUT.at })
  while (!phone.isIdle) await new Promise(setImmediate)
  const { files, items } = phone
  const source = await files.open(items[0].fileName)
  await writeTrim(await readClip(source), source, await files.open('trim'), {
    startSec: 2,
    endSec: 6,
  })
  const [clip, trim] = [items[0].fileName, 'trim'].map((name) => asciiText(files.bytesOf(name)))
  print(JSON.stringify({ clip, trim, state: items[0].state }))
}

main().catch((error) => print(JSON.stringify({ state: error.stack })))
