import type { Alert } from '@homecam/protocol'
import { create } from 'zustand'
import { readAgain, unlessGone } from '@/lib/base/api/changes'
import { ignoreReply, request, type Call } from '@/lib/base/api/client'
import { confirmed } from '@/lib/base/api/confirmed'
import { describeError, isOutcomeUnknown } from '@/lib/base/api/request-error'
import { i18n } from '@/lib/base/i18n'
import { showToast } from '@/lib/base/toast'
import { isNewer, matches } from './listing'
import { changeInLists } from './lists'
import { fetchAlert, fetchAlerts, type AlertFilter } from './queries'

type Edit = (alerts: Alert[]) => Alert[]

interface Change {
  call: Omit<Call<void>, 'read'>
  edit: Edit
  /** Asks the server, after a lost reply. */
  wasMade(): Promise<boolean>
  failure: 'notMarked' | 'notDeleted'
}

/** Shown over the lists until the server has answered, so one that fails is simply dropped. */
export const usePendingEdits = create<{ edits: Edit[] }>(() => ({ edits: [] }))

export function markRead({ id }: Alert) {
  return save({
    call: { method: 'PATCH', path: `/alerts/${id}`, body: { read: true } },
    edit: markWhere((alert) => alert.id === id),
    wasMade: async () => (await unlessGone(fetchAlert(id)))?.read ?? true,
    failure: 'notMarked',
  })
}

/** An alert that is newer than the `newest` on screen may have come after the marking. */
export async function markAllRead({ deviceId, type }: AlertFilter, newest: Alert | undefined) {
  const body = { deviceId, type }
  await save({
    call: { method: 'POST', path: '/alerts/read', body },
    edit: markWhere((alert) => matches(alert, body)),
    async wasMade() {
      const { items } = await fetchAlerts({ ...body, unread: true })
      return items.every((unread) => newest && isNewer(unread, newest))
    },
    failure: 'notMarked',
  })
  await readAgain('alerts')
}

export function deleteAlert({ id }: Alert) {
  return save({
    call: { method: 'DELETE', path: `/alerts/${id}` },
    edit: (alerts) => alerts.filter((alert) => alert.id !== id),
    wasMade: async () => !(await unlessGone(fetchAlert(id))),
    failure: 'notDeleted',
  })
}

function markWhere(isMeant: (alert: Alert) => boolean): Edit {
  return (alerts) => alerts.map((alert) => (isMeant(alert) ? { ...alert, read: true } : alert))
}

async function save({ call, edit, wasMade, failure }: Change) {
  usePendingEdits.setState(({ edits }) => ({ edits: [...edits, edit] }))
  try {
    await confirmed(
      () => unlessGone(request({ ...call, read: ignoreReply })),
      async () => ((await wasMade()) ? undefined : false)
    )
    changeInLists(edit)
  } catch (error) {
    const cause = describeError(error)
    showToast(isOutcomeUnknown(error) ? cause : i18n.t(`alerts.${failure}`, { cause }))
  }
  usePendingEdits.setState(({ edits }) => ({ edits: edits.filter((other) => other !== edit) }))
}
