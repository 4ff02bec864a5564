import { deviceEditSchema, type Device } from '@homecam/protocol'
import { useState } from 'react'
import { useForm, type GlobalError } from 'react-hook-form'
import type { z } from 'zod'
import { isOvertaken } from '@/lib/base/api/request-error'
import { checkedBy, showRefusal } from '@/lib/base/forms'
import { i18n } from '@/lib/base/i18n'
import { editDevice, readDevice } from './edit-device'

const nameSchema = deviceEditSchema.pick({ name: true, room: true })

export type NameForm = ReturnType<typeof useNameForm>

/** A field follows the device, unless the user has changed it. */
export function useNameForm(device: Device, onSaved: () => void) {
  const form = useForm({
    resolver: checkedBy(nameSchema),
    values: { name: device.name, room: device.room ?? '' },
    resetOptions: { keepDirtyValues: true },
  })
  const { errors, dirtyFields, isDirty, isSubmitting } = form.formState
  const [seen, setSeen] = useState({ name: device.name, room: device.room })
  const replaces = {
    name: (dirtyFields.name ? seen : device).name,
    room: (dirtyFields.room ? seen : device).room,
  }
  if (replaces.name !== seen.name || replaces.room !== seen.room) setSeen(replaces)
  // Not among the form's errors, which the device's new values clear.
  const [overtaken, setOvertaken] = useState<GlobalError>()

  async function saveName({ name, room }: z.infer<typeof nameSchema>) {
    setOvertaken(undefined)
    try {
      await editDevice(device.id, { name, room: room || null, replaces })
    } catch (error) {
      if (!isOvertaken(error)) throw error
      const now = await readDevice(device.id)
      const theirs = [now.name, now.room].filter(Boolean).join(', ')
      setSeen({ name: now.name, room: now.room })
      return setOvertaken({ message: i18n.t('devices.settings.overtaken', { theirs }) })
    }
    form.reset({ name, room }, { keepDirtyValues: false })
    onSaved()
  }

  const save = form.handleSubmit((typed) =>
    saveName(typed).catch((error) => showRefusal(form, error))
  )
  const error = errors.root ?? (isDirty ? overtaken : undefined)
  return { form, save, error, unsaved: isDirty, saving: isSubmitting }
}
