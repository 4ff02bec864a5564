import { onTestFinished } from 'vitest'
import { Rig } from './rig'

/** A rig that closes when the present vitest test ends. */
export function rigForTest() {
  const rig = new Rig()
  onTestFinished(() => rig.close())
  return rig
}
