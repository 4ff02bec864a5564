import type { ProofStore, Vault } from './types'

const KEY = 'homecam.session'

export const vault: Vault = {
  read: () => localStorage.getItem(KEY) ?? '',
  write: (text) => localStorage.setItem(KEY, text),
  onOutsideChange: (listener) =>
    window.addEventListener('storage', ({ key }) => {
      if (key === KEY || key === null) listener()
    }),
}

const keyOf = (ownerId: string) => `homecam.proof.${ownerId}`

export const proofStore: ProofStore = {
  cost: 2 ** 15,
  read: (ownerId) => localStorage.getItem(keyOf(ownerId)) ?? undefined,
  write: (ownerId, text) => localStorage.setItem(keyOf(ownerId), text),
}
