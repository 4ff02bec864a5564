import type { CardState } from '@homecam/protocol'
import type { CardFolder } from './folder'
import type { CardLimits } from './limits'

const BYTES_PER_MB = 1_000_000
const DEFAULT_SHARE = 0.1
/** Room is made ahead of the next writes. */
const HEADROOM = { share: 0.02, maxBytes: 64_000_000 }
/** After a cut in size, recording goes on between the deletions. */
const MAX_DELETIONS_AT_ONCE = 200

export interface CardStatus {
  cardState: CardState
  cardFreeMb: number | null
}

/** Keeps a card within its size and off the disk's reserve, by dropping the oldest. */
export class Space {
  private isOverwriting?: boolean

  constructor(
    private folder: CardFolder,
    private limits: CardLimits,
    private sizeBytes?: number
  ) {}

  /** Throws when the disk has no room even for an empty card. */
  async makeRoom(): Promise<CardStatus> {
    const { folder, limits } = this
    const diskFree = await folder.diskFreeBytes()
    // The card's own recordings count as free, or it would shrink at every start.
    const reachable = diskFree + folder.usedBytes
    this.sizeBytes ??= Math.min(limits.defaultBytes, reachable * DEFAULT_SHARE)
    const capacity = Math.min(this.sizeBytes, reachable - limits.minFreeBytes)
    const headroom = Math.min(this.sizeBytes * HEADROOM.share, HEADROOM.maxBytes)
    const room = () => capacity - headroom - folder.usedBytes

    this.isOverwriting ??= room() < folder.largestBytes
    if (room() > 2 * folder.largestBytes || folder.usedBytes === 0) this.isOverwriting = false
    for (let count = 0; room() < 0 && count < MAX_DELETIONS_AT_ONCE; count++) {
      const oldest = folder.oldest()
      if (!oldest && capacity < headroom) throw new Error('The disk has too little free space')
      this.isOverwriting = true
      if (!oldest) break
      await folder.remove(oldest)
    }
    if (this.isOverwriting) return { cardState: 'full', cardFreeMb: 0 }
    return { cardState: 'ok', cardFreeMb: Math.floor((capacity - folder.usedBytes) / BYTES_PER_MB) }
  }
}
