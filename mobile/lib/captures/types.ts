import type { CaptureEnd, CaptureRefusal } from '@homecam/protocol'

/** What can go wrong on the phone's side. */
export type PhoneProblem = 'low_storage' | 'write_failed' | 'not_started'

/** Something to tell the user, as a key in the texts. */
export type CaptureNotice =
  Exclude<CaptureEnd, 'done'> | CaptureRefusal | PhoneProblem | 'removed' | 'unconfirmed' | 'failed'
