import { PASSWORD_MIN_LENGTH } from '@homecam/protocol'
import Eye from 'lucide-react-native/icons/eye'
import EyeOff from 'lucide-react-native/icons/eye-off'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { Button } from '@/components/ui/button'
import { FormError } from '@/components/ui/form-error'
import { FormField } from '@/components/ui/form-field'
import { IconButton } from '@/components/ui/icon-button'
import { builtInServer } from '@/lib/api/server-address'
import { useSignInForm } from '@/lib/auth/use-sign-in-form'

export function SignInForm({ signingUp }: { signingUp: boolean }) {
  const { t } = useTranslation()
  const { form, submit, finishAddress, needsInvitation } = useSignInForm(signingUp)
  const [revealed, setRevealed] = useState(false)
  const { errors, isSubmitting } = form.formState
  const verbatim = { control: form.control, autoCapitalize: 'none', autoCorrect: false } as const
  return (
    <View className="gap-4">
      {(!builtInServer() || errors.server) && (
        <FormField
          {...verbatim}
          name="server"
          label={t('auth.server')}
          hint={t('auth.serverHint')}
          inputMode="url"
          onEndEditing={finishAddress}
          autoComplete="off"
          enterKeyHint="next"
          onSubmitEditing={() => form.setFocus('email')}
        />
      )}
      <FormField
        {...verbatim}
        name="email"
        label={t('auth.email')}
        inputMode="email"
        autoComplete="username"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <FormField
        {...verbatim}
        name="password"
        label={t('auth.password')}
        hint={signingUp ? t('auth.passwordHint', { limit: PASSWORD_MIN_LENGTH }) : undefined}
        secureTextEntry={!revealed}
        autoComplete={signingUp ? 'new-password' : 'current-password'}
        enterKeyHint={needsInvitation ? 'next' : 'go'}
        onSubmitEditing={needsInvitation ? () => form.setFocus('invitation') : submit}
        accessory={
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={t(revealed ? 'auth.conceal' : 'auth.reveal')}
            onPress={() => setRevealed(!revealed)}
          />
        }
      />
      {needsInvitation && (
        <FormField
          {...verbatim}
          name="invitation"
          label={t('auth.invitation')}
          hint={t('auth.invitationHint')}
          autoComplete="off"
          enterKeyHint="go"
          onSubmitEditing={submit}
        />
      )}
      <FormError error={errors.root} onRetry={submit} />
      <Button
        label={t(signingUp ? 'auth.signUp' : 'auth.signIn')}
        busy={isSubmitting}
        className="mt-2"
        onPress={submit}
      />
    </View>
  )
}
