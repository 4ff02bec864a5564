import type { Change } from './motion'

const GAP_MS = { arriving: 250, active: 800, familiar: 4000 }
const ARRIVAL_MS = 2500
/** Someone who has just stopped is easiest to recognise. */
const LINGER_MS = 2000

/** Decides when a picture is worth a model's time: often at an arrival, seldom for a fan. */
export class Attention {
  private changedAt = -Infinity
  private newAt = -Infinity
  private arrivedAt = -Infinity
  private lookedAt = -Infinity
  private foundAt = -Infinity

  notice({ isMotion, isWholePicture, isNew }: Change, at: number) {
    if (isMotion || isWholePicture) this.changedAt = at
    if (!isNew) return
    if (at - this.newAt > LINGER_MS) this.arrivedAt = at
    this.newAt = at
  }

  isDue(at: number) {
    return at - this.changedAt <= LINGER_MS && at - this.lookedAt >= this.gapAt(at)
  }

  looked(at: number, hasFound: boolean) {
    this.lookedAt = at
    if (hasFound) this.foundAt = at
  }

  private gapAt(at: number) {
    if (at - this.foundAt <= LINGER_MS) return GAP_MS.active
    if (at - this.arrivedAt <= ARRIVAL_MS) return GAP_MS.arriving
    return at - this.newAt <= LINGER_MS ? GAP_MS.active : GAP_MS.familiar
  }
}
