import { isDeepStrictEqual } from 'node:util'
import {
  Emitter,
  rotatedSize,
  type ChannelStatus,
  type DetectionType,
  type Orientation,
  type Rendition,
  type Rotation,
} from '@homecam/protocol'
import type { Logger } from 'pino'
import { cameraNow } from '../clock'
import type { Channel, Lease } from '../media/channel'
import { FULL_SIZE, mirroring, sdEncoding, vp8Encoding, type Size } from '../media/encodings'
import type { AudioFrame, VideoFrame } from '../media/frames'
import { LiveSound } from '../media/live-sound'
import { turnPicture, type OnPicture, type Picture } from '../media/picture'
import { PictureDecoder } from '../media/picture-decoder'
import { rotationOf } from '../media/rotation'
import { VideoStream } from '../media/video-stream'
import { WarmBuffer } from '../media/warm-buffer'
import { PanTilt } from '../ptz/pan-tilt'
import type { Source } from './feed'
import { Ingest } from './ingest'

const RECORDED = { keepMs: 20_000, maxBytes: 64_000_000 }
const RECORDED_SOUND = { keepMs: 35_000, maxBytes: 4_000_000 }
const LIVE = { keepMs: 3000, maxBytes: 32_000_000 }
const SUBSTREAM_LOST_AFTER_MS = 1500
const SHAPE_TOLERANCE = 0.04
const MAX_SUBSTREAM_PIXELS = 1280 * 720

/** Decides, frame by frame, where each of a channel's streams comes from. */
export class SourceChannel implements Channel {
  status: ChannelStatus = { fault: null, hasSound: false, size: null }
  readonly statusChanges = new Emitter<ChannelStatus>()
  readonly original: WarmBuffer<VideoFrame>
  readonly aac = new WarmBuffer<AudioFrame>(RECORDED_SOUND)
  readonly panTilt: PanTilt
  readonly doorbellPresses = new Emitter()
  rotation: Rotation = 0

  private closing = new AbortController()
  private watchingDoorbell?: Promise<void>
  private codedSize?: Size
  private failedDetections: DetectionType[] = []
  private main: Ingest
  private substream?: Ingest
  /** When the substream last gave a frame, while SD comes from it. */
  private substreamSeenAt = -Infinity
  private streams: Record<Rendition, VideoStream>
  private opusBuffer = new WarmBuffer<AudioFrame>(LIVE)
  private toOpus = new LiveSound(this.opusBuffer)
  private leases = { vp8: new Set<object>(), opus: new Set<object>() }
  private watcher?: (picture: Picture) => void
  private onPicture: OnPicture = (picture, mirrored) =>
    this.watcher?.(turnPicture(picture, rotationOf(this, { mirrored })))
  private pictureDecoder: PictureDecoder

  constructor(
    private source: Source,
    substream: Source | undefined,
    private log: Logger
  ) {
    const stream = () => new VideoStream(LIVE, log)
    this.streams = { hd: stream(), sd: stream(), vp8: stream() }
    this.pictureDecoder = new PictureDecoder(this.onPicture, log)
    this.main = new Ingest(source, RECORDED, log)
    this.panTilt = new PanTilt(source.motor, log)
    this.original = this.main.video.buffer
    if (substream) this.openSubstream(substream)

    this.main.changes.on(() => this.updateStatus())
    this.main.sounds.on((frame) => this.onSound(frame))
    this.original.arrivals.on((frame) => this.onOriginal(frame))
    this.main.substreamOffers.on((offered) => this.openSubstream(offered))
    this.streams.hd.buffer.arrivals.on((frame) => this.onHd(frame))
    this.streams.sd.buffer.arrivals.on((frame) => this.makeVp8(frame))
  }

  rtspAddress() {
    return this.source.rtspAddress?.()
  }

  watchDoorbell() {
    this.watchingDoorbell ??= this.source.watchDoorbell?.({
      onPress: () => this.doorbellPresses.emit(),
      signal: this.closing.signal,
      log: this.log,
    })
  }

  orient({ rotation, flipped }: Orientation) {
    this.rotation = rotation
    this.main.flipped = flipped
    this.panTilt.orientation = { rotation, flipped }
    this.updateStatus()
  }

  reportFailedDetections(types: DetectionType[]) {
    this.failedDetections = types
    this.updateStatus()
  }

  video(rendition: Rendition): Lease<VideoFrame> {
    const stream = this.streams[rendition]
    if (rendition !== 'vp8') return { buffer: stream.buffer, release() {} }
    const lease = leaseOn(stream.buffer, this.leases.vp8, stream)
    const { latest } = this.streams.sd.buffer
    if (latest && this.leases.vp8.size === 1) this.makeVp8(latest)
    return lease
  }

  watchPictures(watcher: ((picture: Picture) => void) | undefined) {
    this.watcher = watcher
  }

  opus() {
    return leaseOn(this.opusBuffer, this.leases.opus, this.toOpus)
  }

  ducker() {
    return this.toOpus.ducker()
  }

  async close() {
    this.closing.abort()
    await Promise.all([
      this.main.close(),
      this.substream?.close(),
      this.panTilt.close(),
      this.watchingDoorbell,
    ])
    const makers = [...Object.values(this.streams), this.toOpus, this.pictureDecoder]
    await Promise.all(makers.map((each) => each.stop()))
  }

  private openSubstream(source: Source) {
    if (this.substream) return
    const ingest = new Ingest({ ...source, label: `${source.label} (substream)` }, LIVE, this.log)
    ingest.video.buffer.arrivals.on((frame) => this.onSubstream(frame, ingest))
    this.substream = ingest
  }

  private onOriginal(frame: VideoFrame) {
    this.codedSize = frame.format
    if (frame.key) this.updateStatus()
    this.streams.hd.take(frame, this.original, this.main.hasBFrames ? FULL_SIZE : undefined)
  }

  private onHd(frame: VideoFrame) {
    if (this.sdIsFromSubstream()) return
    this.askForPictures([this.main.video, this.streams.hd, this.streams.sd])
    this.streams.sd.take(frame, this.streams.hd.buffer, sdEncoding(frame.format))
    void this.pictureDecoder.stop()
  }

  private onSubstream(frame: VideoFrame, { video, hasBFrames }: Ingest) {
    if (!frame.key && !this.sdIsFromSubstream()) return
    this.substreamSeenAt = cameraNow()
    // Many cameras squeeze a 16:9 picture into a 4:3 substream without saying so.
    const shape = this.codedSize ?? frame.format
    const small = frame.format.width * frame.format.height <= MAX_SUBSTREAM_PIXELS
    const usable = small && !hasBFrames && sameShape(shape, frame.format)
    const unflipped = usable ? undefined : sdEncoding(shape)
    const encoding = this.main.flipped ? mirroring(sdEncoding(shape)) : unflipped
    this.streams.sd.take(frame, video.buffer, encoding)
    // SD comes first, since only its conversion mirrors a substream and gives it the right shape.
    const streams = [this.streams.sd, video]
    this.askForPictures(streams)
    const isDecoded = streams.some((stream) => stream.isConverting)
    if (this.watcher && !isDecoded) this.pictureDecoder.write(frame)
    else void this.pictureDecoder.stop()
  }

  /**
   * Pictures come from the first of these that converts, so they cost no second decoding. Those
   * before it are asked too, since a conversion that is asked only after its start has to restart.
   */
  private askForPictures(streams: VideoStream[]) {
    this.main.video.onPicture = this.streams.hd.onPicture = undefined
    let onPicture = this.watcher && this.onPicture
    for (const stream of streams) {
      stream.onPicture = onPicture
      if (stream.isConverting) onPicture = undefined
    }
  }

  private sdIsFromSubstream() {
    return cameraNow() - this.substreamSeenAt < SUBSTREAM_LOST_AFTER_MS
  }

  private makeVp8(frame: VideoFrame) {
    if (this.leases.vp8.size === 0) return
    this.streams.vp8.take(frame, this.streams.sd.buffer, vp8Encoding(frame.format))
  }

  private onSound(frame: AudioFrame) {
    if (frame.at <= (this.aac.latest?.at ?? 0)) return
    this.aac.push(frame)
    if (this.leases.opus.size > 0) this.toOpus.write(frame)
  }

  private updateStatus() {
    const size = this.codedSize ? rotatedSize(this.codedSize, this.rotation) : null
    const status: ChannelStatus = { fault: this.main.fault, hasSound: this.main.hasSound, size }
    if (this.failedDetections.length > 0) status.failedDetections = this.failedDetections
    if (isDeepStrictEqual(status, this.status)) return
    this.status = status
    this.statusChanges.emit(status)
  }
}

function leaseOn<F extends VideoFrame | AudioFrame>(
  buffer: WarmBuffer<F>,
  holders: Set<object>,
  maker: { stop(): Promise<void> }
): Lease<F> {
  const lease = {
    buffer,
    release() {
      if (!holders.delete(lease) || holders.size > 0) return
      void maker.stop()
      buffer.clear()
    },
  }
  holders.add(lease)
  return lease
}

function sameShape(a: Size, b: Size) {
  return Math.abs((a.width * b.height) / (a.height * b.width) - 1) < SHAPE_TOLERANCE
}
