import type { ReelRecord } from '@homecam/protocol'

export type Outcome = 'complete' | 'cut_short' | 'empty'

/** Turns a reel's records into gallery items. One call at a time. */
export interface Sink {
  /** It has all that the user asked for, though the reel may go on. */
  readonly satisfied: boolean
  /** Gives the place in the reel to fetch from. */
  open(): Promise<number>
  /** `start` and `end` are the record's place in the reel. */
  take(record: ReelRecord, start: number, end: number): Promise<void>
  /** Shows what has arrived as cut short. More can follow. */
  showPartial(): Promise<void>
  /** No more will come. `whole` is false when the camera lost the end. */
  finish(whole: boolean): Promise<Outcome>
  close(): Promise<void>
}
