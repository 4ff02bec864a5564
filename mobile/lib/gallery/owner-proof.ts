import { parseMessage } from '@homecam/protocol'
import { scrypt } from '@noble/hashes/scrypt'
import { bytesToHex } from '@noble/hashes/utils'
import { z } from 'zod'
import { newId } from '@/lib/base/new-id'
import { proofStore } from '@/lib/platform/secure-store'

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

/** Lets the owner prove later, with no server, that this phone's captures are theirs. */
export function rememberPassword(ownerId: string, password: string) {
  const recipe = { salt: newId(), cost: proofStore.cost }
  write(ownerId, { ...recipe, hash: hashOf(password, recipe), misses: 0, missedAt: 0 })
}

export function forgetPassword(ownerId: string) {
  proofStore.write(ownerId, '')
}

export function knowsPassword(ownerId: string) {
  return read(ownerId) !== undefined
}

export function checkPassword(ownerId: string, password: string): 'right' | 'wrong' | 'paused' {
  const proof = read(ownerId)
  if (!proof) return 'wrong'
  const misses = Math.abs(Date.now() - proof.missedAt) < PAUSE_MS ? proof.misses : 0
  if (misses >= MAX_TRIES) return 'paused'
  if (hashOf(password, proof) === proof.hash) return 'right'
  write(ownerId, { ...proof, misses: misses + 1, missedAt: Date.now() })
  return 'wrong'
}

function hashOf(password: string, { salt, cost }: Pick<Proof, 'salt' | 'cost'>) {
  return bytesToHex(scrypt(password.normalize('NFKC'), salt, { N: cost, r: 8, p: 1, dkLen: 32 }))
}

function read(ownerId: string) {
  return parseMessage(proofSchema, proofStore.read(ownerId) ?? '').data
}

function write(ownerId: string, proof: Proof) {
  proofStore.write(ownerId, JSON.stringify(proof))
}
