import { randomUUID } from 'node:crypto'
import { mkdir, readdir, stat, statfs } from 'node:fs/promises'
import { join, parse } from 'node:path'
import { clipUploadSchema, Emitter, type ClipUpload } from '@homecam/protocol'
import type { Logger } from 'pino'
import { CAPTURE_LIMITS } from '../capture/limits'
import { Reel } from '../capture/reel'
import { cameraNow } from '../clock'
import type { CloudLimits } from './limits'

const KIND = 'recording'

export interface SpooledClip {
  label: ClipUpload
  reel: Reel
}

export interface SpoolOptions {
  dir: string
  limits: CloudLimits
  log: Logger
}

/** Clips that the server has not taken yet. A file's name holds its label, so one is all it takes. */
export class Spool {
  readonly arrivals = new Emitter()
  /** Finished clips, oldest first. */
  readonly waiting = new Set<SpooledClip>()
  private finishing: Promise<unknown> = Promise.resolve()

  private constructor(private options: SpoolOptions) {}

  static async open(options: SpoolOptions) {
    const spool = new Spool(options)
    await mkdir(options.dir, { recursive: true, mode: 0o700 })
    for (const name of (await readdir(options.dir)).sort()) await spool.recover(name)
    return spool
  }

  begin(what: Pick<ClipUpload, 'channel' | 'eventType'>): SpooledClip {
    const id = randomUUID()
    const order = String(Date.now()).padStart(13, '0')
    const reel = this.reelNamed([order, what.channel, what.eventType, id].join('+'))
    return { label: { ...what, id }, reel }
  }

  finish(clip: SpooledClip) {
    clip.reel.finish('done')
    this.finishing = this.finishing
      .then(async () => {
        await clip.reel.settle()
        this.waiting.add(clip)
        await this.makeRoom()
      })
      .catch((err: unknown) => this.options.log.warn({ err }, 'Could not keep a cloud clip'))
      .then(() => this.arrivals.emit())
  }

  async remove(clip: SpooledClip) {
    this.waiting.delete(clip)
    await clip.reel.erase()
  }

  settle() {
    return this.finishing
  }

  /** The newest always stays, so that clips still pass through a disk that is nearly full. */
  private async makeRoom() {
    const { dir, limits, log } = this.options
    const { bavail, bsize } = await statfs(dir)
    const clips = [...this.waiting]
    const used = clips.reduce((sum, { reel }) => sum + reel.bytes, 0)
    let excess = Math.max(used - limits.spoolBytes, limits.minFreeBytes - bavail * bsize)
    for (const clip of clips.slice(0, -1)) {
      if (excess <= 0 && this.waiting.size <= limits.spooledClips) return
      log.warn('A cloud clip was dropped before its upload, for lack of room')
      excess -= clip.reel.bytes
      await this.remove(clip)
    }
  }

  /** A clip that a kill cut short is uploaded as far as it got. */
  private async recover(file: string) {
    const { name, ext } = parse(file)
    const [, channel, eventType, id] = name.split('+')
    const label = clipUploadSchema.safeParse({ id, channel, eventType }).data
    if (!label || ext !== `.${KIND}`) return
    const { size, mtimeMs } = await stat(join(this.options.dir, file))
    const reel = this.reelNamed(name, { bytes: size, end: 'done', endedAt: mtimeMs })
    this.waiting.add({ label, reel })
  }

  private reelNamed(name: string, stored?: ConstructorParameters<typeof Reel>[3]) {
    const options = { ...this.options, now: cameraNow, limits: CAPTURE_LIMITS }
    return new Reel(name, KIND, options, stored)
  }
}
