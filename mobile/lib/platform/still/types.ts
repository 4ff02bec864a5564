export interface Still {
  jpeg: Uint8Array
  width: number
  height: number
}

export const STILL_QUALITY = 0.92
export const POSTER_WIDTH = 320

/** Reads a frame of a video file, at its full size unless that is wider than `maxWidth`. */
export type StillOf = (uri: string, seconds: number, maxWidth?: number) => Promise<Still>
