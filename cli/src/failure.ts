import { isDiskFull, UserError } from '@homecam/camera/user-error'

const MAKE_ROOM = 'The disk is full. Make room on it and try again.'

/** Prints one line for what the user can mend. Anything else is our fault, and keeps its stack. */
export function reportFailure(error: unknown) {
  const isMendable = error instanceof UserError || (error instanceof Error && 'syscall' in error)
  if (isDiskFull(error)) console.error(`homecam: ${MAKE_ROOM} (${(error as Error).message})`)
  else console.error(isMendable ? `homecam: ${error.message}` : error)
  process.exitCode = 1
}
