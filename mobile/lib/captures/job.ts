import { captureRequestSchema, parseMessage } from '@homecam/protocol'
import { z } from 'zod'
import { isFinished, type LocalMedia } from '@/lib/gallery/media'
import { newCapture, stopAtOf, type Capture, type FileState } from './capture'

const KEY_PREFIX = 'capture.'

const jobSchema = captureRequestSchema.omit({ inBackground: true }).extend({
  ownerId: z.string(),
  deviceId: z.string(),
  deviceName: z.string(),
  namesChannel: z.boolean().default(false),
  tappedAt: z.number(),
  stage: z.enum(['recording', 'fetching', 'releasing']),
  wifiOnly: z.boolean(),
  part: z.int(),
  partOffset: z.int(),
  closing: z
    .object({
      state: z.enum(['complete', 'cut_short']),
      tightened: z.boolean(),
      capturedAt: z.number().optional(),
      next: z.object({ offset: z.int(), capturedAt: z.number() }).nullable(),
    })
    .nullable(),
  runner: z.string(),
  touchedAt: z.number(),
})

/** What is stored of a capture, for the next run of the app. `Capture` explains the fields. */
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

  /** Throws when the storage is full. */
  save(capture: Capture) {
    const { tap, stage, accepted, wifiOnly, part, file, lease } = capture
    if (stage === 'released') return this.remove(tap.id)
    const place = { part: part.number, partOffset: part.offset, closing: closingOf(file) }
    const job: Job = {
      ...tap,
      stage,
      stopAt: stopAtOf(capture),
      accepted,
      wifiOnly,
      ...place,
      ...lease,
    }
    const [key, text] = [KEY_PREFIX + tap.id, JSON.stringify(job)]
    if (this.store.getString(key) !== text) this.store.set(key, text)
  }

  /** False once another tab has taken the capture over, as it does while this one is frozen. */
  holdsLease({ tap, lease }: Capture) {
    return this.find(tap.id)?.runner === lease.runner
  }

  remove(id: string) {
    this.store.remove(KEY_PREFIX + id)
  }
}

/** Takes a capture up where it was stored. One whose item was deleted has only to be released. */
export function captureOf(job: Job, item: LocalMedia | undefined): Capture {
  const { stage, stopAt, accepted, wifiOnly, part, partOffset, closing, ...rest } = job
  const { runner, touchedAt, ...tap } = rest
  const capture = {
    ...newCapture(tap, { runner, touchedAt }),
    accepted,
    wifiOnly,
    part: { number: part, offset: partOffset },
    file: fileOf(closing, item),
  }
  if (!item || stage === 'releasing')
    return { ...capture, stage: 'releasing', cameToNothing: false }
  if (stage === 'recording') return { ...capture, stage }
  return { ...capture, stage, stopAt, stoppedBy: item.stoppedBy }
}

function fileOf(closing: Job['closing'], item: LocalMedia | undefined): FileState {
  if (closing) {
    const { tightened, capturedAt, ...ending } = closing
    return tightened ? { step: 'tightening', capturedAt, ...ending } : { step: 'whole', ...ending }
  }
  if (!item || !isFinished(item)) return { step: 'writing' }
  const isPicture = item.kind === 'snapshot' && item.state === 'complete'
  return isPicture ? { step: 'whole', state: 'complete', next: null } : { step: 'partial' }
}

function closingOf(file: FileState): Job['closing'] {
  if (file.step === 'writing' || file.step === 'partial') return null
  const { step, ...ending } = file
  return { ...ending, tightened: step === 'tightening' }
}
