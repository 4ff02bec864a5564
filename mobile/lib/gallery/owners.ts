import { parseMessage, type User } from '@homecam/protocol'
import { scrypt } from '@noble/hashes/scrypt'
import { bytesToHex } from '@noble/hashes/utils'
import { z } from 'zod'
import { newId } from '@/lib/base/new-id'
import { onAccountChange, useSession } from '@/lib/base/session'
import { proofStore } from '@/lib/platform/secure-store'
import { galleryStorage } from '@/lib/platform/storage'
import { allMedia, removeHalfWritten } from './library'
import type { LocalMedia } from './media'

const KEY_PREFIX = 'owner.'

const ownerSchema = z.object({ email: z.string() })

export const MAX_TRIES = 5
export const PAUSE_MS = 60_000

const proofSchema = z.object({
  salt: z.string(),
  cost: z.number(),
  hash: z.string(),
  misses: z.number(),
  missedAt: z.number(),
})
type Proof = z.infer<typeof proofSchema>

export interface LeftGroup {
  ownerId: string
  /** Enough for the owner to know it, such as `a•••@example.com`. */
  hint: string | undefined
  items: LocalMedia[]
}

/** Returns the function that stops it. */
export function startGallery() {
  void removeHalfWritten()
  noteOwner()
  return onAccountChange(noteOwner)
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

/** Lets the owner prove later, with no server, that this phone's captures are theirs. */
export function rememberPassword(ownerId: string, password: string) {
  const recipe = { salt: newId(), cost: proofStore.cost }
  writeProof(ownerId, { ...recipe, hash: hashOf(password, recipe), misses: 0, missedAt: 0 })
}

export function forgetPassword(ownerId: string) {
  proofStore.write(ownerId, '')
}

export function knowsPassword(ownerId: string) {
  return readProof(ownerId) !== undefined
}

export function checkPassword(ownerId: string, password: string): 'right' | 'wrong' | 'paused' {
  const proof = readProof(ownerId)
  if (!proof) return 'wrong'
  const misses = Math.abs(Date.now() - proof.missedAt) < PAUSE_MS ? proof.misses : 0
  if (misses >= MAX_TRIES) return 'paused'
  if (hashOf(password, proof) === proof.hash) return 'right'
  writeProof(ownerId, { ...proof, misses: misses + 1, missedAt: Date.now() })
  return 'wrong'
}

function hintFor(ownerId: string) {
  const { data } = parseMessage(ownerSchema, galleryStorage.getString(KEY_PREFIX + ownerId) ?? '')
  return data?.email.replace(/^(.).*@/u, '$1•••@')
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

function hashOf(password: string, { salt, cost }: Pick<Proof, 'salt' | 'cost'>) {
  return bytesToHex(scrypt(password.normalize('NFKC'), salt, { N: cost, r: 8, p: 1, dkLen: 32 }))
}

function readProof(ownerId: string) {
  return parseMessage(proofSchema, proofStore.read(ownerId) ?? '').data
}

function writeProof(ownerId: string, proof: Proof) {
  proofStore.write(ownerId, JSON.stringify(proof))
}
