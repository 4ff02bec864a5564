import type { Vault } from './vault-types'

const KEY = 'homecam.session'

export const vault: Vault = {
  read: () => localStorage.getItem(KEY) ?? '',
  write: (text) => localStorage.setItem(KEY, text),
  onOutsideChange: (listener) =>
    window.addEventListener('storage', ({ key }) => {
      if (key === KEY || key === null) listener()
    }),
}
