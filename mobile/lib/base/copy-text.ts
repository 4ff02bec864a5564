import { setStringAsync } from 'expo-clipboard'
import { i18n } from './i18n'
import { showToast } from './toast'

export async function copyText(text: string) {
  const copied = await setStringAsync(text)
  showToast(i18n.t(copied ? 'devices.copy.done' : 'devices.copy.failed'))
}
