import { deviceEditSchema, type Device } from '@homecam/protocol'
import { useForm } from 'react-hook-form'
import { checkedBy, showRefusal } from '@/lib/forms'
import { editDevice } from './edit-device'

const nameSchema = deviceEditSchema.pick({ name: true, room: true })

export type NameForm = ReturnType<typeof useNameForm>

/** A field follows the device, unless the user has changed it. */
export function useNameForm(device: Device, onSaved: () => void) {
  const form = useForm({
    resolver: checkedBy(nameSchema),
    values: { name: device.name, room: device.room ?? '' },
    resetOptions: { keepDirtyValues: true },
  })
  const { errors, isDirty, isSubmitting } = form.formState
  const save = form.handleSubmit(async ({ name, room }) => {
    try {
      await editDevice(device.id, { name, room: room || null })
    } catch (error) {
      return showRefusal(form, error)
    }
    form.reset({ name, room }, { keepDirtyValues: false })
    onSaved()
  })
  return { form, save, error: errors.root, unsaved: isDirty, saving: isSubmitting }
}
