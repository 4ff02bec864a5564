import { existsSync } from 'node:fs'
import { MAX_CHANNELS, UserError } from '@homecam/protocol'
import type { Logger } from 'pino'
import { isSurelyPath, labelOf, parseAddress } from '../address'
import type { Channel } from '../media/channel'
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
  /** Listens for presses of the source's button. */
  isDoorbell?: boolean
  log: Logger
}

/** Does not wait for a picture: a camera that is down now shows as a fault, and is retried. */
export async function openChannels({
  sources,
  substreams = [],
  isDoorbell,
  log,
}: ChannelOptions): Promise<Channel[]> {
  if (sources.length > MAX_CHANNELS) {
    throw new UserError(`A device can have at most ${MAX_CHANNELS} sources`)
  }
  if (substreams.length > sources.length) {
    throw new UserError('There are more substreams than sources')
  }
  const open = async (option: string, text: string, index: number) => {
    // The message may not quote what was typed, so this says which one it is about.
    const source = await sourceFor(text.trim()).catch((error: unknown) => {
      if (!(error instanceof UserError)) throw error
      const place = sources.length > 1 ? `${option} ${index + 1}` : option
      throw new UserError(`${place}: ${error.message}`)
    })
    return sources.length > 1
      ? { ...source, label: `${source.label} (channel ${index + 1})` }
      : source
  }
  const [mains, subs] = await Promise.all([
    Promise.all(sources.map((text, index) => open('--source', text, index))),
    Promise.all(
      substreams.map(async (text, index) =>
        text.trim() ? open('--substream', text, index) : undefined
      )
    ),
  ])
  const channels = mains.map((main, index) => new SourceChannel(main, subs[index], log))
  if (isDoorbell) channels[0]?.watchDoorbell()
  return channels
}

export async function sourceFor(text: string): Promise<Source> {
  if (/^rtsps?:\/\//i.test(text)) {
    const address = parseAddress(text)
    return {
      label: labelOf(address),
      feed: (sink, signal) => readRtsp(address, sink, signal),
      rtspAddress: () => address,
    }
  }
  if (/^(onvif:\/\/|https?:\/\/.*\/onvif)/i.test(text)) {
    // Loaded only here, since it costs memory that most cameras need not spend.
    const { onvifSource } = await import('./onvif')
    return onvifSource(parseAddress(text))
  }
  if (/^stand-in:/i.test(text)) return standInSource(text.toLowerCase().replace('stand-in:', ''))
  if (USB_DEVICE.test(text)) return usbSource(text)
  if (text === '' || text.includes('://')) throw new UserError(`A source must be ${KINDS}`)
  if (isSurelyPath(text) || existsSync(text)) return fileSource(text)
  throw new UserError(`The source is no address, and does not exist as a file. It must be ${KINDS}`)
}
