import { signInSchema } from '@homecam/protocol'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { PasswordField } from '@/components/auth/password-field'
import { Button } from '@/components/ui/button'
import { Form } from '@/components/ui/form'
import { checkedBy } from '@/lib/forms'
import { checkPassword } from '@/lib/gallery/owner-proof'

const passwordSchema = signInSchema.pick({ password: true })

export function UnlockForm({ ownerId, onUnlock }: { ownerId: string; onUnlock(): void }) {
  const { t } = useTranslation()
  const form = useForm({ resolver: checkedBy(passwordSchema), defaultValues: { password: '' } })
  const submit = form.handleSubmit(({ password }) => {
    const verdict = checkPassword(ownerId, password)
    if (verdict === 'right') return onUnlock()
    form.setError('password', { message: t(`gallery.left.${verdict}`) })
  })
  return (
    <Form onSubmit={submit}>
      <PasswordField
        control={form.control}
        name="password"
        label={t('gallery.left.password')}
        onSubmitEditing={() => void submit()}
      />
      <Button label={t('gallery.left.unlock')} onPress={submit} />
    </Form>
  )
}
