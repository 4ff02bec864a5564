import { readdir, readFile, stat } from 'node:fs/promises'
import { join } from 'node:path'
import {
  captureEndSchema,
  captureIdSchema,
  captureKindSchema,
  type CaptureKind,
} from '@homecam/protocol'
import { diskOf, makeFolder } from '@homecam/protocol/disk'
import type { Logger } from 'pino'
import type { CaptureLimits } from './limits'
import { endPath, Reel } from './reel'

export interface StoreOptions {
  dir: string
  log: Logger
  now(): number
  limits: CaptureLimits
}

/** The captures that no phone has confirmed yet. Only age or a phone's word removes one. */
export class ReelStore {
  diskIsLow = false
  private reels = new Map<string, Reel>()
  private removals = new Map<string, Promise<void>>()

  private constructor(private options: StoreOptions) {}

  static async open(options: StoreOptions) {
    const store = new ReelStore(options)
    await makeFolder(options.dir)
    for (const name of await readdir(options.dir)) await store.recover(name)
    await store.maintain()
    return store
  }

  find(id: string) {
    return this.reels.get(id)
  }

  create(id: string, kind: CaptureKind) {
    const reel = new Reel(id, kind, this.options)
    this.reels.set(id, reel)
    return reel
  }

  countRunning(kind: CaptureKind) {
    return [...this.reels.values()].filter((reel) => reel.kind === kind && !reel.end).length
  }

  hasRoomFor(kind: CaptureKind) {
    const { storedCaptures, storeBytes } = this.options.limits
    if (this.diskIsLow || this.reels.size >= storedCaptures) return false
    const used = [...this.reels.values()].reduce((sum, reel) => sum + reel.bytes, 0)
    return kind === 'snapshot' || used < storeBytes
  }

  isRemoving(id: string) {
    return this.removals.has(id)
  }

  async remove(id: string) {
    const reel = this.reels.get(id)
    if (reel) {
      this.reels.delete(id)
      this.removals.set(
        id,
        reel.erase().finally(() => this.removals.delete(id))
      )
    }
    await this.removals.get(id)
  }

  /** Drops what has expired, and looks at the free disk. */
  async maintain() {
    const { dir, limits, log, now } = this.options
    for (const reel of [...this.reels.values()]) {
      if (reel.endedAt !== null && now() - reel.endedAt > limits.lifetimeMs) {
        await this.remove(reel.id)
      }
    }
    try {
      this.diskIsLow = (await diskOf(dir)).freeBytes < limits.minFreeBytes
    } catch (err) {
      if (!this.diskIsLow) log.warn({ err }, 'The folder for captures cannot be reached')
      this.diskIsLow = true
    }
  }

  async settle() {
    await Promise.all([...this.reels.values()].map((reel) => reel.settle()))
    await Promise.all(this.removals.values())
  }

  /** A reel with no readable end was being written when the program was killed. */
  private async recover(name: string) {
    const [stem, extension] = name.split('.')
    const id = captureIdSchema.safeParse(stem).data
    const kind = captureKindSchema.safeParse(extension).data
    if (!id || !kind || name !== `${id}.${kind}`) return
    const { size, mtimeMs } = await stat(join(this.options.dir, name))
    const endText = await readFile(endPath(this.options.dir, id), 'utf8').catch(() => '')
    const end = captureEndSchema.catch('interrupted').parse(endText)
    this.reels.set(id, new Reel(id, kind, this.options, { bytes: size, end, endedAt: mtimeMs }))
  }
}
