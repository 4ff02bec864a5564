import { useTranslation } from 'react-i18next'
import { FormError } from '@/components/ui/form-error'
import { FormField } from '@/components/ui/form-field'
import type { NameForm } from '@/lib/devices/use-name-form'

export function NameFields({ naming, disabled }: { naming: NameForm; disabled?: boolean }) {
  const { t } = useTranslation()
  const { form, save, error } = naming
  const shared = { control: form.control, autoComplete: 'off', readOnly: disabled } as const
  return (
    <>
      <FormField
        {...shared}
        name="name"
        label={t('devices.name')}
        selectTextOnFocus
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('room')}
      />
      <FormField
        {...shared}
        name="room"
        label={t('devices.room')}
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <FormError error={error} onRetry={save} />
    </>
  )
}
