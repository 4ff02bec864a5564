import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications'
import { Linking } from 'react-native'
import { prepareChannel } from './channels'
import type { SystemPermission } from './types'

export const systemPermission: SystemPermission = {
  async read() {
    const { granted, canAskAgain } = await getPermissionsAsync()
    if (granted) return 'allowed'
    return canAskAgain ? 'askable' : 'refused'
  },

  async ask() {
    // Android shows its prompt only to an app that has a channel.
    await prepareChannel('alerts')
    await requestPermissionsAsync()
  },

  openSettings: () => Linking.openSettings(),
}
