import type { Settings } from '@homecam/protocol'
import type { Models } from './models/models'
import { thresholdsAt } from './sensitivity'

const MAX_WAITING_WINDOWS = 4
const TWICE_WITHIN_MS = 5000

export interface CryDetectorOptions {
  settings(): Settings
  models: Pick<Models, 'score'>
  onCrying(at: number): void
}

/** Finds crying: two windows of sound, each of about a second, that the model takes for it. */
export class CryDetector {
  private previous?: Uint8Array
  private waiting = 0
  private heardAt = -Infinity

  constructor(private options: CryDetectorOptions) {}

  /** Takes half a window, so that each window overlaps the one before. */
  async analyse(samples: Uint8Array, at: number) {
    const { settings, models, onCrying } = this.options
    const { previous } = this
    this.previous = samples
    if (!previous || this.waiting >= MAX_WAITING_WINDOWS) return
    this.waiting++
    const score = await models.score('crying', Buffer.concat([previous, samples]))
    this.waiting--
    if (score < thresholdsAt(settings().sensitivity).crying) return
    if (at - this.heardAt <= TWICE_WITHIN_MS) onCrying(at)
    this.heardAt = at
  }
}
