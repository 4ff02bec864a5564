import type { ProofStore } from './proof-store-types'

const keyOf = (ownerId: string) => `homecam.proof.${ownerId}`

export const proofStore: ProofStore = {
  cost: 2 ** 15,
  read: (ownerId) => localStorage.getItem(keyOf(ownerId)) ?? undefined,
  write: (ownerId, text) => localStorage.setItem(keyOf(ownerId), text),
}
