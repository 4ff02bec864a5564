import * as SecureStore from 'expo-secure-store'
import type { ProofStore, Vault } from './types'

const SESSION_KEY = 'homecam.session'
const proofKey = (ownerId: string) => `homecam.proof.${ownerId}`
const IN_BACKGROUND_TOO = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }
const WHILE_UNLOCKED = { keychainAccessible: SecureStore.WHEN_UNLOCKED_THIS_DEVICE_ONLY }

export const vault: Vault = {
  read: () => SecureStore.getItem(SESSION_KEY, IN_BACKGROUND_TOO) ?? '',
  write: (text) => SecureStore.setItem(SESSION_KEY, text, IN_BACKGROUND_TOO),
  onOutsideChange() {},
}

/** The keychain guards the hash here. Hermes has no JIT, and a browser's cost would freeze it. */
export const proofStore: ProofStore = {
  cost: 2 ** 9,
  read: (ownerId) => SecureStore.getItem(proofKey(ownerId), WHILE_UNLOCKED) ?? undefined,
  write: (ownerId, text) => SecureStore.setItem(proofKey(ownerId), text, WHILE_UNLOCKED),
}
