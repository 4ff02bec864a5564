import { scheduleWindowSchema, type ScheduleWindow } from '@homecam/protocol'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { checkedBy, showRefusal } from '@/lib/forms'
import { i18n } from '@/lib/i18n'
import { showToast } from '@/lib/toast'
import { saveSettings } from './settings'
import { typedTimeSchema } from './typed-time'
import { SAVE_QUEUE } from './use-instant-save'

const formSchema = z.object({
  windows: z.array(scheduleWindowSchema.extend({ start: typedTimeSchema, end: typedTimeSchema })),
})

export type ScheduleForm = ReturnType<typeof useScheduleForm>

export function useScheduleForm(deviceId: string, saved: ScheduleWindow[] | undefined) {
  const form = useForm({ resolver: checkedBy(formSchema), defaultValues: { windows: saved ?? [] } })
  const { errors, isDirty, isSubmitting } = form.formState
  const { mutateAsync } = useMutation({
    scope: SAVE_QUEUE,
    mutationFn: (schedule: ScheduleWindow[]) => saveSettings(deviceId, { schedule }),
  })

  useEffect(() => {
    if (saved && !form.formState.isDirty) form.reset({ windows: saved })
  }, [form, saved])

  const save = form.handleSubmit(async ({ windows }) => {
    try {
      await mutateAsync(windows)
    } catch (error) {
      return showRefusal(form, error)
    }
    form.reset({ windows })
    showToast(i18n.t('devices.settings.saved'))
  })
  return { form, save, error: errors.root, unsaved: isDirty, saving: isSubmitting }
}
