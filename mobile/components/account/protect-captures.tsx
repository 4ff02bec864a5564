import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { PasswordForm } from '@/components/auth/password-form'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Text } from '@/components/ui/text'
import { confirmPassword } from '@/lib/account/sign-in'
import type { SignIn } from '@/lib/base/session'
import { showToast } from '@/lib/base/toast'
import { useOwnMedia } from '@/lib/gallery/listing'
import { knowsPassword } from '@/lib/gallery/owners'

/** For a sign-in that left no password on this phone, such as one by mailed code. */
export function ProtectCaptures({ signIn, disabled }: { signIn: SignIn; disabled: boolean }) {
  const { t } = useTranslation()
  const [asking, setAsking] = useState(false)
  const [isProtected, setProtected] = useState(() => knowsPassword(signIn.user.id))
  const captures = useOwnMedia()
  if (isProtected || captures.length === 0) return null

  async function protect(password: string) {
    await confirmPassword(signIn, password)
    setProtected(true)
    showToast(t('auth.left.protected'))
  }

  return (
    <Card className="gap-4 p-4">
      <Text className="text-sm">{t('auth.left.unprotected')}</Text>
      {asking ? (
        <PasswordForm action={t('auth.left.protect')} check={protect} />
      ) : (
        <Button
          variant="secondary"
          label={t('auth.left.protect')}
          disabled={disabled}
          onPress={() => setAsking(true)}
        />
      )}
    </Card>
  )
}
