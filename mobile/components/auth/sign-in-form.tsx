import { MAIL_CODE_LIFETIME_MS, MINUTE_MS } from '@homecam/protocol'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Form } from '@/components/ui/form'
import { FormError } from '@/components/ui/form-error'
import { FormField } from '@/components/ui/form-field'
import { Text } from '@/components/ui/text'
import { builtInServer, type SignInMethod } from '@/lib/account/sign-in'
import { useSignInForm } from '@/lib/account/use-sign-in-form'
import { LocalNetworkHint } from '../devices/local-network-hint'
import { PasswordField } from './password-field'

const CODE_MINUTES = MAIL_CODE_LIFETIME_MS / MINUTE_MS
const FIELDS = {
  signIn: ['email', 'password'],
  signUp: ['email', 'password'],
  askForCode: ['email'],
  code: ['email', 'code'],
  reset: ['email', 'code', 'password'],
} as const

type FieldName = 'server' | 'email' | 'code' | 'password' | 'invitation'

export function SignInForm({ method }: { method: SignInMethod }) {
  const { t } = useTranslation()
  const { form, step, sent, attempt, mail, needsInvitation, submit, renewCode, finishAddress } =
    useSignInForm(method)
  const { errors } = form.formState

  const shown: FieldName[] = [...FIELDS[step]]
  if (!builtInServer() || errors.server) shown.unshift('server')
  if (needsInvitation) shown.push('invitation')

  function field(name: FieldName) {
    const next = shown[shown.indexOf(name) + 1]
    return {
      name,
      control: form.control,
      label: t(`auth.${name}`),
      autoCapitalize: 'none',
      autoCorrect: false,
      enterKeyHint: next ? 'next' : 'go',
      onSubmitEditing: next ? () => form.setFocus(next) : submit,
    } as const
  }

  return (
    <Form onSubmit={submit}>
      {shown.includes('server') && (
        <FormField
          {...field('server')}
          hint={t('auth.serverHint')}
          inputMode="url"
          autoComplete="off"
          onEndEditing={finishAddress}
        />
      )}
      <FormField {...field('email')} inputMode="email" autoComplete="username" />
      {sent && (
        <>
          <Text role="status" className="text-sm">
            {t(sent.isRenewed ? 'auth.codeRenewed' : 'auth.codeSent', {
              email: sent.email,
              minutes: CODE_MINUTES,
            })}
          </Text>
          <FormField
            {...field('code')}
            hint={mail && t(`auth.codeHints.${mail}`)}
            inputMode="numeric"
            autoComplete="one-time-code"
            autoFocus
          />
        </>
      )}
      {shown.includes('password') && (
        <PasswordField
          {...field('password')}
          label={t(step === 'reset' ? 'auth.newPassword' : 'auth.password')}
          isNew={step !== 'signIn'}
        />
      )}
      {needsInvitation && (
        <FormField {...field('invitation')} hint={t('auth.invitationHint')} autoComplete="off" />
      )}
      <FormError error={errors.root} onRetry={attempt.renews ? renewCode : submit} />
      {errors.root && attempt.unanswered && <LocalNetworkHint />}
      <Button
        label={t(`auth.submit.${step}`)}
        busy={attempt.busy && !attempt.renews}
        className="mt-2"
        onPress={submit}
      />
      {sent && (
        <Button
          variant="secondary"
          label={t('auth.newCode')}
          busy={attempt.busy && attempt.renews}
          onPress={renewCode}
        />
      )}
    </Form>
  )
}
