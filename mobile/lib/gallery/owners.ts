import { parseMessage } from '@homecam/protocol'
import { z } from 'zod'
import type { SignIn } from '@/lib/auth/session'
import { galleryStorage } from './gallery-storage'
import { allMedia, reassignMedia } from './library'
import type { LocalMedia } from './media'
import { forgetPassword } from './owner-proof'

const KEY_PREFIX = 'owner.'
/** The account whose sign-in the server ended, until somebody signs in. */
const REFUSED_KEY = 'refused-owner'

const ownerSchema = z.object({ email: z.string(), server: z.string() })

export interface LeftGroup {
  ownerId: string
  /** Enough for the owner to know it, such as `a•••@example.com`. */
  hint: string | undefined
  maySave: boolean
  items: LocalMedia[]
}

/**
 * The account may have been deleted, or its server rebuilt. Its owner never signed out, so whoever
 * holds the phone could see the captures a moment ago, and may still save them.
 */
export function noteSignInRefused(ownerId: string) {
  galleryStorage.set(REFUSED_KEY, ownerId)
}

/**
 * A server has one account for an e-mail address. So a new id for the same address proves that the
 * old account is gone, and its captures pass on. From another server, the address proves nothing.
 */
export function welcomeOwner({ user, server }: Pick<SignIn, 'user' | 'server'>) {
  const refusedId = galleryStorage.getString(REFUSED_KEY)
  galleryStorage.remove(REFUSED_KEY)
  for (const { ownerId, items } of leftCaptures(allMedia())) {
    const owner = readOwner(ownerId)
    if (ownerId === user.id || owner?.email !== user.email) continue
    if (owner.server === server || ownerId === refusedId) reassignMedia(items, user.id)
  }
  galleryStorage.set(KEY_PREFIX + user.id, JSON.stringify({ email: user.email, server }))
}

/** For an account that its owner deleted. */
export function forgetOwner(ownerId: string) {
  galleryStorage.remove(KEY_PREFIX + ownerId)
  forgetPassword(ownerId)
}

export function leftCaptures(items: Iterable<LocalMedia>): LeftGroup[] {
  const byOwner = new Map<string, LocalMedia[]>()
  for (const media of items) {
    if (!byOwner.get(media.ownerId)?.push(media)) byOwner.set(media.ownerId, [media])
  }
  return [...byOwner].map(([ownerId, items]) => ({
    ownerId,
    hint: readOwner(ownerId)?.email.replace(/^(.).*@/, '$1•••@'),
    maySave: galleryStorage.getString(REFUSED_KEY) === ownerId,
    items,
  }))
}

function readOwner(id: string) {
  return parseMessage(ownerSchema, galleryStorage.getString(KEY_PREFIX + id) ?? '').data
}
