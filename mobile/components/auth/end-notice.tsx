import Check from 'lucide-react-native/icons/check'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { ErasureNotice } from '@/components/devices/erasure'
import { Banner } from '@/components/ui/banner'
import { checkDeletion, useDeletion } from '@/lib/account/delete-account'
import { useSession } from '@/lib/base/session'

const CHECK_INTERVAL_MS = 5000

/** Why Sign-in is showing, unless the user signed out. */
export function EndNotice() {
  const { t } = useTranslation()
  const ended = useSession((session) => session.endedByServer)
  const { state } = useDeletion()

  useEffect(() => {
    if (state !== 'unconfirmed') return
    void checkDeletion()
    const timer = setInterval(() => void checkDeletion(), CHECK_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [state])

  if (state === 'none') return ended ? <Banner text={t('common.errors.signed_out')} /> : null
  return (
    <>
      <Banner icon={state === 'done' ? Check : undefined} text={t(`auth.deletion.${state}`)} />
      <ErasureNotice />
    </>
  )
}
