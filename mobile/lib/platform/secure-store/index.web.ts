import type { ProofStore, Vault } from './types'

const SESSION_KEY = 'homecam.session'
const proofKey = (ownerId: string) => `homecam.proof.${ownerId}`

export const vault: Vault = {
  read: () => localStorage.getItem(SESSION_KEY) ?? '',
  write: (text) => localStorage.setItem(SESSION_KEY, text),
  onOutsideChange: (listener) =>
    window.addEventListener('storage', ({ key }) => {
      if (key === SESSION_KEY || key === null) listener()
    }),
}

export const proofStore: ProofStore = {
  cost: 2 ** 15,
  read: (ownerId) => localStorage.getItem(proofKey(ownerId)) ?? undefined,
  write: (ownerId, text) => localStorage.setItem(proofKey(ownerId), text),
}
