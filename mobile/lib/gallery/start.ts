import { useSession } from '@/lib/auth/session'
import { noteSignInRefused, welcomeOwner } from './owners'
import { removeUnfinishedTrim } from './trim-media'

/** Returns the function that stops it. */
export function startGallery() {
  void removeUnfinishedTrim()
  followOwner(undefined)
  return useSession.subscribe(({ user }, previous) => {
    if (user?.id !== previous.user?.id) followOwner(previous.user?.id)
  })
}

function followOwner(previousId: string | undefined) {
  const session = useSession.getState()
  try {
    if (session.user) welcomeOwner(session)
    else if (previousId && session.endedByServer) noteSignInRefused(previousId)
  } catch (error) {
    // Full storage must not keep the user from signing in or out.
    console.warn(error)
  }
}
