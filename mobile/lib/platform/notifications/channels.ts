import { AndroidImportance, setNotificationChannelAsync } from 'expo-notifications'
import { i18n } from '@/lib/base/i18n'
import type { Notice } from './types'

const IMPORTANCE = { alerts: AndroidImportance.HIGH, rings: AndroidImportance.MAX }

/** Android only. It can be repeated, and then renames the channel in the present language. */
export function prepareChannel(channel: Notice['channel']) {
  return setNotificationChannelAsync(channel, {
    name: i18n.t(`ring.channels.${channel}`),
    importance: IMPORTANCE[channel],
  })
}
