import { accountDeletionSchema } from '@homecam/protocol'
import { useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { PasswordField } from '@/components/auth/password-field'
import { EraseChoice } from '@/components/devices/erasure'
import { PanelButton } from '@/components/gallery/action-button'
import { SaveAction } from '@/components/gallery/save-action'
import { Button } from '@/components/ui/button'
import { Card } from '@/components/ui/card'
import { Form } from '@/components/ui/form'
import { FormError } from '@/components/ui/form-error'
import { Text } from '@/components/ui/text'
import { deleteAccount, forgetDeletion } from '@/lib/account/delete-account'
import { checkedBy, showRefusal } from '@/lib/base/forms'
import { useDevices } from '@/lib/devices/device-list'
import { summaryLabel } from '@/lib/gallery/describe'
import { useOwnMedia } from '@/lib/gallery/listing'

export function DeleteAccount({ disabled }: { disabled: boolean }) {
  const { t } = useTranslation()
  const [open, setOpen] = useState(false)

  function cancel() {
    forgetDeletion()
    setOpen(false)
  }

  if (open) return <Confirmation disabled={disabled} onCancel={cancel} />
  return (
    <Button
      variant="link"
      label={t('auth.deletion.open')}
      disabled={disabled}
      onPress={() => setOpen(true)}
    />
  )
}

function Confirmation({ disabled, onCancel }: { disabled: boolean; onCancel(): void }) {
  const { t } = useTranslation()
  const captures = useOwnMedia()
  const { data: devices = [] } = useDevices()
  const [erase, setErase] = useState(false)
  const form = useForm({
    resolver: checkedBy(accountDeletionSchema),
    defaultValues: { password: '' },
  })
  const { errors, isSubmitting } = form.formState
  const submit = form.handleSubmit(({ password }) =>
    deleteAccount(password, captures, erase ? devices : undefined).catch((error) =>
      showRefusal(form, error)
    )
  )
  return (
    <Card className="gap-4 p-4">
      <Text role="heading" variant="heading">
        {t('auth.deletion.title')}
      </Text>
      <Text className="text-sm">{t('auth.deletion.message')}</Text>
      <EraseChoice devices={devices} value={erase} onChange={setErase} />
      {captures.length > 0 && (
        <View className="gap-2">
          <Text className="text-sm">{t('auth.deletion.captures')}</Text>
          <Text variant="caption">{summaryLabel(captures)}</Text>
          <SaveAction items={captures} as={PanelButton} />
        </View>
      )}
      {/* A password manager may fill this in and submit it, so only the button deletes. */}
      <Form onSubmit={() => {}}>
        <PasswordField
          control={form.control}
          name="password"
          label={t('auth.password')}
          autoFocus
        />
        <FormError error={errors.root} onRetry={submit} />
        <Button
          label={t('auth.deletion.confirm')}
          busy={isSubmitting}
          disabled={disabled}
          onPress={submit}
        />
        <Button
          variant="secondary"
          label={t('common.cancel')}
          disabled={isSubmitting}
          onPress={onCancel}
        />
      </Form>
    </Card>
  )
}
