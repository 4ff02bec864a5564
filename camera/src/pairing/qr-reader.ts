import { readFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import type { Logger } from 'pino'
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader'
import type { Channel } from '../media/channel'
import { renderJpeg } from '../media/still'

const WASM = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm')
const MAX_CODES_IN_PICTURE = 4

let loading: Promise<unknown> | undefined

/**
 * Resolves to a function that gives the text of each QR code in the channels' newest keyframes,
 * which are the sharpest pictures and decode by themselves. No picture is read twice.
 */
export async function openQrReader(channels: Channel[], log: Logger) {
  await (loading ??= loadZxing())
  const readUpTo = new Map<Channel, number>()

  async function readChannel(channel: Channel) {
    const [keyframe] = channel.original.from(Infinity)
    if (!keyframe || readUpTo.get(channel) === keyframe.at) return []
    readUpTo.set(channel, keyframe.at)
    try {
      const { jpeg } = await renderJpeg(channel, keyframe.at)
      const found = await readBarcodes(jpeg, {
        formats: ['QRCode'],
        tryDenoise: true,
        maxNumberOfSymbols: MAX_CODES_IN_PICTURE,
      })
      return found.map(({ text }) => text)
    } catch (err) {
      log.debug({ err }, 'Could not look for a code in a picture')
      return []
    }
  }

  return async () => (await Promise.all(channels.map(readChannel))).flat()
}

/** Without `wasmBinary`, the library would download it. */
async function loadZxing() {
  const wasmBinary = new Uint8Array(await readFile(WASM)).buffer
  return prepareZXingModule({ overrides: { wasmBinary }, fireImmediately: true })
}
