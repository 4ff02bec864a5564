import { deviceEditSchema, type Device } from '@homecam/protocol'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Button } from '@/components/ui/button'
import { FormError } from '@/components/ui/form-error'
import { FormField } from '@/components/ui/form-field'
import { editDevice } from '@/lib/devices/edit-device'
import { checkedBy, showRefusal } from '@/lib/forms'
import { goBack } from '@/lib/go-back'
import { StepHeading } from './step-heading'

export function NameStep({ device }: { device: Device }) {
  const { t } = useTranslation()
  const form = useForm({
    resolver: checkedBy(deviceEditSchema),
    defaultValues: { name: device.name, room: '' },
  })
  const { errors, isSubmitting } = form.formState
  const save = form.handleSubmit(({ name, room }) =>
    editDevice(device.id, { name, room: room || null }).then(goBack, (error) =>
      showRefusal(form, error)
    )
  )
  return (
    <>
      <StepHeading step={3} title={t('devices.pairing.nameTitle')} />
      <FormField
        control={form.control}
        name="name"
        label={t('devices.pairing.name')}
        selectTextOnFocus
        autoComplete="off"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('room')}
      />
      <FormField
        control={form.control}
        name="room"
        label={t('devices.pairing.room')}
        autoComplete="off"
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <FormError error={errors.root} onRetry={save} />
      <Button label={t('devices.pairing.save')} busy={isSubmitting} onPress={save} />
    </>
  )
}
