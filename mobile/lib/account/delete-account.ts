import type { Device } from '@homecam/protocol'
import { router } from 'expo-router'
import { create } from 'zustand'
import { request, send } from '@/lib/base/api/client'
import { confirmed } from '@/lib/base/api/confirmed'
import { RequestError } from '@/lib/base/api/request-error'
import { endSession, onAccountChange, useSession, type SignIn } from '@/lib/base/session'
import { followErasure } from '@/lib/devices/erasures'
import type { LocalMedia } from '@/lib/gallery/media'
import { forgetOwner } from '@/lib/gallery/owners'
import { deleteMedia } from '@/lib/captures/delete-media'

interface Asked {
  signIn: SignIn
  captures: LocalMedia[]
  /** The account's devices, if they are to erase their recordings. */
  erasing?: Device[]
}
type Deletion = { state: 'none' | 'asked' | 'done' } | { state: 'unconfirmed'; asked: Asked }

/** Outside the form, since the server ends the sign-in, and so the form, before it replies. */
export const useDeletion = create<Deletion>(() => ({ state: 'none' }))

onAccountChange(() => {
  if (!useSession.getState().endedByServer) forgetDeletion()
})

/** The phone's captures go only once the server has said that the account is gone. */
export async function deleteAccount(password: string, captures: LocalMedia[], erasing?: Device[]) {
  const signIn = useSession.getState()
  if (!signIn.user) return
  const body = { password, erase: erasing && true }
  const asked = { signIn, captures, erasing }
  useDeletion.setState({ state: 'asked' }, true)
  try {
    await confirmed(
      () => request('deleteAccount', { body, endsSignIn: true }),
      async () => ((await isDeleted(signIn)) ? undefined : false)
    )
  } catch (error) {
    if (error instanceof RequestError && !error.transient) forgetDeletion()
    else useDeletion.setState({ state: 'unconfirmed', asked }, true)
    throw error
  }
  await finish(asked)
}

/** Asks once more what became of a deletion that was never confirmed. */
export async function checkDeletion() {
  const deletion = useDeletion.getState()
  if (deletion.state !== 'unconfirmed') return
  const deleted = await isDeleted(deletion.asked.signIn).catch(() => false)
  if (deleted && useDeletion.getState() === deletion) await finish(deletion.asked)
}

export function forgetDeletion() {
  useDeletion.setState({ state: 'none' }, true)
}

async function isDeleted({ server, refreshToken }: SignIn) {
  const { status } = await send(server, 'signInStatus', { body: { refreshToken } })
  // A deletion starts by ending the sign-ins, but so does a password reset.
  if (status === 'ended') throw RequestError.local('outcome_unknown')
  return status === 'erased'
}

async function finish({ signIn: { user, server }, captures, erasing }: Asked) {
  await deleteMedia(captures)
  forgetOwner(user.id)
  if (useSession.getState().user?.id === user.id) {
    router.replace('/')
    endSession()
  }
  if (useSession.getState().user) return
  useDeletion.setState({ state: 'done' }, true)
  if (erasing) followErasure(server, erasing)
}
