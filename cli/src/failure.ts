import { UserError } from '@homecam/camera/user-error'

/** Prints one line for what the user can mend. Anything else is our fault, and keeps its stack. */
export function reportFailure(error: unknown) {
  const isMendable = error instanceof UserError || (error instanceof Error && 'syscall' in error)
  console.error(isMendable ? `homecam: ${error.message}` : error)
  process.exitCode = 1
}
