import { onAccountChange, useSession } from '@/lib/auth/session'
import { removeHalfWritten } from './library'
import { rememberOwner } from './owners'

/** Returns the function that stops it. */
export function startGallery() {
  void removeHalfWritten()
  noteOwner()
  return onAccountChange(noteOwner)
}

function noteOwner() {
  const { user } = useSession.getState()
  try {
    if (user) rememberOwner(user)
  } catch (error) {
    // Full storage must not keep the user from signing in.
    console.warn(error)
  }
}
