import { isDeepStrictEqual } from 'node:util'
import { cameraNow } from '../clock'
import { AccessUnitReader, type AccessUnit } from '../media/access-units'
import type { CodedFrame, Frame } from '../media/frames'
import type { SoundFormat } from '../media/sound-converter'
import type { PicturePacket, SoundPacket } from './feed'
import { Anchor, DecodeOrder } from './timeline'

const OPENING_MS = 150
const OPENING_PICTURES = 4
const MAX_OPENING_PACKETS = 2000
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

interface Picture extends AccessUnit {
  time: number
  arrival: number
}

/** Turns one connection's packets into frames on the camera's clock. */
export class Session {
  private units?: AccessUnitReader
  private order = new DecodeOrder()
  private pictureAnchor = new Anchor()
  private soundAnchor = new Anchor()
  private sps: AccessUnit['sps']
  private lastKeyTime = -Infinity
  private startsAtRecoveryPoints = false
  private lastDecodeAt = 0
  /**
   * A stream's first moments are held back. It may open with a burst, whose true times show
   * only once it is over, and it takes a few pictures to see whether there are B-frames.
   */
  private opening?: { pictures: Picture[]; sounds: SoundPacket[] } = { pictures: [], sounds: [] }

  constructor(
    private output: SessionOutput,
    private now = cameraNow
  ) {}

  picture({ codec, nals, time }: PicturePacket) {
    this.units ??= new AccessUnitReader(codec)
    const unit = this.units.read(nals)
    if (!unit) return
    const picture = { ...unit, time, arrival: this.now() }
    if (!isDeepStrictEqual(unit.sps, this.sps)) this.opening ??= { pictures: [], sounds: [] }
    this.sps = unit.sps
    if (!this.opening) return this.emitPicture(picture, this.observe(picture))

    const { pictures, sounds } = this.opening
    pictures.push(picture)
    const brief = picture.arrival - pictures[0]!.arrival < OPENING_MS
    if (pictures.length < (brief ? MAX_OPENING_PACKETS : OPENING_PICTURES)) return
    this.order = DecodeOrder.learnedFrom(pictures)
    if (pictures.length <= this.order.depth) return
    this.opening = undefined
    // This holds until the decoding order is steady, which it may not yet be after these pictures.
    this.pictureAnchor.observe(time, picture.arrival)
    this.pictureAnchor.restart()
    const decodeTimes = pictures.map((held) => this.observe(held))
    pictures.forEach((held, index) => this.emitPicture(held, decodeTimes[index]!))
    for (const sound of sounds) this.emitSound(sound)
  }

  sound(packet: SoundPacket) {
    if (packet.sentUpTo !== undefined) this.soundAnchor.observe(packet.sentUpTo, this.now())
    if (!this.opening) return this.emitSound(packet)
    if (this.opening.sounds.push(packet) > MAX_OPENING_PACKETS) this.opening.sounds.shift()
  }

  private observe(picture: Picture) {
    const { depth } = this.order
    const decodeTime = this.order.next(picture)
    if (this.order.depth !== depth) this.pictureAnchor.restart()
    if (this.order.steady) this.pictureAnchor.observe(decodeTime, picture.arrival)
    return decodeTime
  }

  private emitPicture(picture: Picture, decodeTime: number) {
    const { time, data, format, sps, recoveryPoint } = picture
    // A phone can start only at a true keyframe, so a stream without them has to be converted.
    if (picture.key) this.lastKeyTime = time
    this.startsAtRecoveryPoints ||= recoveryPoint && time - this.lastKeyTime > MAX_KEYFRAME_GAP_MS
    const key = picture.key || (recoveryPoint && this.startsAtRecoveryPoints)
    const { offset } = this.pictureAnchor
    const decodeAt = Math.max(Math.round(decodeTime + offset), this.lastDecodeAt + 1)
    const at = Math.max(Math.round(time + offset), decodeAt)
    this.lastDecodeAt = decodeAt
    const usable = sps?.usable === true && !this.startsAtRecoveryPoints
    const hasBFrames = this.order.depth > 0
    this.output.picture({ at, decodeAt, key, data, format }, { usable, hasBFrames })
  }

  private emitSound({ format, data, time, sentUpTo }: SoundPacket) {
    const at = time + (sentUpTo === undefined ? this.pictureAnchor : this.soundAnchor).offset
    this.output.sound({ at, decodeAt: at, key: true, data, format })
  }
}
