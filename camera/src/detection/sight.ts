import type { DetectionType, Settings } from '@homecam/protocol'
import type { Picture } from '../media/picture'
import { Attention } from './attention'
import type { Models } from './models/models'
import { MotionDetector } from './motion'
import { thresholdsAt } from './sensitivity'

const MODELS = ['human', 'face'] as const

export interface SightOptions {
  settings(): Settings
  isTurning(): boolean
  models: Pick<Models, 'isReady' | 'inTurn' | 'score'>
  onFound(type: DetectionType, picture: Picture): void
}

/** Finds motion in one channel's pictures and, while there is some, people and faces. */
export class Sight {
  private motion = new MotionDetector()
  private attention = new Attention()
  private latest?: Picture
  private isLooking = false

  constructor(private options: SightOptions) {}

  /** Pictures that come while a model is at work are checked only for motion. */
  async see(picture: Picture) {
    const { settings, isTurning, models, onFound } = this.options
    this.latest = picture
    if (isTurning()) return this.motion.forget()
    const change = this.motion.compare(picture, thresholdsAt(settings().sensitivity))
    if (change.isMotion) onFound('motion', picture)
    this.attention.notice(change, picture.at)

    if (this.isLooking || !this.attention.isDue(picture.at)) return
    if (!MODELS.some((type) => models.isReady(type))) return
    this.isLooking = true
    await models.inTurn(() => this.lookAt(this.latest!))
    this.isLooking = false
  }

  private async lookAt(picture: Picture) {
    const { settings, models, onFound } = this.options
    let hasFound = false
    for (const type of MODELS) {
      const score = await models.score(type, picture)
      if (score < thresholdsAt(settings().sensitivity)[type]) continue
      hasFound = true
      onFound(type, picture)
    }
    this.attention.looked(picture.at, hasFound)
  }
}
