import { parseMessage, type User } from '@homecam/protocol'
import { z } from 'zod'
import { onAccountChange, useSession } from '@/lib/base/session'
import { galleryStorage } from '@/lib/platform/storage'
import { allMedia, removeHalfWritten } from './library'
import type { LocalMedia } from './media'
import { forgetPassword } from './owner-proof'

const KEY_PREFIX = 'owner.'

const ownerSchema = z.object({ email: z.string() })

export interface LeftGroup {
  ownerId: string
  /** Enough for the owner to know it, such as `a•••@example.com`. */
  hint: string | undefined
  items: LocalMedia[]
}

export function rememberOwner({ id, email }: User) {
  galleryStorage.set(KEY_PREFIX + id, JSON.stringify({ email }))
}

/** For an account that its owner deleted. A capture that is still here keeps its lock. */
export function forgetOwner(ownerId: string) {
  if (allMedia().some((media) => media.ownerId === ownerId)) return
  galleryStorage.remove(KEY_PREFIX + ownerId)
  forgetPassword(ownerId)
}

export function leftCaptures(items: Iterable<LocalMedia>): LeftGroup[] {
  const byOwner = new Map<string, LocalMedia[]>()
  for (const media of items) {
    if (!byOwner.get(media.ownerId)?.push(media)) byOwner.set(media.ownerId, [media])
  }
  return [...byOwner].map(([ownerId, items]) => ({ ownerId, hint: hintFor(ownerId), items }))
}

function hintFor(ownerId: string) {
  const { data } = parseMessage(ownerSchema, galleryStorage.getString(KEY_PREFIX + ownerId) ?? '')
  return data?.email.replace(/^(.).*@/u, '$1•••@')
}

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
