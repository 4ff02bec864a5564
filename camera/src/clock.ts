/**
 * The camera's clock, in milliseconds since 1970. It starts at the wall clock and never steps,
 * so a time correction cannot tear a recording. Frames, taps and reports are all timed on it.
 */
export function cameraNow() {
  return performance.timeOrigin + performance.now()
}
