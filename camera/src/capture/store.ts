import { readdir, readFile, rm, stat } from 'node:fs/promises'
import { join } from 'node:path'
import {
  captureEndSchema,
  captureIdSchema,
  captureKindSchema,
  type CaptureKind,
} from '@homecam/protocol'
import { diskOf, makeFolder } from '@homecam/protocol/disk'
import pLimit from 'p-limit'
import { z } from 'zod'
import { readJsonFile, writeJsonFile } from '../disk/data-folder'
import type { CaptureLimits } from './limits'
import { endPath, Reel, type ReelOptions } from './reel'

const AGES_FILE = 'ages.json'
const agesSchema = z.record(z.string(), z.number())

export interface StoreOptions extends ReelOptions {
  limits: CaptureLimits
}

/**
 * The captures that no phone has confirmed yet. Only age or a phone's word removes one. Age is the
 * time that this program has seen pass, since a file's date may come from a wrong clock.
 */
export class ReelStore {
  diskIsLow = false
  private reels = new Map<string, Reel>()
  private removals = new Map<string, Promise<void>>()

  private agesSavedAt: number
  private inTurn = pLimit(1)

  private constructor(private options: StoreOptions) {
    this.agesSavedAt = options.now()
  }

  static async open(options: StoreOptions) {
    const store = new ReelStore(options)
    await makeFolder(options.dir)
    const ages = await readJsonFile(join(options.dir, AGES_FILE), agesSchema).catch(() => undefined)
    for (const name of await readdir(options.dir)) await store.recover(name, ages)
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
    const expired = this.ages().filter(([, ageMs]) => ageMs > limits.lifetimeMs)
    await Promise.all(expired.map(([id]) => this.remove(id)))
    if (expired.length > 0) log.info(`Deleted ${expired.length} captures that no phone had fetched`)
    if (expired.length > 0 || now() - this.agesSavedAt >= limits.ageSavingMs) {
      this.agesSavedAt = now()
      void this.inTurn(() => this.saveAges()).catch((err: unknown) =>
        log.debug({ err }, 'Could not save the ages of the captures')
      )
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
    await Promise.all([...this.removals.values(), this.inTurn(() => {})])
  }

  private ages() {
    return [...this.reels.values()].flatMap(({ id, endedAt }) =>
      endedAt === null ? [] : [[id, this.options.now() - endedAt] as const]
    )
  }

  private saveAges() {
    const [path, ages] = [join(this.options.dir, AGES_FILE), this.ages()]
    if (ages.length === 0) return rm(path, { force: true })
    return writeJsonFile(path, Object.fromEntries(ages))
  }

  /** A reel with no readable end was being written when the program was killed. */
  private async recover(name: string, ages?: Record<string, number>) {
    const [stem, extension] = name.split('.')
    const id = captureIdSchema.safeParse(stem).data
    const kind = captureKindSchema.safeParse(extension).data
    if (!id || !kind || name !== `${id}.${kind}`) return
    const { size } = await stat(join(this.options.dir, name))
    const endText = await readFile(endPath(this.options.dir, id), 'utf8').catch(() => '')
    const end = captureEndSchema.catch('interrupted').parse(endText)
    const endedAt = this.options.now() - (ages?.[id] ?? 0)
    this.reels.set(id, new Reel(id, kind, this.options, { bytes: size, end, endedAt }))
  }
}
