import {
  addNotificationResponseReceivedListener,
  clearLastNotificationResponse,
  dismissAllNotificationsAsync,
  dismissNotificationAsync,
  getLastNotificationResponse,
  scheduleNotificationAsync,
  setNotificationHandler,
  type NotificationResponse,
} from 'expo-notifications'
import { Platform } from 'react-native'
import { prepareChannel } from './channels'
import { systemPermission } from './system-permission'
import type { Notifier } from './types'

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
  async show({ id, channel, ...content }) {
    if ((await systemPermission.read()) !== 'allowed') return
    await prepareChannel(channel)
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
