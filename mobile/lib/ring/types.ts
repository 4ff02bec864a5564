/** Plays a WAV file over and over, until the returned function is called. */
export type PlayLoop = (wav: Uint8Array<ArrayBuffer>) => () => void
