import { captureRequestSchema, parseMessage } from '@homecam/protocol'
import { z } from 'zod'

const KEY_PREFIX = 'capture.'

const jobSchema = captureRequestSchema.omit({ inBackground: true }).extend({
  ownerId: z.string(),
  deviceId: z.string(),
  deviceName: z.string(),
  /** The device has several channels, so the capture says which it shows. */
  namesChannel: z.boolean().default(false),
  /** The phone's time at the moment `at`. */
  tappedAt: z.number(),
  stage: z.enum(['recording', 'fetching', 'releasing']),
  wifiOnly: z.boolean(),
  /** The clip being fetched, from 1, and where in the reel it starts. */
  part: z.int(),
  partOffset: z.int(),
  /** Set while a whole clip is being put away, so that a killed app can finish that. */
  closing: z
    .object({
      state: z.enum(['complete', 'cut_short']),
      tightened: z.boolean(),
      /** Its first frame, which only the whole clip gives for sure. */
      capturedAt: z.number().optional(),
      next: z.object({ offset: z.int(), capturedAt: z.number() }).nullable(),
    })
    .nullable(),
  /** The run of the app that works on it, and when it last did. */
  runner: z.string(),
  touchedAt: z.number(),
})

/** A capture, from the tap until the camera has let go of it. */
export type Job = z.infer<typeof jobSchema>

export interface KeyValueStore {
  getAllKeys(): string[]
  getString(key: string): string | undefined
  set(key: string, value: string): void
  remove(key: string): void
}

export class JobStore {
  constructor(private store: KeyValueStore) {}

  all() {
    const keys = this.store.getAllKeys().filter((key) => key.startsWith(KEY_PREFIX))
    return keys.flatMap((key) => this.find(key.slice(KEY_PREFIX.length)) ?? [])
  }

  find(id: string) {
    return parseMessage(jobSchema, this.store.getString(KEY_PREFIX + id) ?? '').data
  }

  /** Throws, and leaves the job as it was, when it cannot be stored. */
  save(job: Job, changes: Partial<Job> = {}) {
    this.store.set(KEY_PREFIX + job.id, JSON.stringify({ ...job, ...changes }))
    Object.assign(job, changes)
  }

  /** For a change that must take effect though the storage is full. The next save stores it. */
  note(job: Job, changes: Partial<Job>) {
    try {
      this.save(job, changes)
    } catch {
      Object.assign(job, changes)
    }
  }

  remove(id: string) {
    this.store.remove(KEY_PREFIX + id)
  }
}

/** The phone's time for a moment on the camera's clock. */
export function phoneTimeOf(job: Job, at: number) {
  return job.tappedAt + at - job.at
}

export function mediaIdOf({ id, part }: Job) {
  return part === 1 ? id : `${id}-${part}`
}
