import * as SecureStore from 'expo-secure-store'
import type { Vault } from './vault-types'

const KEY = 'homecam.session'
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY }

export const vault: Vault = {
  read: () => SecureStore.getItem(KEY, OPTIONS) ?? '',
  write: (text) => SecureStore.setItem(KEY, text, OPTIONS),
  onOutsideChange() {},
}
