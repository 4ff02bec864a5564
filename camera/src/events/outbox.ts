import { readdir, rm } from 'node:fs/promises'
import { join } from 'node:path'
import { deviceEventSchema } from '@homecam/protocol'
import { makeFolder } from '@homecam/protocol/disk'
import type { Logger } from 'pino'
import { z } from 'zod'
import { readJsonFile, writeJsonFile } from '../device/data-folder'
import { PatientSaver } from '../device/patient-saver'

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

/** Events that the server has not taken yet, a file for each. Sending never waits for the disk. */
export class Outbox {
  private events = new Map<string, WaitingEvent>()
  private saver: PatientSaver

  private constructor(private options: OutboxOptions) {
    this.saver = new PatientSaver('Could not keep an event on disk', options.log)
  }

  static async open(options: OutboxOptions) {
    const outbox = new Outbox(options)
    await makeFolder(options.dir)
    for (const name of await readdir(options.dir)) {
      const path = join(options.dir, name)
      const event = await readJsonFile(path, waitingEventSchema).catch(() => undefined)
      if (event && path === outbox.pathOf(event.id)) outbox.events.set(event.id, event)
      else await rm(path, { recursive: true, force: true })
    }
    return outbox
  }

  /** Rings first, and then the oldest first. */
  get waiting() {
    return [...this.events.values()].sort(
      (a, b) => Number(isRing(b)) - Number(isRing(a)) || a.ts.localeCompare(b.ts)
    )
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
    return this.saver.close()
  }

  private save(id: string) {
    return this.saver.save(id, () => {
      const event = this.events.get(id)
      return event ? writeJsonFile(this.pathOf(id), event) : rm(this.pathOf(id), { force: true })
    })
  }

  private pathOf(id: string) {
    return join(this.options.dir, `${id}.json`)
  }
}

export function isRing({ type }: WaitingEvent) {
  return type === 'doorbell_ring'
}
