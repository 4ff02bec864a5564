import { MAX_CHANNELS, UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Channel } from '../media/channel'
import { labelOf, parseAddress } from './address'
import type { Source } from './feed'
import { fileSource } from './file'
import { readRtsp } from './rtsp/feed'
import { SourceChannel } from './source-channel'
import { standInSource } from './stand-in'
import { USB_DEVICE, usbSource } from './usb'

const KINDS = 'an rtsp://, rtsps:// or onvif:// address, /dev/videoN, a video file or stand-in:NAME'

export interface ChannelOptions {
  sources: string[]
  /** The SD stream of the source at the same place. An empty text stands for none. */
  substreams?: string[]
  log: Logger
}

/** Does not wait for a picture: a camera that is down now shows as a fault, and is retried. */
export async function openChannels({
  sources,
  substreams = [],
  log,
}: ChannelOptions): Promise<Channel[]> {
  if (sources.length > MAX_CHANNELS) {
    throw new UserError(`A device can have at most ${MAX_CHANNELS} sources`)
  }
  if (substreams.length > sources.length) {
    throw new UserError('There are more substreams than sources')
  }
  const pairs = await Promise.all(
    sources.map(async (text, index) => {
      const { main, substream } = await sourceFor(text.trim())
      const named = substreams[index]?.trim()
      return { main, substream: named ? (await sourceFor(named)).main : substream }
    })
  )
  return pairs.map(({ main, substream }, index) => {
    const name = (source: Source, role: string) => {
      const notes = [sources.length > 1 && `channel ${index + 1}`, role].filter(Boolean).join(', ')
      return notes ? { ...source, label: `${source.label} (${notes})` } : source
    }
    return new SourceChannel(name(main, ''), substream && name(substream, 'substream'), log)
  })
}

async function sourceFor(text: string): Promise<{ main: Source; substream?: Source }> {
  if (/^rtsps?:\/\//i.test(text)) {
    const address = parseAddress(text)
    return { main: { label: labelOf(address), feed: (...args) => readRtsp(address, ...args) } }
  }
  if (/^stand-in:/i.test(text)) {
    return { main: await standInSource(text.toLowerCase().slice('stand-in:'.length)) }
  }
  if (USB_DEVICE.test(text)) return { main: usbSource(text) }
  if (text === '' || text.includes('://')) throw new UserError(`A source must be ${KINDS}`)
  // A mistyped address ends up here, with its password.
  return { main: await fileSource(text, text.replace(/:.*@/s, ':…@')) }
}
