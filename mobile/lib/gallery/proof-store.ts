import * as SecureStore from 'expo-secure-store'
import type { ProofStore } from './proof-store-types'

const OPTIONS = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }
const keyOf = (ownerId: string) => `homecam.proof.${ownerId}`

/** The keychain guards the hash here. Hermes has no JIT, and a browser's cost would freeze it. */
export const proofStore: ProofStore = {
  cost: 2 ** 9,
  read: (ownerId) => SecureStore.getItem(keyOf(ownerId), OPTIONS) ?? undefined,
  write: (ownerId, text) => SecureStore.setItem(keyOf(ownerId), text, OPTIONS),
}
