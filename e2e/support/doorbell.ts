import { execFile } from 'node:child_process'
import { promisify } from 'node:util'
import { HOMECAM } from '../../scripts/paths'

/** Runs `homecam camera ring`, as a button script would. */
export function ringByCommand({ data }: { data: string }) {
  return promisify(execFile)(process.execPath, [HOMECAM, 'camera', 'ring', '--data', data])
}
