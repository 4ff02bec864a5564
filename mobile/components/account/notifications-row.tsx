import Bell from 'lucide-react-native/icons/bell'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Text } from '@/components/ui/text'
import { askForNotifications, useNotificationStatus } from '@/lib/alerts/push/permission'
import { systemPermission } from '@/lib/platform/notifications'
import { DetailRow } from './detail-row'

export function NotificationsRow() {
  const { t } = useTranslation()
  const status = useNotificationStatus()
  const { openSettings } = systemPermission
  return (
    <DetailRow
      icon={Bell}
      label={t('auth.notifications.title')}
      value={status ? t(`auth.notifications.${status}`) : t('common.loading')}>
      {status === 'askable' && (
        <Button
          variant="secondary"
          label={t('auth.notifications.ask')}
          onPress={askForNotifications}
        />
      )}
      {status === 'refused' && openSettings && (
        <Button variant="secondary" label={t('gallery.save.openSettings')} onPress={openSettings} />
      )}
      {status === 'refused' && !openSettings && (
        <Text variant="caption">{t('auth.notifications.browserSettings')}</Text>
      )}
      {status === 'unavailable' && (
        <Text variant="caption">{t('auth.notifications.needsHttps')}</Text>
      )}
    </DetailRow>
  )
}
