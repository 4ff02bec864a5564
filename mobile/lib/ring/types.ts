import type { Unsubscribe } from '@homecam/protocol'

/** Sounds and vibrates for a ring with `ms` left, until the returned function is called. */
export type StartRinger = (ms: number) => Unsubscribe
