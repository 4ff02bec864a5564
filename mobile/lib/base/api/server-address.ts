import { Platform } from 'react-native'
import { storage } from '@/lib/platform/storage'

const LAST_SERVER_KEY = 'last-server'

/** The address that this build comes with. Without one, Sign-in asks for it. */
export function builtInServer(): string | undefined {
  return process.env.EXPO_PUBLIC_SERVER_URL || (Platform.OS === 'web' ? location.origin : undefined)
}

export function suggestedServer() {
  return builtInServer() ?? storage.getString(LAST_SERVER_KEY) ?? ''
}

export function rememberServer(url: string) {
  storage.set(LAST_SERVER_KEY, url)
}
