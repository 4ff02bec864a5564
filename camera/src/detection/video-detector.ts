import type { DetectionType, Settings } from '@homecam/protocol'
import type { Picture } from '../media/picture'
import type { Models } from './models/models'
import { MotionDetector, type Change } from './motion'
import { thresholdsAt } from './sensitivity'

const MODELS = ['human', 'face'] as const

export interface VideoDetectorOptions {
  settings(): Settings
  isTurning(): boolean
  models: Pick<Models, 'isReady' | 'inTurn' | 'score'>
  onFound(type: DetectionType, picture: Picture): void
}

/** Finds motion in one channel's pictures and, while there is some, people and faces. */
export class VideoDetector {
  private motion = new MotionDetector()
  private throttle = new InferenceThrottle()
  private latest?: Picture
  private isInferring = false

  constructor(private options: VideoDetectorOptions) {}

  /** Pictures that come while a model is at work are checked only for motion. */
  async analyse(picture: Picture) {
    const { settings, isTurning, models, onFound } = this.options
    this.latest = picture
    if (isTurning()) return this.motion.forget()
    const change = this.motion.compare(picture, thresholdsAt(settings().sensitivity))
    if (change.isMotion) onFound('motion', picture)
    this.throttle.noteChange(change, picture.at)

    if (this.isInferring || !this.throttle.isDue(picture.at)) return
    if (!MODELS.some((type) => models.isReady(type))) return
    this.isInferring = true
    await models.inTurn(() => this.runModels(this.latest!))
    this.isInferring = false
  }

  private async runModels(picture: Picture) {
    const { settings, models, onFound } = this.options
    let hasFound = false
    for (const type of MODELS) {
      const score = await models.score(type, picture)
      if (score < thresholdsAt(settings().sensitivity)[type]) continue
      hasFound = true
      onFound(type, picture)
    }
    this.throttle.noteInference(picture.at, hasFound)
  }
}

const GAP_MS = { arriving: 250, active: 800, familiar: 4000 }
const ARRIVAL_MS = 2500
/** Someone who has just stopped is easiest to recognise. */
const LINGER_MS = 2000

/** Decides when a picture is worth a model's time: often at an arrival, seldom for a fan. */
class InferenceThrottle {
  private changedAt = -Infinity
  private newAt = -Infinity
  private arrivedAt = -Infinity
  private inferredAt = -Infinity
  private foundAt = -Infinity

  noteChange({ isMotion, isWholePicture, isNew }: Change, at: number) {
    if (isMotion || isWholePicture) this.changedAt = at
    if (!isNew) return
    if (at - this.newAt > LINGER_MS) this.arrivedAt = at
    this.newAt = at
  }

  isDue(at: number) {
    return at - this.changedAt <= LINGER_MS && at - this.inferredAt >= this.gapAt(at)
  }

  noteInference(at: number, hasFound: boolean) {
    this.inferredAt = at
    if (hasFound) this.foundAt = at
  }

  private gapAt(at: number) {
    if (at - this.foundAt <= LINGER_MS) return GAP_MS.active
    if (at - this.arrivedAt <= ARRIVAL_MS) return GAP_MS.arriving
    return at - this.newAt <= LINGER_MS ? GAP_MS.active : GAP_MS.familiar
  }
}
