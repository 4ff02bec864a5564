import { scheduleWindowSchema, type ScheduleWindow } from '@homecam/protocol'
import { useMutation } from '@tanstack/react-query'
import { useEffect } from 'react'
import { useForm } from 'react-hook-form'
import { z } from 'zod'
import { readAgain } from '@/lib/base/api/changes'
import { queryClient } from '@/lib/base/api/query-client'
import { isOvertaken } from '@/lib/base/api/request-error'
import { checkedBy, showRefusal } from '@/lib/base/forms'
import { i18n } from '@/lib/base/i18n'
import { showToast } from '@/lib/base/toast'
import { saveSettings, settingsQuery } from './settings'
import { typedTimeSchema } from './typed-time'
import { SAVE_QUEUE } from './use-instant-save'

const formSchema = z.object({
  windows: z.array(scheduleWindowSchema.extend({ start: typedTimeSchema, end: typedTimeSchema })),
})

export type ScheduleForm = ReturnType<typeof useScheduleForm>

export function useScheduleForm(deviceId: string, saved: ScheduleWindow[] | undefined) {
  const form = useForm({ resolver: checkedBy(formSchema), defaultValues: { windows: saved ?? [] } })
  const { errors, isDirty, isSubmitting } = form.formState
  const startedFrom = form.formState.defaultValues?.windows as ScheduleWindow[]
  const { mutateAsync } = useMutation({
    scope: SAVE_QUEUE,
    mutationFn: (schedule: ScheduleWindow[]) =>
      saveSettings(deviceId, { schedule }, { schedule: startedFrom }),
  })

  useEffect(() => {
    if (!saved || isSame(saved, startedFrom)) return
    const typed = formSchema.safeParse(form.getValues()).data?.windows
    if (!isDirty || isSame(saved, typed)) form.reset({ windows: saved })
  }, [form, saved, startedFrom, isDirty])

  async function saveWindows(windows: ScheduleWindow[]) {
    try {
      await mutateAsync(windows)
    } catch (error) {
      if (!isOvertaken(error)) throw error
      await readAgain('settings', deviceId)
      const theirs = queryClient.getQueryData(settingsQuery(deviceId).queryKey)?.schedule
      if (!theirs || isSame(theirs, startedFrom)) throw error
      form.reset({ windows: theirs })
      const merged = merge(startedFrom, windows, theirs)
      if (isSame(merged, theirs)) return
      form.reset({ windows: merged }, { keepDefaultValues: true })
      return form.setError('root', { message: i18n.t('devices.schedule.overtaken') })
    }
    form.reset({ windows })
    showToast(i18n.t('devices.settings.saved'))
  }

  const save = form.handleSubmit(({ windows }) =>
    saveWindows(windows).catch((error) => showRefusal(form, error))
  )
  return { form, save, error: errors.root, unsaved: isDirty, saving: isSubmitting }
}

/** Their schedule, less the windows that this phone removed, and with those that it added. */
function merge(start: ScheduleWindow[], mine: ScheduleWindow[], theirs: ScheduleWindow[]) {
  const has = (windows: ScheduleWindow[], window: ScheduleWindow) =>
    windows.some((other) => isSame(other, window))
  return [
    ...theirs.filter((window) => has(mine, window) || !has(start, window)),
    ...mine.filter((window) => !has(theirs, window) && !has(start, window)),
  ]
}

function isSame(a: unknown, b: unknown) {
  return JSON.stringify(a) === JSON.stringify(b)
}
