import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { deviceEventSchema } from '@homecam/protocol'
import { makeFolder } from '@homecam/protocol/disk'
import type { Logger } from 'pino'
import { z } from 'zod'
import { wallLeadMs } from '../clock'
import { readJsonFile, writeJsonFile } from '../disk/data-folder'
import { PurgeLog } from '../disk/purge-log'
import { RetryingWriter } from '../disk/retrying-writer'

const MAX_EVENTS = 200

const waitingEventSchema = deviceEventSchema
  .omit({ serial: true, sentAt: true })
  .extend({ id: z.uuid() })
export type WaitingEvent = z.infer<typeof waitingEventSchema>

export interface OutboxOptions {
  dir: string
  maxEvents?: number
  log: Logger
}

/**
 * Events that the server has not taken yet, a file for each. Sending never waits for the disk.
 * A file has its time by the wall clock, since the camera's clock ends with the run.
 */
export class Outbox {
  /** From an earlier run. */
  readonly recovered = new WeakSet<WaitingEvent>()
  /** In the order in which they came. */
  private events = new Map<string, WaitingEvent>()
  private writer: RetryingWriter
  private losses: PurgeLog

  private constructor(private options: OutboxOptions) {
    this.writer = new RetryingWriter('Could not keep an event on disk', options.log)
    this.losses = new PurgeLog(({ count }) =>
      options.log.warn(
        `Dropped the ${count} oldest events that waited for the server, for new ones`
      )
    )
  }

  static async open(options: OutboxOptions) {
    const outbox = new Outbox(options)
    await makeFolder(options.dir)
    const found: WaitingEvent[] = []
    for (const name of await readdir(options.dir)) {
      const path = join(options.dir, name)
      const event = await readJsonFile(path, waitingEventSchema).catch(() => undefined)
      if (event && path === outbox.pathOf(event.id)) found.push(event)
      else await rm(path, { recursive: true, force: true })
    }
    for (const event of found.sort((a, b) => a.ts.localeCompare(b.ts))) {
      outbox.events.set(event.id, event)
      outbox.recovered.add(event)
    }
    return outbox
  }

  /** Rings first, and then the oldest first. */
  get waiting() {
    return [...this.events.values()].sort((a, b) => Number(isRing(b)) - Number(isRing(a)))
  }

  /**
   * Replaces an event of the same id. When full, the oldest goes, and a ring only for a ring.
   * Resolves to whether it would outlast a power cut.
   */
  put(event: WaitingEvent) {
    this.events.set(event.id, event)
    if (this.events.size > (this.options.maxEvents ?? MAX_EVENTS)) {
      const { waiting } = this
      this.remove(waiting.find((each) => !isRing(each)) ?? waiting[0]!)
      this.losses.add()
      this.losses.flushHourly()
    }
    return this.save(event.id)
  }

  /** Does nothing if the event has been replaced meanwhile. */
  remove(event: WaitingEvent) {
    if (this.events.get(event.id) !== event) return
    this.events.delete(event.id)
    void this.save(event.id)
  }

  close() {
    this.losses.flush()
    return this.writer.close()
  }

  private save(id: string) {
    return this.writer.save(id, () => {
      const event = this.events.get(id)
      if (!event) return rm(this.pathOf(id), { force: true })
      const ts = new Date(Date.parse(event.ts) + wallLeadMs()).toISOString()
      return writeJsonFile(this.pathOf(id), { ...event, ts })
    })
  }

  private pathOf(id: string) {
    return join(this.options.dir, `${id}.json`)
  }
}

export function isRing({ type }: WaitingEvent) {
  return type === 'doorbell_ring'
}
