import type { SourceFault } from '@homecam/protocol'
import type { Logger } from 'pino'
import type { Address } from '../address'
import type { NalCodec } from '../media/access-units'
import type { SoundFormat } from '../media/sound-converter'
import type { Motor } from '../ptz/motor'

/** Times are milliseconds on the source's own clock. */
export interface PicturePacket {
  codec: NalCodec
  nals: Buffer[]
  time: number
}

export interface SoundPacket {
  format: SoundFormat
  data: Buffer
  time: number
  /** The time of the newest sound that came with this packet, if it has a clock of its own. */
  sentUpTo?: number
}

export interface FeedSink {
  picture(packet: PicturePacket): void
  sound(packet: SoundPacket): void
  /** Gives the first picture this long from now, or the usual time, before `signal` aborts. */
  allow(ms?: number): void
  offerSubstream(substream: Source): void
}

/**
 * One connection to a source. It settles when the connection is over and all that it started is
 * gone, and rejects with a SourceError when it knows why.
 */
export type Feed = (sink: FeedSink, signal: AbortSignal) => Promise<void>

export interface DoorbellWatch {
  onPress(): void
  signal: AbortSignal
  log: Logger
}

export interface Source {
  /** Names it in the log, so it holds no password, and no path of an address, which may. */
  label: string
  feed: Feed
  motor?: Motor
  rtspAddress?(): Address | undefined
  /** Settles once the watch's signal has aborted. */
  watchDoorbell?(watch: DoorbellWatch): Promise<void>
}

const CAUSES: Record<SourceFault, string> = {
  wrong_password: 'refused the user name or password',
  wrong_path: 'has no stream at that path',
  unreachable: 'cannot be reached: nothing answers at that address',
  missing: 'does not exist',
  not_video: 'has no video that can be read',
  silent: 'is sending no picture',
  failed: 'could not be read',
}

export class SourceError extends Error {
  constructor(
    readonly fault: SourceFault,
    detail?: string
  ) {
    super(detail ? `${CAUSES[fault]} (${detail})` : CAUSES[fault])
  }

  about(label: string) {
    return `The source ${label} ${this.message}`
  }
}
