import { execFileSync } from 'node:child_process'
import { appendFileSync, existsSync, readFileSync, rmSync, statfsSync } from 'node:fs'
import { join } from 'node:path'
import type { Rig } from '../../support/rig'

const MB = 1_000_000

/** A tmpfs in a mount namespace of its own, which lasts until the rig closes. */
export async function smallDisk(rig: Rig, sizeBytes: number) {
  const dir = rig.newFolder('disk')
  const mount = `mount -t tmpfs -o size=${sizeBytes} disk "$0" && echo up && exec cat`
  const holder = await rig.start({
    name: 'disk',
    command: ['unshare', '--mount', 'sh', '-c', mount, dir],
    onStart: (started) => started.waitForStdout(/up/),
  })
  const enter = ['nsenter', `--mount=/proc/${holder.child.pid}/ns/mnt`]
  /** Where this process, which is outside the namespace, finds a file. */
  const reach = (...path: string[]) => join(`/proc/${holder.child.pid}/root`, dir, ...path)
  const resize = (bytes: number) =>
    execFileSync(enter[0], [enter[1], 'mount', '-o', `remount,size=${bytes}`, 'disk', dir])

  function measure() {
    const { bavail, blocks, bsize } = statfsSync(reach())
    return { free: bavail * bsize, used: (blocks - bavail) * bsize }
  }

  return {
    reach,
    /** Puts a program's data on the disk, and its log too. */
    launch: {
      data: join(dir, 'data'),
      prefix: [...enter, 'sh', '-c', 'exec "$@" 2>> "$0"', join(dir, 'log')],
    },
    enter,
    measure,
    log: () => (existsSync(reach('log')) ? readFileSync(reach('log'), 'utf8') : ''),
    /** A large disk is shrunk first, since its filling would take that much memory. */
    fill(leaveBytes = 0) {
      if (measure().free > 200 * MB) resize(measure().used + 5 * MB)
      try {
        appendFileSync(reach('filler'), Buffer.alloc(Math.max(0, measure().free - leaveBytes)))
      } catch (error) {
        if (error.code !== 'ENOSPC') throw error
      }
    },
    free() {
      rmSync(reach('filler'))
      resize(sizeBytes)
    },
  }
}
