import { useNavigation } from 'expo-router'
import type { NavigationAction } from 'expo-router/react-navigation'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { usePreventLeaving } from '@/lib/base/navigation'
import { ConfirmDialog } from './confirm-dialog'

/** Asks before the screen closes over unsaved text. A screen has one at most. */
export function LeaveGuard({ unsaved }: { unsaved: boolean }) {
  const { t } = useTranslation()
  const navigation = useNavigation()
  const [leaving, setLeaving] = useState<NavigationAction>()
  usePreventLeaving(unsaved, ({ data }) => setLeaving(data.action))
  if (!leaving) return null
  return (
    <ConfirmDialog
      open
      title={t('devices.unsaved.title')}
      message={t('devices.unsaved.message')}
      confirmLabel={t('devices.unsaved.discard')}
      onConfirm={() => navigation.dispatch(leaving)}
      onClose={() => setLeaving(undefined)}
    />
  )
}
