import { chmod, stat } from 'node:fs/promises'
import { UserError } from '@homecam/camera/user-error'
import type { Logger } from 'pino'

const OTHER_USERS = 0o077
/** Marks a folder that is meant for many users, such as /tmp. */
const STICKY = 0o1000

/**
 * Closes an existing data folder to other users, and with it all that this program, its libraries
 * and its child processes create from now on.
 */
export async function keepPrivate(dir: string, log: Logger) {
  process.umask(OTHER_USERS)
  const folder = await stat(dir).catch(() => undefined)
  if (!folder) return
  if (!folder.isDirectory()) throw new UserError(`--data ${dir} is not a directory.`)
  if (!(folder.mode & OTHER_USERS) || folder.mode & STICKY) return
  await chmod(dir, 0o700).then(
    () => log.info(`${dir} is now closed to other users`),
    (err: unknown) => log.warn({ err }, `Other users can open ${dir}`)
  )
}
