import type { Alert } from '@homecam/protocol'
import { Image } from 'expo-image'
import Trash from 'lucide-react-native/icons/trash'
import { memo, useRef } from 'react'
import { useTranslation } from 'react-i18next'
import { Platform, Pressable, StyleSheet, View } from 'react-native'
import Swipeable from 'react-native-gesture-handler/ReanimatedSwipeable'
import { Icon } from '@/components/ui/icon'
import { IconButton } from '@/components/ui/icon-button'
import { Text } from '@/components/ui/text'
import { deleteAlert } from '@/lib/alerts/edits'
import { openAlert } from '@/lib/alerts/open-alert'
import { useAlertPicture } from '@/lib/alerts/queries'
import { cn } from '@/lib/base/theme/cn'
import { findDevice } from '@/lib/devices/device-list'
import { formatted } from '@/lib/gallery/describe'
import { ALERT_ICONS } from './alert-icons'

const DELETING_SWIPE = 110
/** On the web a press starts 50 ms late otherwise, when a quick drag has already begun. */
const PRESS_AT_ONCE = { delayPressIn: 0 }

interface Props {
  alert: Alert
  readOnly: boolean
}

export const AlertRow = memo(function AlertRow({ alert, readOnly }: Props) {
  const { t } = useTranslation()
  // A browser ends a drag with a click.
  const wasDragged = useRef(false)
  const hasChannels = alert.channel > 0 || (findDevice(alert.deviceId)?.channels.length ?? 0) > 1
  const what = t(`ring.alerts.${alert.type}`)
  const channel = hasChannels && t('alerts.channel', { number: alert.channel + 1 })
  const when = formatted(new Date(alert.occurredAt), 'minute')
  const name = [what, alert.deviceName, channel, when].filter(Boolean).join(', ')
  const remove = () => void deleteAlert(alert)

  return (
    // The key keeps a recycled row from staying swiped.
    <Swipeable
      key={alert.id}
      enabled={!readOnly}
      rightThreshold={DELETING_SWIPE}
      renderRightActions={DeleteSign}
      onSwipeableOpenStartDrag={() => (wasDragged.current = true)}
      onSwipeableWillOpen={remove}>
      <View className="flex-row items-center bg-page">
        <Pressable
          role="button"
          aria-label={alert.read ? name : `${name}, ${t('alerts.unreadMark')}`}
          accessibilityActions={readOnly ? [] : [{ name: 'delete', label: t('alerts.delete') }]}
          onAccessibilityAction={remove}
          className="flex-1 flex-row items-center gap-3 py-2 pl-4 pr-3 active:opacity-60"
          {...PRESS_AT_ONCE}
          onPressIn={() => (wasDragged.current = false)}
          onPress={() => wasDragged.current || openAlert(alert)}>
          <Picture alert={alert} />
          <View className="flex-1">
            <Text className={cn(!alert.read && 'font-semibold')}>{what}</Text>
            <Text variant="caption" numberOfLines={1}>
              {alert.deviceName}
            </Text>
            <Text variant="caption" tabular>
              {channel ? `${when} · ${channel}` : when}
            </Text>
          </View>
          {!alert.read && <View className="h-2.5 w-2.5 rounded-full bg-accent" />}
        </Pressable>
        {/* A browser has no accessibility actions, and a keyboard cannot swipe. */}
        {Platform.OS === 'web' && (
          <IconButton
            icon={Trash}
            label={t('alerts.deleteNamed', { name })}
            disabled={readOnly}
            className="mr-2"
            onPress={remove}
          />
        )}
      </View>
    </Swipeable>
  )
})

function Picture({ alert }: { alert: Alert }) {
  const uri = useAlertPicture(alert)
  return (
    <View className="h-[58px] w-24 items-center justify-center overflow-hidden rounded-md bg-video">
      {uri ? (
        <Image source={{ uri }} cachePolicy="none" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon as={ALERT_ICONS[alert.type]} tone="video-muted" size={24} />
      )}
    </View>
  )
}

function DeleteSign() {
  return (
    <View aria-hidden className="flex-1 items-end justify-center bg-accent pr-6">
      <Icon as={Trash} tone="on-accent" size={22} />
    </View>
  )
}
