import { signInSchema } from '@homecam/protocol'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { Form } from '@/components/ui/form'
import { FormError } from '@/components/ui/form-error'
import { checkedBy, showRefusal } from '@/lib/base/forms'
import { PasswordField } from './password-field'

const passwordSchema = signInSchema.pick({ password: true })

interface Props {
  action: string
  /** Gives what is wrong with the password, if anything. */
  check(password: string): Promise<string | void> | string | void
}

export function PasswordForm({ action, check }: Props) {
  const { t } = useTranslation()
  const form = useForm({ resolver: checkedBy(passwordSchema), defaultValues: { password: '' } })
  const { errors, isSubmitting } = form.formState
  const submit = form.handleSubmit(async ({ password }) => {
    try {
      const message = await check(password)
      if (message) form.setError('password', { message })
    } catch (error) {
      showRefusal(form, error)
    }
  })
  return (
    <Form onSubmit={submit}>
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.left.password')}
        onSubmitEditing={() => void submit()}
      />
      <FormError error={errors.root} onRetry={submit} />
      <Button label={action} busy={isSubmitting} onPress={submit} />
    </Form>
  )
}
