import { router } from 'expo-router'
import LogOut from 'lucide-react-native/icons/log-out'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { ConfirmDialog } from '@/components/ui/confirm-dialog'
import { signOut } from '@/lib/account/sign-out'
import { countOnCamera } from '@/lib/captures'

export function SignOutButton() {
  const { t } = useTranslation()
  const [waiting, setWaiting] = useState(0)

  function warnOrLeave() {
    const count = countOnCamera()
    if (count > 0) setWaiting(count)
    else leave()
  }

  return (
    <>
      <Button
        variant="danger"
        icon={LogOut}
        label={t('auth.account.signOut')}
        onPress={warnOrLeave}
      />
      <ConfirmDialog
        open={waiting > 0}
        title={t('auth.account.waitingTitle')}
        message={t('auth.account.waiting', { count: waiting })}
        confirmLabel={t('auth.account.signOutAnyway')}
        onConfirm={leave}
        onClose={() => setWaiting(0)}
      />
    </>
  )
}

/** The next sign-in starts at Device List. */
function leave() {
  router.replace('/')
  signOut()
}
