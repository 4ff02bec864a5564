import { SMALL_SOURCE } from '../../support/captures'
import { writeClockFile, type ClockOptions } from '../../support/clock-source'
import type { Rig } from '../../support/rig'

/** For a test that needs any moving picture. A stand-in scene is drawn and encoded as it plays. */
export function smallSource(rig: Rig, options: ClockOptions = {}) {
  return writeClockFile(rig.file('source.mp4'), { ...SMALL_SOURCE, seconds: 4, ...options })
}
