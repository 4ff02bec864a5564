import type { CardState } from '@homecam/protocol'
import { TooLittleRoom } from '@homecam/protocol/disk'
import type { Logger } from 'pino'
import { formatBytes, PurgeLog } from '../disk/purge-log'
import type { CardFolder } from './folder'
import type { CardLimits } from './limits'

const BYTES_PER_MB = 1_000_000
/** Of what it holds, a card leaves this much more of its disk free, for one that joins later. */
const LEFT_SHARE = 0.02
/** After a cut in size, recording goes on between the deletions. */
const MAX_DELETIONS_AT_ONCE = 200

export interface Room {
  cardState: CardState
  cardFreeMb: number | null
  cardCrowded: boolean
}

/**
 * Keeps a card within its size by dropping the oldest. On a disk that is short of room the card
 * stops growing, but gives up only what it writes: the shortage is not its footage's to pay for.
 */
export class Space {
  private isOverwriting?: boolean
  private isRecording = false
  /** Written less deleted, while the disk has been short. It outlasts the folder's failures. */
  private grownBytes = 0
  private purged: PurgeLog

  constructor(
    private limits: CardLimits,
    log: Logger
  ) {
    this.purged = segmentPurgeLog(log, 'to make room')
  }

  /** Throws when the disk cannot take the next write. */
  async makeRoom(folder: CardFolder, sizeBytes: number, waitingBytes: number): Promise<Room> {
    const { minFreeBytes, marginBytes } = this.limits
    const reachable = (await folder.diskFreeBytes()) + folder.usedBytes
    const diskFree = () => reachable - folder.usedBytes
    const diskRoom = () =>
      diskFree() - minFreeBytes - folder.largestBytes - folder.usedBytes * LEFT_SHARE
    const sizeRoom = () => sizeBytes - folder.usedBytes - waitingBytes
    const room = () => Math.min(diskRoom(), sizeRoom())
    const needed = marginBytes + waitingBytes
    if (reachable < needed || (folder.usedBytes === 0 && diskFree() < minFreeBytes)) throw noRoom()

    if (!this.isRecording && folder.bytesBeforeAdvance !== undefined) {
      this.grownBytes = Math.min(0, folder.usedBytes - folder.bytesBeforeAdvance)
    }
    if (diskRoom() >= 0) this.grownBytes = 0
    if (this.grownBytes >= 0) await folder.endAdvance()
    this.isOverwriting ??= room() < folder.largestBytes
    if (room() > 2 * folder.largestBytes || folder.usedBytes === 0) this.isOverwriting = false
    let count = 0
    for (; (room() < 0 || diskFree() < needed) && count < MAX_DELETIONS_AT_ONCE; count++) {
      this.isOverwriting = true
      const oldest = folder.oldest()
      if (!oldest) break
      // A disk with no room at all is paid in advance, but only once: another may take the room.
      const isAdvance = diskFree() < needed && this.grownBytes > -needed
      const isForDisk = isAdvance || this.grownBytes >= oldest.bytes
      const isForSize = sizeRoom() < 0 && this.isRecording
      if (!isForDisk && !isForSize) break
      await folder.remove(oldest)
      this.purged.add(oldest)
      this.grownBytes -= isForDisk ? oldest.bytes : Math.max(0, this.grownBytes)
      if (this.grownBytes < 0) await folder.beginAdvance(folder.usedBytes - this.grownBytes)
    }
    if (count > 0 && count < MAX_DELETIONS_AT_ONCE) {
      if (this.purged.count >= MAX_DELETIONS_AT_ONCE) this.purged.flush()
      else this.purged.flushHourly()
    }
    if (diskFree() < needed) throw noRoom()

    if (!this.isOverwriting) {
      const cardFreeMb = Math.max(0, Math.floor(room() / BYTES_PER_MB))
      return { cardState: 'ok', cardFreeMb, cardCrowded: false }
    }
    return { cardState: 'full', cardFreeMb: 0, cardCrowded: diskRoom() < sizeRoom() }
  }

  noteWritten(bytes: number) {
    this.grownBytes += bytes
    this.isRecording ||= bytes > 0
  }

  flushLog() {
    this.purged.flush()
  }
}

export function segmentPurgeLog(log: Logger, reason: string) {
  return new PurgeLog(({ count, bytes, start, end }) => {
    const [from, to] = [start, end].map((time) => new Date(time).toJSON())
    const what = `${count} ${count === 1 ? 'segment' : 'segments'} (${formatBytes(bytes)})`
    log.info(`Deleted ${what} from the card ${reason}: ${from} to ${to}`)
  })
}

function noRoom() {
  return new TooLittleRoom('The disk has too little free space')
}
