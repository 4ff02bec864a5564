import {
  AndroidImportance,
  getPermissionsAsync,
  requestPermissionsAsync,
  setNotificationChannelAsync,
} from 'expo-notifications'
import { Linking } from 'react-native'
import { i18n } from '@/lib/i18n'
import type { SystemPermission } from './types'

export const systemPermission: SystemPermission = {
  async read() {
    const { granted, canAskAgain } = await getPermissionsAsync()
    if (granted) return 'allowed'
    return canAskAgain ? 'askable' : 'refused'
  },

  async ask() {
    // Android shows its prompt only to an app that has a channel.
    await setNotificationChannelAsync('alerts', {
      name: i18n.t('common.tabs.alerts'),
      importance: AndroidImportance.HIGH,
    })
    await requestPermissionsAsync()
  },

  openSettings: () => Linking.openSettings(),
}
