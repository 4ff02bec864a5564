import { useId, useState } from 'react'
import { ifHolds } from '@/lib/base/api/confirmed'
import { saveOptimistically, useOptimistic } from '@/lib/base/api/optimistic'
import { isOutcomeUnknown } from '@/lib/base/api/request-error'
import { i18n } from '@/lib/base/i18n'
import { showToast } from '@/lib/base/toast'

/** Changes are saved one after the other, so that quick taps cannot overtake each other. */
export const SAVE_QUEUE = { id: 'device-settings' }

export interface SaveFailure {
  error: unknown
  retry(): void
}

/** For controls without a Save button: a change shows at once, and springs back if it fails. */
export function useInstantSave<Values extends object>(
  saved: Values,
  save: (changes: Partial<Values>) => Promise<void>
) {
  const mutationKey = [useId()]
  const [failed, setFailed] = useState<{ error: unknown; changes: Partial<Values> }>()
  // A change whose outcome was unknown has turned out to be saved.
  if (failed && ifHolds(saved, failed.changes)) setFailed(undefined)

  function change(changes: Partial<Values>) {
    setFailed(undefined)
    saveOptimistically<Values>({
      mutationKey,
      scope: SAVE_QUEUE,
      edit: (values) => ({ ...values, ...changes }),
      save: () => save(changes),
    }).catch((error: unknown) => {
      setFailed((earlier) => ({ error, changes: { ...earlier?.changes, ...changes } }))
      // The user may have left the screen by now.
      showToast(i18n.t(`devices.settings.${isOutcomeUnknown(error) ? 'notConfirmed' : 'notSaved'}`))
    })
  }

  const values = useOptimistic(mutationKey, saved)
  const failure: SaveFailure | undefined = failed && {
    error: failed.error,
    retry: () => change(failed.changes),
  }
  return { values, change, failure }
}
