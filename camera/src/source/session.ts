import { cameraNow } from '../clock'
import { AccessUnitReader } from '../media/access-units'
import type { CodedFrame, Frame } from '../media/frames'
import type { SoundFormat } from '../media/sound-converter'
import type { PicturePacket, SoundPacket } from './feed'
import { Anchor, DecodeOrder } from './timeline'

const SETTLE_MS = 150
const MAX_KEYFRAME_GAP_MS = 12_000

export interface PictureTraits {
  /** It can be kept and recorded without converting. */
  usable: boolean
  hasBFrames: boolean
}

export interface SessionOutput {
  picture(frame: CodedFrame, traits: PictureTraits): void
  sound(frame: Frame<SoundFormat>): void
}

/** Turns one connection's packets into frames on the camera's clock. */
export class Session {
  private units?: AccessUnitReader
  private order = new DecodeOrder()
  private pictureAnchor = new Anchor()
  private soundAnchor = new Anchor()
  private format?: CodedFrame['format']
  private lastKeyTime = -Infinity
  private startsAtRecoveryPoints = false
  private lastDecodeAt = 0
  /** A connection opens with a burst, whose true times are known only once it is over. */
  private held?: (() => void)[] = []
  private settleTimer?: NodeJS.Timeout

  constructor(private output: SessionOutput) {}

  picture({ codec, nals, time }: PicturePacket) {
    this.units ??= new AccessUnitReader(codec)
    const unit = this.units.read(nals)
    if (!unit) return
    const { data, format, sps } = unit
    if (this.format && format !== this.format) this.order = new DecodeOrder()
    this.format = format
    // A phone can start only at a true keyframe, so a stream without them has to be converted.
    if (unit.key) this.lastKeyTime = time
    if (unit.recoveryPoint && time - this.lastKeyTime > MAX_KEYFRAME_GAP_MS) {
      this.startsAtRecoveryPoints = true
    }
    const key = unit.key || (unit.recoveryPoint && this.startsAtRecoveryPoints)
    const decodeTime = this.order.next(time, sps?.reorderDepth ?? 0)
    const traits = {
      usable: sps?.usable === true && !this.startsAtRecoveryPoints,
      hasBFrames: this.order.depth > 0,
    }
    if (this.order.steady) this.pictureAnchor.observe(decodeTime, cameraNow())
    if (this.pictureAnchor.offset < Infinity) {
      this.settleTimer ??= setTimeout(() => this.settle(), SETTLE_MS)
    }
    this.whenSettled(() => {
      const { offset } = this.pictureAnchor
      const decodeAt = Math.max(Math.round(decodeTime + offset), this.lastDecodeAt + 1)
      const at = Math.max(Math.round(time + offset), decodeAt)
      this.lastDecodeAt = decodeAt
      this.output.picture({ at, decodeAt, key, data, format }, traits)
    })
  }

  sound({ format, data, time, sentUpTo }: SoundPacket) {
    if (sentUpTo !== undefined) this.soundAnchor.observe(sentUpTo, cameraNow())
    const anchor = sentUpTo === undefined ? this.pictureAnchor : this.soundAnchor
    if (!this.format) return
    this.whenSettled(() => {
      const at = time + anchor.offset
      this.output.sound({ at, decodeAt: at, key: true, data, format })
    })
  }

  close() {
    clearTimeout(this.settleTimer)
  }

  private whenSettled(emit: () => void) {
    if (this.held) this.held.push(emit)
    else emit()
  }

  private settle() {
    const held = this.held!
    this.held = undefined
    for (const emit of held) emit()
  }
}
