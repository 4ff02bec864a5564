import {
  AndroidImportance,
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  getPermissionsAsync,
  requestPermissionsAsync,
  scheduleNotificationAsync,
  setNotificationChannelAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications'
import { Linking, Platform } from 'react-native'
import type { Notice, Notifier, SystemPermission } from './types'

const IMPORTANCE = { alerts: AndroidImportance.HIGH, rings: AndroidImportance.MAX }

// Asked only while the app is in front, where the call itself shows a ring.
setNotificationHandler({
  async handleNotification({ request }) {
    const shown = request.content.data?.type !== 'ring'
    return {
      shouldShowBanner: shown,
      shouldShowList: shown,
      // On iOS nothing else sounds at the ringer's volume.
      shouldPlaySound: shown || Platform.OS === 'ios',
      shouldSetBadge: false,
    }
  },
})

export const notifier: Notifier = {
  async show({ id, channel, channelName, ...content }) {
    if ((await systemPermission.read()) !== 'allowed') return
    await prepareChannel(channel, channelName)
    await scheduleNotificationAsync({
      identifier: id,
      content: {
        ...content,
        sound: true,
        ...(channel === 'rings' && { priority: 'max' }),
      },
      trigger: { channelId: channel },
    })
  },

  dismiss: (id) => dismissNotificationAsync(id),
  dismissAll: () => dismissAllNotificationsAsync(),

  onOpen(listener) {
    const open = (response: NotificationResponse | null) => {
      if (!response) return
      clearLastNotificationResponse()
      listener(response.notification.request.content.data)
    }
    open(getLastNotificationResponse())
    const subscription = addNotificationResponseReceivedListener(open)
    return () => subscription.remove()
  },
}

export const systemPermission: SystemPermission = {
  async read() {
    const { granted, canAskAgain } = await getPermissionsAsync()
    if (granted) return 'allowed'
    return canAskAgain ? 'askable' : 'refused'
  },

  async ask(alertsChannelName) {
    // Android shows its prompt only to an app that has a channel.
    await prepareChannel('alerts', alertsChannelName)
    await requestPermissionsAsync()
  },

  openSettings: () => Linking.openSettings(),
}

/** Android only. It can be repeated, and then renames the channel in the present language. */
function prepareChannel(channel: Notice['channel'], name: string) {
  return setNotificationChannelAsync(channel, { name, importance: IMPORTANCE[channel] })
}
